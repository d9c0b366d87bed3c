import { getInitials } from '../../src/utils/text';

it.each([
  ['milo', 'M'],
  [' Dana  Maria Reyes ', 'DR'],
  ['🥕 Zoë', '🥕Z'],
])('getInitials maps %j to %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

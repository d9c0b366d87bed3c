import { getProfileTone } from '../../src/components/Avatar';

it('gives each of five siblings a different tone', () => {
  const profiles = ['first', 'second', 'third', 'fourth', 'fifth'].map((id) => ({ id }));

  const tones = profiles.map(({ id }) => getProfileTone(id, profiles));

  expect(new Set(tones).size).toBe(5);
});

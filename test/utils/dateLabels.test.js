import '../../src/locales';
import { formatRelativeDate } from '../../src/utils/dateLabels';

it.each([
  ['2027-01-13', 'Today'],
  ['2027-01-12', 'Yesterday'],
  ['2027-01-07', 'Thursday'],
  ['2027-01-06', 'January 6'],
  ['2026-12-31', 'December 31, 2026'],
])('formatRelativeDate labels %s as "%s" on January 13, 2027', (date, expectedLabel) => {
  expect(formatRelativeDate(date, '2027-01-13')).toBe(expectedLabel);
});

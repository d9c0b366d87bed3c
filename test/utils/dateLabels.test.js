import '../../src/locales';
import { formatRelativeDate, formatWeekRange } from '../../src/utils/dateLabels';

it.each([
  ['2027-01-13', 'Today'],
  ['2027-01-12', 'Yesterday'],
  ['2027-01-07', 'Thursday'],
  ['2027-01-06', 'January 6'],
  ['2026-12-31', 'December 31, 2026'],
])('formatRelativeDate labels %s as "%s" on January 13, 2027', (date, expectedLabel) => {
  expect(formatRelativeDate(date, '2027-01-13')).toBe(expectedLabel);
});

describe('formatWeekRange', () => {
  it.each([
    ['2027-01-07', '2027-01-13', 'January 7 – 13'],
    ['2026-12-31', '2027-01-06', 'Dec 31 – Jan 6'],
    ['2026-12-24', '2026-12-30', 'December 24 – 30, 2026'],
  ])('formats the week from %s to %s as %p', (startDate, endDate, expectedLabel) => {
    expect(formatWeekRange(startDate, endDate)).toBe(expectedLabel);
  });
});

import { groupByDate, listEntryDates } from '../../src/utils/calendarDates';

it('groupByDate keeps the order of first occurrence', () => {
  const items = [{ date: '2027-01-13' }, { date: '2027-01-13' }, { date: '2027-01-11' }];

  const groups = groupByDate(items);

  expect(groups.map((group) => [group.date, group.items.length])).toEqual([
    ['2027-01-13', 2],
    ['2027-01-11', 1],
  ]);
});

it('listEntryDates ends six days earlier, across a year boundary', () => {
  expect(listEntryDates('2027-01-02').at(-1)).toBe('2026-12-27');
});

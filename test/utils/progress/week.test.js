import { countLocalWeekEntries, getCalmnessTrend } from '../../../src/utils/progress/week';

const WEEK = { startDate: '2027-01-07', endDate: '2027-01-13' };

function buildWrite(recordType, fields) {
  return { recordType, record: { id: recordType, date: '2027-01-07', ...fields } };
}

it.each([
  ['a meal and a diary entry', 2, [buildWrite('mealLog'), buildWrite('diaryEntry')]],
  ['a meal and its edit', 1, [buildWrite('mealLog'), buildWrite('mealLog')]],
  ['a practice completion', 1, [buildWrite('completion', { stepKind: 'practice' })]],
  ['a routine completion', 0, [buildWrite('completion', { stepKind: 'routine' })]],
  ['a message', 0, [buildWrite('message')]],
  ['a meal before the week', 0, [buildWrite('mealLog', { date: '2027-01-06' })]],
  ['a meal after the week', 0, [buildWrite('mealLog', { date: '2027-01-14' })]],
])('counts %s as %i local entries', (description, expectedCount, localWrites) => {
  expect(countLocalWeekEntries(WEEK, localWrites)).toBe(expectedCount);
});

it.each([
  [3.7, 3.1, 'increase'],
  [3.1, 3.7, 'decrease'],
  [3, 3, 'unchanged'],
  [3, null, null],
  [null, 3, null],
])('compares calmness %p with the previous %p as %p', (average, previousAverage, expectedTrend) => {
  expect(getCalmnessTrend({ average, previousAverage })).toBe(expectedTrend);
});

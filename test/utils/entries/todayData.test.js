import { deriveToday, mergeToday } from '../../../src/utils/entries/todayData';

function buildToday(fields) {
  const lists = { mealLogs: [], completions: [], lastMeals: [], lastPracticeResults: [] };
  return { date: '2026-03-04', diaryEntry: null, ...lists, ...fields };
}

it.each([
  ['2026-03-05', [{ seriesId: 'series', date: '2026-03-04', levelReached: 3 }]],
  ['2026-03-03', [{ seriesId: 'series', date: '2026-03-02', levelReached: 1 }]],
  ['2026-03-02', []],
])('derives the last practice result before %s', (date, expectedResults) => {
  const cachedToday = buildToday({
    lastPracticeResults: [{ seriesId: 'series', date: '2026-03-02', levelReached: 1 }],
    completions: [{ seriesId: 'series', stepKind: 'practice', state: 'done', levelReached: 3 }],
  });

  expect(deriveToday(cachedToday, date).lastPracticeResults).toEqual(expectedResults);
});

it("derives a day without the cached day's entries", () => {
  const cachedToday = buildToday({ mealLogs: [{}], completions: [{}], diaryEntry: {} });

  const today = deriveToday(cachedToday, '2026-03-05');

  expect(today).toMatchObject({ mealLogs: [], completions: [], diaryEntry: null });
});

it('removes a meal that a pending edit moved to another day', () => {
  const today = buildToday({ mealLogs: [{ id: 'meal', date: '2026-03-04' }] });
  const record = { id: 'meal', date: '2026-03-03', foods: [] };
  const write = { recordType: 'mealLog', action: 'update', status: 'pending', record };

  expect(mergeToday(today, [write]).mealLogs).toEqual([]);
});

it.each([
  ['2026-03-03', { foodId: null, name: 'Pear' }],
  ['2026-03-01', { foodId: 'rice', name: 'Rice' }],
])('with a pending lunch on %s, the last lunch has %j', (date, expectedFood) => {
  const lastMeal = {
    mealType: 'lunch',
    date: '2026-03-02',
    foods: [{ foodId: 'rice', name: 'Rice' }],
  };
  const record = { mealType: 'lunch', date, foods: [{ foodId: null, name: 'Pear', level: 2 }] };
  const write = { recordType: 'mealLog', action: 'create', status: 'pending', record };

  const { lastMeals } = mergeToday(buildToday({ lastMeals: [lastMeal] }), [write]);

  expect(lastMeals.map((meal) => meal.foods)).toEqual([[expectedFood]]);
});

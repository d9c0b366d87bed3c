import { compareNewestFirst, mergeRecords } from '../outbox/mergeRecords';

function listPracticeResultsBefore(today, date) {
  const dayResults = today.completions
    .filter((completion) => completion.stepKind === 'practice' && completion.state === 'done')
    .map(({ seriesId, levelReached }) => ({ seriesId, date: today.date, levelReached }));
  const resultsBySeriesId = new Map(
    [...today.lastPracticeResults, ...dayResults]
      .filter((result) => result.date < date)
      .map((result) => [result.seriesId, result]),
  );
  return [...resultsBySeriesId.values()];
}

export function buildEmptyToday(date) {
  return { date, mealLogs: [], completions: [], diaryEntry: null, lastMeals: [] };
}

/** Builds the GET /today response for `date` from another day's: the same plan, no entries. */
export function deriveToday(cachedToday, date) {
  return {
    ...cachedToday,
    date,
    mealLogs: [],
    completions: [],
    diaryEntry: null,
    lastPracticeResults: listPracticeResultsBefore(cachedToday, date),
  };
}

function mergeLastMeals(lastMeals, localWrites) {
  const localMeals = mergeRecords([], localWrites, 'mealLog').sort(compareNewestFirst).reverse();
  const mealsByType = new Map(lastMeals.map((meal) => [meal.mealType, meal]));
  for (const { mealType, date, foods } of localMeals) {
    if (date >= (mealsByType.get(mealType)?.date ?? date)) {
      const offeredFoods = foods.map(({ foodId, name }) => ({ foodId, name }));
      mealsByType.set(mealType, { mealType, date, foods: offeredFoods });
    }
  }
  return [...mealsByType.values()];
}

/** Applies one profile's `localWrites` to its GET /today response. */
export function mergeToday(today, localWrites) {
  // The date filter runs after the merge because an edit can move a meal to another day.
  function mergeDayRecords(serverRecords, recordType) {
    const records = mergeRecords(serverRecords, localWrites, recordType);
    return records.filter((record) => record.date === today.date);
  }

  const diaryEntries = today.diaryEntry ? [today.diaryEntry] : [];
  return {
    ...today,
    mealLogs: mergeDayRecords(today.mealLogs, 'mealLog').sort(compareNewestFirst),
    completions: mergeDayRecords(today.completions, 'completion'),
    diaryEntry: mergeDayRecords(diaryEntries, 'diaryEntry')[0] ?? null,
    lastMeals: mergeLastMeals(today.lastMeals, localWrites),
  };
}

import { compareNewestFirst } from '../../../src/utils/outbox/mergeRecords';
import { requireProfileAccess } from '../access';
import { findPlanByStatus } from '../planDrafts';

const MAX_RECENT_FOOD_COUNT = 12;

function keepFirstByField(rows, field) {
  return rows.filter((row) => rows.find((other) => other[field] === row[field]) === row);
}

function listOfferedFoods(mealLog) {
  return mealLog.foods.map(({ foodId, name }) => ({ foodId, name }));
}

function getMealSuggestions(latestMealLogs) {
  const recentFoods = keepFirstByField(latestMealLogs.flatMap(listOfferedFoods), 'foodId');
  return {
    recentFoods: recentFoods.slice(0, MAX_RECENT_FOOD_COUNT),
    lastMeals: keepFirstByField(latestMealLogs, 'mealType').map((mealLog) => ({
      mealType: mealLog.mealType,
      date: mealLog.date,
      foods: listOfferedFoods(mealLog),
    })),
  };
}

function listLastPracticeResults(completions, beforeDate) {
  const results = completions
    .filter((row) => row.stepKind === 'practice' && row.state === 'done' && row.date < beforeDate)
    .sort((first, second) => second.date.localeCompare(first.date))
    .map(({ seriesId, date, levelReached }) => ({ seriesId, date, levelReached }));
  return keepFirstByField(results, 'seriesId');
}

function getToday({ db, user, query: { profileId, date } }) {
  requireProfileAccess(db, user, profileId);
  const isProfileRow = (row) => row.profileId === profileId;
  const isDayRow = (row) => isProfileRow(row) && row.date === date;
  const mealLogs = db.mealLogs.filter(isProfileRow).sort(compareNewestFirst);

  const today = {
    date,
    plan: findPlanByStatus(db, profileId, 'active'),
    completions: db.completions.filter(isDayRow),
    mealLogs: mealLogs.filter(isDayRow),
    diaryEntry: db.diaryEntries.find((row) => isDayRow(row) && row.createdBy === user.id) ?? null,
    ...getMealSuggestions(mealLogs),
    lastPracticeResults: listLastPracticeResults(db.completions.filter(isProfileRow), date),
  };
  return { status: 200, body: today };
}

export const todayRoutes = {
  'GET /today': getToday,
};

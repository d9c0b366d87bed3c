import { getUserId } from './accounts.js';
import { generateHistory } from './history.js';
import { getFoodId, getStepIds, getVersionInEffect } from './planRows.js';
import { getFraction, getSeedId } from './random.js';

const HOUR_BY_MEAL_TYPE = { breakfast: '07', lunch: '12', snack: '15', dinner: '17' };
const COMPLETION_HOUR = '08';
const DIARY_HOUR = '20';

export function buildEntryRows(patient, calendar) {
  function buildEntryColumns(entry, key, hour) {
    const id = getSeedId(patient.id, entry.daysAgo, key);
    const minute = String(Math.floor(getFraction(id) * 60)).padStart(2, '0');
    const recordedAt = calendar.getInstant(entry.daysAgo, `${hour}:${minute}`);
    return {
      id,
      profileId: patient.id,
      date: calendar.getDate(entry.daysAgo),
      note: entry.note,
      createdBy: getUserId(entry.author),
      recordedAt,
      createdAt: recordedAt,
    };
  }

  function buildMealRows(meal) {
    const { mealType, calmness } = meal;
    const columns = buildEntryColumns(meal, mealType, HOUR_BY_MEAL_TYPE[mealType]);
    const mealFoods = Object.entries(meal.levelByFood).map(([name, level], order) => ({
      mealLogId: columns.id,
      foodId: getFoodId(patient, name),
      date: columns.date,
      createdAt: columns.createdAt,
      level,
      order,
    }));
    return { mealLog: { ...columns, mealType, calmness }, mealFoods };
  }

  function buildCompletionRow(completion) {
    const step = patient.steps.find(({ title }) => title === completion.step);
    return {
      ...buildEntryColumns(completion, step.title, COMPLETION_HOUR),
      ...getStepIds(patient, step, getVersionInEffect(patient, completion.daysAgo)),
      practiceFoodId: getFoodId(patient, step.food),
      state: completion.state,
      levelReached: completion.levelReached,
    };
  }

  function buildDiaryRow(entry) {
    return {
      ...buildEntryColumns(entry, entry.author, DIARY_HOUR),
      kind: patient.subjectType === 'self' ? 'selfMood' : 'caregiverStress',
      score: entry.score,
      tags: entry.tags,
    };
  }

  const history = generateHistory(patient, calendar);
  const meals = history.meals.map(buildMealRows);
  return {
    mealLogs: meals.map((meal) => meal.mealLog),
    mealFoods: meals.flatMap((meal) => meal.mealFoods),
    completions: history.completions.map(buildCompletionRow),
    diaryEntries: history.diaryEntries.map(buildDiaryRow),
  };
}

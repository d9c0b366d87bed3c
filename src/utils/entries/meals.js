import { MEAL_TYPES } from '../../constants/meals';
import { collapseWhitespace, normalizeName } from '../text';

/** Local hours, end exclusive. Each range runs past the meal, because people log afterwards. */
const MEAL_HOURS = [
  { mealType: 'breakfast', startHour: 5, endHour: 10 },
  { mealType: 'lunch', startHour: 11, endHour: 15 },
  { mealType: 'dinner', startHour: 17, endHour: 22 },
];

export function inferMealType(time) {
  const hour = time.getHours();
  const range = MEAL_HOURS.find(({ startHour, endHour }) => hour >= startHour && hour < endHour);
  return range?.mealType ?? 'snack';
}

/** Orders one day's meals by type, then by the time at which they were recorded. */
export function sortMealLogs(mealLogs) {
  return [...mealLogs].sort(
    (first, second) =>
      MEAL_TYPES.indexOf(first.mealType) - MEAL_TYPES.indexOf(second.mealType) ||
      Date.parse(first.recordedAt) - Date.parse(second.recordedAt),
  );
}

/** A typed food has no `foodId` until the server resolves it, so it is compared by name. */
export function isSameFood(first, second) {
  if (first.foodId && second.foodId) {
    return first.foodId === second.foodId;
  }
  return normalizeName(first.name) === normalizeName(second.name);
}

/** Keeps the first occurrence of each food. */
export function deduplicateFoods(foods) {
  return foods.filter(
    (food, index) => foods.findIndex((other) => isSameFood(food, other)) === index,
  );
}

/** Appends the `addedFoods` that `mealFoods` lacks, each without a level. */
export function appendFoods(mealFoods, addedFoods) {
  const newFoods = addedFoods.map(({ foodId, name }) => ({ foodId, name, level: null }));
  return deduplicateFoods([...mealFoods, ...newFoods]);
}

/**
 * Parses `text` into foods, reusing each of `knownFoods` that matches. Commas and semicolons
 * separate foods, unless the whole text is a known food's name.
 */
export function parseTypedFoods(text, knownFoods) {
  function findKnownFood(name) {
    return knownFoods.find((food) => isSameFood(food, { name }));
  }

  const names = findKnownFood(text) ? [text] : text.split(/[,;]/);
  return names
    .map(collapseWhitespace)
    .filter((name) => name !== '')
    .map((name) => findKnownFood(name) ?? { foodId: null, name });
}

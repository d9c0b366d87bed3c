import { normalizeName } from '../text';

// A plan's `content` is `{ routineText, foods, steps }`. Every API plan is also a valid content.

export const EMPTY_CONTENT = { routineText: '', foods: [], steps: [] };

export function getContent({ routineText, foods, steps }) {
  return { routineText, foods, steps };
}

function toFoodRequest({ foodId, category, targetLevel, chainFromFoodId }) {
  return { foodId, category, targetLevel, chainFromFoodId };
}

function toStepRequest({ seriesId, kind, title, instructions, foodId, weekdays }) {
  return { seriesId, kind, title, instructions, foodId, weekdays };
}

/** Returns the fields of `content` that a save sends, as the server stores them. */
export function toContentRequest({ routineText, foods, steps }) {
  return {
    routineText: routineText.trim(),
    foods: foods.map(toFoodRequest),
    steps: steps.map(toStepRequest),
  };
}

function isSameRequest(toRequest, first, second) {
  return JSON.stringify(first && toRequest(first)) === JSON.stringify(second && toRequest(second));
}

export function isEqualContent(first, second) {
  return isSameRequest(toContentRequest, first, second);
}

export function isEqualText(first, second) {
  return first.trim() === second.trim();
}

/** How the items of each list are identified and compared. `isEqual` accepts undefined items. */
export const FOOD_LIST = {
  itemType: 'food',
  field: 'foods',
  idField: 'foodId',
  isEqual: (first, second) => isSameRequest(toFoodRequest, first, second),
};

export const STEP_LIST = {
  itemType: 'step',
  field: 'steps',
  idField: 'seriesId',
  isEqual: (first, second) => isSameRequest(toStepRequest, first, second),
};

/** Returns the items of FOOD_LIST or STEP_LIST in `content` as an ordered Map by id. */
export function indexItems(content, { field, idField }) {
  return new Map(content[field].map((item) => [item[idField], item]));
}

export function findFood(foods, foodId) {
  return foods.find((food) => food.foodId === foodId);
}

export function findFoodByName(foods, name) {
  return foods.find((food) => normalizeName(food.name) === normalizeName(name));
}

/** Compares the order of the ids that both lists contain. */
export function isReordered(previousIds, currentIds) {
  const previousOrder = previousIds.filter((id) => currentIds.includes(id));
  const currentOrder = currentIds.filter((id) => previousIds.includes(id));
  return previousOrder.some((id, index) => id !== currentOrder[index]);
}

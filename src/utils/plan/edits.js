import { FOOD_LIST, STEP_LIST, findFood, indexItems } from './content';

// Each function returns a changed copy of `content`.

function upsertItem(content, list, item) {
  const itemsById = indexItems(content, list).set(item[list.idField], item);
  return { ...content, [list.field]: [...itemsById.values()] };
}

export function upsertFood(content, food) {
  const chainFromFoodId = food.category === 'chain' ? food.chainFromFoodId : null;
  return upsertItem(content, FOOD_LIST, { ...food, chainFromFoodId });
}

/** Also clears every reference to `foodId`. The referring steps and chain foods remain. */
export function removeFood(content, foodId) {
  function clearReference(item, field) {
    return item[field] === foodId ? { ...item, [field]: null } : item;
  }

  return {
    ...content,
    foods: content.foods
      .filter((food) => food.foodId !== foodId)
      .map((food) => clearReference(food, 'chainFromFoodId')),
    steps: content.steps.map((step) => clearReference(step, 'foodId')),
  };
}

/** A name belongs to the profile's food, so it can change without a new plan revision. */
export function updateFoodNames(content, namedFoods) {
  const foods = content.foods.map((food) => ({
    ...food,
    name: (findFood(namedFoods, food.foodId) ?? food).name,
  }));
  return { ...content, foods };
}

export function upsertStep(content, step) {
  return upsertItem(content, STEP_LIST, step);
}

export function removeStep(content, seriesId) {
  return { ...content, steps: content.steps.filter((step) => step.seriesId !== seriesId) };
}

export function duplicateStep(content, seriesId, copySeriesId) {
  const steps = content.steps.flatMap((step) =>
    step.seriesId === seriesId ? [step, { ...step, seriesId: copySeriesId }] : step,
  );
  return { ...content, steps };
}

/** Returns the step of the same kind at `offset` (-1 or 1) from the step `seriesId`, if any. */
export function findAdjacentStep(steps, seriesId, offset) {
  const step = steps.find((candidate) => candidate.seriesId === seriesId);
  const sameKindSteps = steps.filter(({ kind }) => kind === step?.kind);
  return sameKindSteps[sameKindSteps.indexOf(step) + offset];
}

export function moveStep(content, seriesId, offset) {
  const adjacentStep = findAdjacentStep(content.steps, seriesId, offset);
  if (!adjacentStep) {
    return content;
  }
  const steps = [...content.steps];
  const index = steps.findIndex((step) => step.seriesId === seriesId);
  steps[steps.indexOf(adjacentStep)] = steps[index];
  steps[index] = adjacentStep;
  return { ...content, steps };
}

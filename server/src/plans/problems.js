export const PROBLEM_CODES = [
  'chain_source_missing',
  'chain_source_not_in_plan',
  'chain_cycle',
  'step_title_missing',
  'step_weekdays_missing',
  'step_food_missing',
  'step_food_not_in_plan',
];

function isInChainCycle(food, foodsById) {
  const visitedFoods = new Set();
  let source = foodsById.get(food.chainFromFoodId);
  while (source && !visitedFoods.has(source)) {
    visitedFoods.add(source);
    source = foodsById.get(source.chainFromFoodId);
  }
  return visitedFoods.has(food);
}

function listFoodProblemCodes(food, foodsById) {
  if (food.category !== 'chain') {
    return [];
  }
  if (!food.chainFromFoodId) {
    return ['chain_source_missing'];
  }
  if (!foodsById.has(food.chainFromFoodId)) {
    return ['chain_source_not_in_plan'];
  }
  return isInChainCycle(food, foodsById) ? ['chain_cycle'] : [];
}

function listStepProblemCodes(step, foodsById) {
  const codes = [];
  if (step.title === '') {
    codes.push('step_title_missing');
  }
  if (step.weekdays.length === 0) {
    codes.push('step_weekdays_missing');
  }
  if (step.kind === 'practice' && !step.foodId) {
    codes.push('step_food_missing');
  }
  if (step.foodId && !foodsById.has(step.foodId)) {
    codes.push('step_food_not_in_plan');
  }
  return codes;
}

/** Lists what prevents a draft from being published, in the order of its foods and steps. */
export function listPlanProblems({ foods, steps }) {
  const foodsById = new Map(foods.map((food) => [food.foodId, food]));
  const foodProblems = foods.flatMap((food) =>
    listFoodProblemCodes(food, foodsById).map((code) => ({
      code,
      foodId: food.foodId,
      seriesId: null,
    })),
  );
  const stepProblems = steps.flatMap((step) =>
    listStepProblemCodes(step, foodsById).map((code) => ({
      code,
      foodId: null,
      seriesId: step.seriesId,
    })),
  );
  return [...foodProblems, ...stepProblems];
}

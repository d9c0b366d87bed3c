import { listChainSources } from './chains';
import { findFood } from './content';
import { routineTextSchema } from './schemas';

function findFoodProblemCode(food, foods) {
  if (food.category !== 'chain') {
    return undefined;
  }
  const sources = listChainSources(foods, food);
  if (sources.length === 0) {
    return 'chain_source_missing';
  }
  return sources.includes(food) ? 'chain_cycle' : undefined;
}

function findStepProblemCode({ kind, title, foodId, weekdays }, foods) {
  if (!title) {
    return 'step_title_missing';
  }
  if ((kind === 'practice' || foodId) && !findFood(foods, foodId)) {
    return 'step_food_missing';
  }
  return weekdays.length === 0 ? 'step_weekdays_missing' : undefined;
}

/** Returns the user's sentence for a `routineText` that the server would reject. */
export function getRoutineTextError(routineText) {
  return routineTextSchema.safeParse(routineText).error?.issues[0].message;
}

/** Lists the first problem of each food and step that blocks a publish, as API PlanProblems. */
export function listProblems({ foods, steps }) {
  return [
    ...foods.map((food) => ({ code: findFoodProblemCode(food, foods), foodId: food.foodId })),
    ...steps.map((step) => ({ code: findStepProblemCode(step, foods), seriesId: step.seriesId })),
  ].filter((problem) => problem.code);
}

export function getProblemItemId(problem) {
  return problem.foodId ?? problem.seriesId;
}

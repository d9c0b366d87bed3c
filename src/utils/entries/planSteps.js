function attachPlanFood(plan, step) {
  return { ...step, food: plan.foods.find((food) => food.foodId === step.foodId) ?? null };
}

/** Returns the steps of `plan` for an ISO `weekday`, each with its plan `food` (or null). */
export function selectStepsForWeekday(plan, weekday) {
  return plan.steps
    .filter((step) => step.weekdays.includes(weekday))
    .map((step) => attachPlanFood(plan, step));
}

/** Returns the step of `seriesId` with its plan `food`, or undefined when `plan` lacks it. */
export function findStepOfSeries(plan, seriesId) {
  const step = plan.steps.find((planStep) => planStep.seriesId === seriesId);
  return step && attachPlanFood(plan, step);
}

/**
 * Returns the completion that decides the state of `step` among one day's `completions`: any
 * member's done outranks a skip, and the highest level outranks the others.
 */
export function findEffectiveCompletion(step, completions) {
  const stepCompletions = completions.filter(({ seriesId }) => seriesId === step.seriesId);
  const doneCompletions = stepCompletions
    .filter(({ state }) => state === 'done')
    .sort((first, second) => (second.levelReached ?? 0) - (first.levelReached ?? 0));
  return doneCompletions[0] ?? stepCompletions[0];
}

export function findOwnCompletion(step, completions, userId) {
  return completions.find(
    ({ seriesId, createdBy }) => seriesId === step.seriesId && createdBy === userId,
  );
}

/** Returns undefined unless the last done practice of `step` has a level. */
export function findLastPracticeResult(step, lastPracticeResults) {
  return lastPracticeResults.find(
    ({ seriesId, levelReached }) => seriesId === step.seriesId && levelReached !== null,
  );
}

import { normalizeText } from '../../src/common/text.js';
import { getUserId } from './accounts.js';
import { getSeedId } from './random.js';

export const TASTED_LEVEL = 5;

export function getFoodId(patient, name) {
  return name ? getSeedId(patient.id, 'food', name) : null;
}

export function getStepIds(patient, step, version) {
  const seriesId = getSeedId(patient.id, 'series', step.title);
  return { seriesId, stepId: getSeedId(seriesId, version) };
}

/** Returns 0 before the first publish. */
export function getVersionInEffect(patient, daysAgo) {
  return patient.publishedDaysAgo.filter((publishedDaysAgo) => publishedDaysAgo >= daysAgo).length;
}

export function filterByVersion(items, version) {
  return items.filter(
    ({ firstVersion = 1, lastVersion = Infinity }) =>
      firstVersion <= version && version <= lastVersion,
  );
}

function buildPlanFoodRows(patient, plan) {
  return filterByVersion(patient.foods, plan.version)
    .filter((food) => food.category)
    .map((food, order) => {
      const hasBecomeSafe = plan.version >= food.safeFromVersion;
      return {
        planId: plan.id,
        foodId: getFoodId(patient, food.name),
        category: hasBecomeSafe ? 'safe' : food.category,
        targetLevel: food.targetLevel ?? TASTED_LEVEL,
        chainFromFoodId: hasBecomeSafe ? null : getFoodId(patient, food.chainFrom),
        order,
      };
    });
}

function buildPlanStepRows(patient, plan) {
  return filterByVersion(patient.steps, plan.version).map((step, order) => {
    const { stepId, seriesId } = getStepIds(patient, step, plan.version);
    return {
      id: stepId,
      planId: plan.id,
      seriesId,
      kind: step.kind,
      title: step.title,
      instructions: step.instructions,
      foodId: getFoodId(patient, step.food),
      weekdays: step.weekdays,
      order,
    };
  });
}

export function buildPlanRows(patient, calendar) {
  const plans = patient.publishedDaysAgo.map((daysAgo, index) => {
    const version = index + 1;
    return {
      id: getSeedId(patient.id, 'plan', version),
      profileId: patient.id,
      version,
      revision: version,
      status: version === patient.publishedDaysAgo.length ? 'active' : 'superseded',
      routineText: patient.routineText,
      effectiveDate: calendar.getDate(daysAgo),
      updatedBy: getUserId(patient.clinicians[0]),
      updatedAt: calendar.getInstant(daysAgo, '07:30'),
    };
  });
  return {
    foods: patient.foods.map(({ name }) => ({
      id: getFoodId(patient, name),
      profileId: patient.id,
      name,
      normalizedName: normalizeText(name),
    })),
    plans,
    planFoods: plans.flatMap((plan) => buildPlanFoodRows(patient, plan)),
    planSteps: plans.flatMap((plan) => buildPlanStepRows(patient, plan)),
  };
}

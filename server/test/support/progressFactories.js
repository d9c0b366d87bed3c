import { createActiveProfile } from './factories.js';
import {
  buildPlanFood,
  buildPracticeStep,
  createCompletion,
  createFood,
  createMealLog,
  publishPlan,
} from './recordFactories.js';

/** Publishes with the clock at `time`, an ISO date or timestamp, then restores the clock. */
export async function publishPlanAt(server, { clinician, profile }, time, content) {
  const now = server.clock.now();
  server.clock.setTime(time);
  const plan = await publishPlan(clinician, profile, content);
  server.clock.setTime(now);
  return plan;
}

/**
 * Creates an active profile whose plan has the explore food "Carrot" at target level 3, and one
 * practice step for it. Returns `{ profile, clinician, family, food, step }`.
 */
export async function createPatient(
  server,
  { publishedAt = '2026-12-01', weekdays = [1, 2, 3, 4, 5, 6, 7], ...profileOverrides } = {},
) {
  const patient = await createActiveProfile(server, profileOverrides);
  const food = await createFood(patient.clinician, patient.profile, 'Carrot');
  const plan = await publishPlanAt(server, patient, publishedAt, {
    foods: [buildPlanFood(food)],
    steps: [buildPracticeStep(food, { weekdays })],
  });
  return { ...patient, food, step: plan.steps[0] };
}

/** Publishes a version that has only the patient's food, in `category`. */
export function publishCategoryAt(server, patient, time, category) {
  return publishPlanAt(server, patient, time, {
    foods: [buildPlanFood(patient.food, { category })],
  });
}

export function completeStep({ family, profile, step }, date, overrides) {
  return createCompletion(family, profile, step, { date, ...overrides });
}

/** Logs one meal of the food `freeName` per date, and returns the meals. */
export async function logLevels({ family, profile }, freeName, levelByDate) {
  const mealLogs = [];
  for (const [date, level] of Object.entries(levelByDate)) {
    mealLogs.push(await createMealLog(family, profile, { date, foods: [{ freeName, level }] }));
  }
  return mealLogs;
}

export async function logCalmness({ family, profile }, date, calmnessValues) {
  for (const calmness of calmnessValues) {
    await createMealLog(family, profile, { date, calmness });
  }
}

export async function getWeek({ family, profile }, endDate) {
  const response = await family.get('/week', { profileId: profile.id, endDate });
  return response.body;
}

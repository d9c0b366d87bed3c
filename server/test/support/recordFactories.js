import { randomUUID } from 'node:crypto';
import { createActiveProfile } from './factories.js';
import { getSuccessBody } from './responses.js';

// These factories go through the API, so `overrides` are request fields and results are responses.

const DEFAULT_ENTRY_FIELDS = { date: '2027-01-13', recordedAt: '2027-01-13T12:00:00Z' };

export function createFood(clinician, profile, name) {
  return getSuccessBody(clinician.post('/foods', { profileId: profile.id, name }));
}

export function buildPlanFood(food, overrides) {
  return { foodId: food.id, category: 'explore', targetLevel: 3, ...overrides };
}

/** Builds a daily routine step. */
export function buildStep(overrides) {
  return {
    seriesId: randomUUID(),
    kind: 'routine',
    title: 'Set the table',
    instructions: '',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    ...overrides,
  };
}

export function buildPracticeStep(food, overrides) {
  return buildStep({ kind: 'practice', title: 'Build a tower', foodId: food.id, ...overrides });
}

export function buildDraft(profile, overrides) {
  return {
    profileId: profile.id,
    revision: 0,
    routineText: '',
    foods: [],
    steps: [],
    ...overrides,
  };
}

export function getDraft(clinician, profile) {
  return getSuccessBody(clinician.get('/plans/draft', { profileId: profile.id }));
}

/** Saves `content`, with optional `routineText`, `foods` and `steps`, at the current revision. */
export async function saveDraft(clinician, profile, content) {
  const { revision } = await getDraft(clinician, profile);
  return getSuccessBody(
    clinician.put('/plans/draft', buildDraft(profile, { ...content, revision })),
  );
}

export async function publishPlan(clinician, profile, content) {
  const { revision } = await saveDraft(clinician, profile, content);
  return getSuccessBody(clinician.post('/plans/publish', { profileId: profile.id, revision }));
}

/** Publishes one daily practice step for "Carrot". Returns `{ plan, step, food }`. */
export async function publishPracticePlan(clinician, profile) {
  const food = await createFood(clinician, profile, 'Carrot');
  const plan = await publishPlan(clinician, profile, {
    foods: [buildPlanFood(food)],
    steps: [buildPracticeStep(food)],
  });
  return { plan, step: plan.steps[0], food };
}

/** Returns the results of createActiveProfile and publishPracticePlan in one object. */
export async function createProfileWithPlan(server, profileOverrides) {
  const { profile, clinician, family } = await createActiveProfile(server, profileOverrides);
  return { profile, clinician, family, ...(await publishPracticePlan(clinician, profile)) };
}

/** Returns createActiveProfile's result, with a plan that has `foodNames` and no step. */
export async function createProfileWithFoods(server, foodNames) {
  const { profile, clinician, family } = await createActiveProfile(server);
  const foods = await Promise.all(foodNames.map((name) => createFood(clinician, profile, name)));
  await publishPlan(clinician, profile, { foods: foods.map((food) => buildPlanFood(food)) });
  return { profile, clinician, family };
}

export function buildMealLog(profile, overrides) {
  return {
    ...DEFAULT_ENTRY_FIELDS,
    id: randomUUID(),
    profileId: profile.id,
    mealType: 'lunch',
    calmness: 4,
    foods: [{ freeName: 'Pasta', level: 5 }],
    ...overrides,
  };
}

export function createMealLog(family, profile, overrides) {
  return getSuccessBody(family.post('/meal-logs', buildMealLog(profile, overrides)));
}

export async function listMealLogs(client, profile) {
  const { items } = await getSuccessBody(client.get('/meal-logs', { profileId: profile.id }));
  return items;
}

export function buildCompletion(profile, step, overrides) {
  return {
    ...DEFAULT_ENTRY_FIELDS,
    id: randomUUID(),
    profileId: profile.id,
    stepId: step.id,
    state: 'done',
    ...overrides,
  };
}

export function createCompletion(family, profile, step, overrides) {
  return getSuccessBody(family.post('/completions', buildCompletion(profile, step, overrides)));
}

export function getToday(client, profile, date = DEFAULT_ENTRY_FIELDS.date) {
  return getSuccessBody(client.get('/today', { profileId: profile.id, date }));
}

import { randomUUID } from 'node:crypto';

import {
  getUnsavedDraft,
  findPlanByStatus,
  replaceDraft,
} from '../../dev/inMemoryServer/planDrafts';
import { createPlan } from './factories';
import { createClinicianFixture } from './testServer';

export function buildContent(fields) {
  return { routineText: '', foods: [], steps: [], ...fields };
}

/** `name` is also the food's id. */
export function buildFood(name, fields) {
  return {
    foodId: name,
    name,
    category: 'explore',
    targetLevel: 3,
    chainFromFoodId: null,
    ...fields,
  };
}

export function buildChainFood(name, chainFromFoodId) {
  return buildFood(name, { category: 'chain', chainFromFoodId });
}

/** `title` is also the step's seriesId. */
export function buildStep(title, fields) {
  return {
    seriesId: title,
    title,
    kind: 'routine',
    instructions: '',
    foodId: null,
    weekdays: [1, 3],
    ...fields,
  };
}

/** Returns `{ server, user, profile, plan }` for a clinician whose patient has an active plan. */
export function createPlanFixture(profileFields) {
  const { server, user, profile } = createClinicianFixture(profileFields);
  const plan = createPlan(server, {
    profile,
    routineText: 'Maya eats at six',
    foods: [{ name: 'Carrot' }],
    steps: [{ title: 'Build a tower', kind: 'practice', foodName: 'Carrot', weekdays: [1, 3] }],
  });
  return { server, user, profile, plan };
}

export function findSavedDraft({ server, profile }) {
  return findPlanByStatus(server.db, profile.id, 'draft');
}

/** Saves the active plan with `changes` as the next revision, without a socket event. */
export function createDraft({ server, profile }, changes) {
  const draft = getUnsavedDraft(server.db, profile.id);
  return replaceDraft(server.db, { ...draft, revision: draft.revision + 1, ...changes });
}

export function createPlanTemplate({ server, user }, fields) {
  server.db.planTemplates.push({
    id: randomUUID(),
    clinicId: user.clinic.id,
    routineText: '',
    foods: [],
    steps: [],
    authorName: user.name,
    createdAt: '2026-01-05T09:00:00.000Z',
    ...fields,
  });
}

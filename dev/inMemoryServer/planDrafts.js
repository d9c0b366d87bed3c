import { randomUUID } from 'node:crypto';

import { requireProfileAccess } from './access';
import { ApiError } from './errors';

export function listProfilePlans(db, profileId) {
  return db.plans.filter((plan) => plan.profileId === profileId);
}

export function findPlanByStatus(db, profileId, status) {
  return listProfilePlans(db, profileId).find((plan) => plan.status === status) ?? null;
}

/** A row of `db.planWrites` is `{ profileId, revision, requestKey?, plan? }`. */
function getRevision(db, profileId) {
  const rows = [...db.plans, ...db.planWrites].filter((row) => row.profileId === profileId);
  return Math.max(0, ...rows.map((row) => row.revision));
}

/**
 * Runs `writePlan(revision)` with the next revision, and returns its plan. A repeat of the latest
 * request returns the same plan, and any other request with a stale revision throws a 409.
 */
export function writeRevision({ db, user, body, publishEvent }, writePlan) {
  const { profileId } = body;
  requireProfileAccess(db, user, profileId);
  const requestKey = JSON.stringify([user.id, body]);
  const lastWrite = db.planWrites.findLast((write) => write.profileId === profileId);
  if (lastWrite?.requestKey === requestKey) {
    return lastWrite.plan;
  }
  if (body.revision !== getRevision(db, profileId)) {
    throw new ApiError(409, 'revision_conflict');
  }

  const revision = body.revision + 1;
  const plan = writePlan(revision);
  db.planWrites.push({ profileId, revision, requestKey, plan });
  publishEvent(profileId, 'profile:changed', { profileId });
  return plan;
}

export function deleteDraft(db, profileId) {
  const draft = findPlanByStatus(db, profileId, 'draft');
  db.plans = db.plans.filter((plan) => plan !== draft);
}

export function getUnsavedDraft(db, profileId) {
  const source = findPlanByStatus(db, profileId, 'active');
  return {
    routineText: '',
    foods: [],
    steps: [],
    ...source,
    id: null,
    profileId,
    version: (source?.version ?? 0) + 1,
    revision: getRevision(db, profileId),
    status: 'draft',
    effectiveDate: null,
    updatedAt: null,
  };
}

export function replaceDraft(db, { profileId, revision, routineText, foods, steps }) {
  const draft = {
    ...getUnsavedDraft(db, profileId),
    id: randomUUID(),
    revision,
    routineText,
    updatedAt: new Date().toISOString(),
    foods: foods.map((food) => ({
      ...food,
      id: randomUUID(),
      name: db.foods.find(({ id }) => id === food.foodId).name,
    })),
    steps: steps.map((step, order) => ({ ...step, id: randomUUID(), order })),
  };
  deleteDraft(db, profileId);
  db.plans.push(draft);
  return draft;
}

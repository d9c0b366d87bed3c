import { ApiError } from '../common/apiError.js';
import { computeSha256 } from '../common/digest.js';
import { setProfileColumns } from '../profiles/lifecycle.js';
import { lockWritableProfile } from '../profiles/locks.js';
import { findPlanByRequestHash } from './queries.js';

/** Returns the locked profile's next revision, or throws a 409 ApiError for a stale `revision`. */
export async function incrementRevision(transaction, profile, revision) {
  if (revision !== profile.planRevision) {
    const message = `revision ${revision} is not the current revision ${profile.planRevision}`;
    throw new ApiError(409, 'revision_conflict', message);
  }
  const planRevision = revision + 1;
  await setProfileColumns(transaction, profile.id, { planRevision });
  return planRevision;
}

/**
 * Resolves to the plan of `writePlan(transaction, revisionValues)`, which must store
 * `revisionValues` on that plan. `request` has `profileId` and `revision`. A repeat of it by the
 * same user resolves to the stored plan instead.
 */
export function revisePlan(db, { user, request, now }, writePlan) {
  return db.transaction(async (transaction) => {
    const profile = await lockWritableProfile(transaction, request.profileId);
    const requestHash = computeSha256(JSON.stringify([user.id, request]));
    const storedPlan = await findPlanByRequestHash(transaction, profile.id, requestHash);
    if (storedPlan) {
      return storedPlan;
    }

    const revision = await incrementRevision(transaction, profile, request.revision);
    return writePlan(transaction, { revision, requestHash, updatedBy: user.id, updatedAt: now });
  });
}

import { eq } from 'drizzle-orm';
import { ApiError } from '../common/apiError.js';
import { computeSha256 } from '../common/digest.js';
import { profiles } from '../db/schema/index.js';
import { findPlanByRequestHash } from './queries.js';

/** Returns the profile's revision, and blocks other changes to its plans until the commit. */
export async function lockRevision(transaction, profileId) {
  const [{ planRevision }] = await transaction
    .select({ planRevision: profiles.planRevision })
    .from(profiles)
    .where(eq(profiles.id, profileId))
    .for('no key update');
  return planRevision;
}

export async function setRevision(transaction, profileId, planRevision) {
  await transaction.update(profiles).set({ planRevision }).where(eq(profiles.id, profileId));
}

export function requireCurrentRevision(revision, currentRevision) {
  if (revision !== currentRevision) {
    throw new ApiError(
      409,
      'revision_conflict',
      `revision ${revision} is not the current revision ${currentRevision}`,
    );
  }
}

/**
 * Locks the profile's plans for `request`, which has `profileId` and `revision`. Returns
 * `{ repeatedPlan }` when the same request of the same user already produced that plan, and
 * otherwise `{ revisionValues }`, the columns to store on the changed plan.
 */
export async function beginRevision(transaction, { user, request, now }) {
  const currentRevision = await lockRevision(transaction, request.profileId);
  const requestHash = computeSha256(JSON.stringify([user.id, request]));
  const repeatedPlan = await findPlanByRequestHash(transaction, request.profileId, requestHash);
  if (repeatedPlan) {
    return { repeatedPlan };
  }
  requireCurrentRevision(request.revision, currentRevision);
  return {
    revisionValues: {
      revision: currentRevision + 1,
      requestHash,
      updatedBy: user.id,
      updatedAt: now,
    },
  };
}

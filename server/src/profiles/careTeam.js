import { and, eq, inArray, isNull, ne } from 'drizzle-orm';
import { ApiError } from '../common/apiError.js';
import { profileClinicians, users } from '../db/schema/index.js';
import { lockLinkedProfiles, lockUser, lockWritableProfile } from './locks.js';

/** Throws a 409 ApiError unless each profile has an enabled clinician besides `clinicianId`. */
async function requireOtherClinician(transaction, clinicianId, profileIds) {
  const rows = await transaction
    .select({ profileId: profileClinicians.profileId })
    .from(profileClinicians)
    .innerJoin(users, eq(users.id, profileClinicians.userId))
    .where(
      and(
        inArray(profileClinicians.profileId, profileIds),
        ne(users.id, clinicianId),
        isNull(users.disabledAt),
      ),
    );
  const sharedProfileIds = new Set(rows.map((row) => row.profileId));
  const unsharedProfileIds = profileIds.filter((profileId) => !sharedProfileIds.has(profileId));

  if (unsharedProfileIds.length > 0) {
    const message = `user ${clinicianId} is the only enabled clinician of these profiles, which must be handed over first: ${unsharedProfileIds.join(', ')}`;
    throw new ApiError(409, 'last_clinician', message);
  }
}

/**
 * Call it in the transaction that deletes or disables `clinicianId`. Throws a 409 ApiError when a
 * profile would be left without an enabled clinician; otherwise returns the locked profiles' ids.
 */
export async function requireHandover(transaction, clinicianId) {
  const profileIds = await lockLinkedProfiles(transaction, profileClinicians, clinicianId);
  await requireOtherClinician(transaction, clinicianId, profileIds);
  return profileIds;
}

export function addClinician(db, { profileId, userId, now }) {
  return db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const { clinicId } = await lockWritableProfile(transaction, profileId);
    if (user?.clinicId !== clinicId || user.disabledAt) {
      throw new ApiError(404, 'not_found', `clinic ${clinicId} has no enabled clinician ${userId}`);
    }
    await transaction
      .insert(profileClinicians)
      .values({ profileId, userId, createdAt: now })
      .onConflictDoNothing();
  });
}

/** Resolves to false when `userId` was not on the care team. */
export function removeClinician(db, { profileId, userId }) {
  return db.transaction(async (transaction) => {
    await lockWritableProfile(transaction, profileId);
    await requireOtherClinician(transaction, userId, [profileId]);
    const { rowCount } = await transaction
      .delete(profileClinicians)
      .where(and(eq(profileClinicians.profileId, profileId), eq(profileClinicians.userId, userId)));
    return rowCount > 0;
  });
}

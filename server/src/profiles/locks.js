import { eq } from 'drizzle-orm';
import { createArchivedError } from '../access/profileAccess.js';
import { ApiError } from '../common/apiError.js';
import { profiles, users } from '../db/schema/index.js';

// Every change to a profile's status, members or clinicians holds the profile's row lock. To avoid
// deadlocks, a transaction locks its user first and then its profiles in id order.

// Unlike FOR UPDATE, it does not block inserts that reference the row.
const LOCK_STRENGTH = 'no key update';

/** Returns the `users` row, or undefined when the account no longer exists. */
export async function lockUser(transaction, userId) {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for(LOCK_STRENGTH);
  return user;
}

/** Throws a 401 ApiError when the account was deleted or disabled after the session check. */
export async function lockCaller(transaction, userId) {
  const user = await lockUser(transaction, userId);
  if (!user || user.disabledAt) {
    throw new ApiError(401, 'unauthenticated', `user ${userId} is deleted or disabled`);
  }
}

export async function lockProfile(transaction, profileId) {
  const [profile] = await transaction
    .select()
    .from(profiles)
    .where(eq(profiles.id, profileId))
    .for(LOCK_STRENGTH);
  return profile;
}

/** Also throws a 403 ApiError when the profile was archived after the access check. */
export async function lockWritableProfile(transaction, profileId) {
  const profile = await lockProfile(transaction, profileId);
  if (profile.status === 'archived') {
    throw createArchivedError(profileId);
  }
  return profile;
}

/** Locks `userId` and the profiles that `linkTable` links to it, and returns the profiles' ids. */
export async function lockLinkedProfiles(transaction, linkTable, userId) {
  await lockUser(transaction, userId);
  const rows = await transaction
    .select({ id: profiles.id })
    .from(profiles)
    .innerJoin(linkTable, eq(linkTable.profileId, profiles.id))
    .where(eq(linkTable.userId, userId))
    .orderBy(profiles.id)
    .for(LOCK_STRENGTH, { of: profiles });
  return rows.map((row) => row.id);
}

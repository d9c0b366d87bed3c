import { and, eq, inArray, notExists } from 'drizzle-orm';
import { profileMembers, profiles } from '../db/schema/index.js';
import { lockLinkedProfiles, lockWritableProfile } from './locks.js';

export async function listMemberIds(db, profileId) {
  const rows = await db
    .select({ userId: profileMembers.userId })
    .from(profileMembers)
    .where(eq(profileMembers.profileId, profileId));
  return rows.map((row) => row.userId);
}

/** An active profile that loses its last member returns to `invited`. */
async function deleteMemberships(transaction, userId, profileIds) {
  const { rowCount } = await transaction
    .delete(profileMembers)
    .where(and(eq(profileMembers.userId, userId), inArray(profileMembers.profileId, profileIds)));

  const remainingMembers = transaction
    .select()
    .from(profileMembers)
    .where(eq(profileMembers.profileId, profiles.id));
  await transaction
    .update(profiles)
    .set({ status: 'invited' })
    .where(
      and(
        inArray(profiles.id, profileIds),
        eq(profiles.status, 'active'),
        notExists(remainingMembers),
      ),
    );
  return rowCount > 0;
}

/** Resolves to false when `userId` was not a member. */
export function removeMember(db, { profileId, userId }) {
  return db.transaction(async (transaction) => {
    await lockWritableProfile(transaction, profileId);
    return deleteMemberships(transaction, userId, [profileId]);
  });
}

/** Returns the ids of the profiles that `userId` left. */
export async function leaveAllProfiles(transaction, userId) {
  const profileIds = await lockLinkedProfiles(transaction, profileMembers, userId);
  await deleteMemberships(transaction, userId, profileIds);
  return profileIds;
}

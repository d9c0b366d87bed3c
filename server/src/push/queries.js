import { and, eq, inArray, ne, or } from 'drizzle-orm';
import { matchLiveSession } from '../auth/sessions.js';
import {
  profileClinicians,
  profileMembers,
  pushTokens,
  sessions,
  users,
} from '../db/schema/index.js';

/** Also removes `token` from any other session, so a phone notifies only its current user. */
export function replacePushToken(db, values) {
  return db.transaction(async (transaction) => {
    await transaction
      .delete(pushTokens)
      .where(or(eq(pushTokens.sessionId, values.sessionId), eq(pushTokens.token, values.token)));
    // A conflict means that a concurrent registration from the same phone has won.
    await transaction.insert(pushTokens).values(values).onConflictDoNothing();
  });
}

export async function deletePushToken(db, sessionId) {
  await db.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
}

/** Lists the signed-in devices of a profile's members and clinicians, except the sender's. */
export function listRecipientDevices(db, { profileId, senderId, now }) {
  function selectUserIds(table) {
    return db.select({ userId: table.userId }).from(table).where(eq(table.profileId, profileId));
  }

  const userIds = selectUserIds(profileMembers).unionAll(selectUserIds(profileClinicians));
  return db
    .select({
      platform: pushTokens.platform,
      token: pushTokens.token,
      bundleId: pushTokens.bundleId,
    })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .innerJoin(users, matchLiveSession(now))
    .where(and(inArray(users.id, userIds), ne(users.id, senderId)));
}

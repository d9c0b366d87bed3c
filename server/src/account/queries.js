import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { clinicColumns } from '../clinics/queries.js';
import { clinics, sessions, signInCodes, users } from '../db/schema/index.js';
import { requireHandover } from '../profiles/careTeam.js';
import { leaveAllProfiles } from '../profiles/members.js';

export async function getUser(db, userId) {
  const [user] = await db
    .select({
      id: users.id,
      email: users.email,
      role: users.role,
      name: users.name,
      title: users.title,
      hasPassword: isNotNull(users.passwordHash),
      clinic: clinicColumns,
    })
    .from(users)
    .leftJoin(clinics, eq(clinics.id, users.clinicId))
    .where(eq(users.id, userId));
  return user;
}

export async function findUserByEmail(db, email) {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function updateUser(db, userId, changes) {
  await db.update(users).set(changes).where(eq(users.id, userId));
}

/** Also deletes every session except `currentSessionId`, and returns their ids. */
export function replacePassword(db, { userId, passwordHash, currentSessionId }) {
  return db.transaction(async (transaction) => {
    await updateUser(transaction, userId, { passwordHash });
    const deletedSessions = await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), ne(sessions.id, currentSessionId)))
      .returning({ id: sessions.id });
    return deletedSessions.map((session) => session.id);
  });
}

/**
 * Deletes `user` and returns the ids of the profiles that it was linked to. Foreign keys delete
 * its sessions and push tokens, and clear the author of its records.
 */
export function deleteUser(db, user) {
  return db.transaction(async (transaction) => {
    const profileIds =
      user.role === 'clinician'
        ? await requireHandover(transaction, user.id)
        : await leaveAllProfiles(transaction, user.id);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, user.id));
    return profileIds;
  });
}

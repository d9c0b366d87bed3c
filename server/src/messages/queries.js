import { and, desc, eq, getTableColumns, gt, isNull, lt, lte, ne } from 'drizzle-orm';
import { buildPage } from '../common/pagination.js';
import { messageReadPositions, messages, users } from '../db/schema/index.js';
import { getPhotoUrl } from '../photos/photoUrl.js';
import { lockProfile, lockWritableProfile } from '../profiles/locks.js';

/** Requires a left join of `users` on the sender. */
export const messageColumns = {
  ...getTableColumns(messages),
  senderName: users.name,
  senderTitle: users.title,
};

export function serializeMessage(row) {
  return { ...row, photoUrl: getPhotoUrl(row.photoId) };
}

/** Matches the messages that the caller may read. `profile` is requireProfileAccess's result. */
export function matchVisibleMessages(profile) {
  return and(
    eq(messages.profileId, profile.id),
    gt(messages.sequence, profile.membership?.visibleAfterSequence ?? 0),
  );
}

function selectMessages(db) {
  return db.select(messageColumns).from(messages).leftJoin(users, eq(users.id, messages.senderId));
}

export async function findMessage(db, messageId) {
  const [row] = await selectMessages(db).where(eq(messages.id, messageId));
  return row && serializeMessage(row);
}

export async function findVisibleSequence(db, profile, messageId) {
  const [row] = await db
    .select({ sequence: messages.sequence })
    .from(messages)
    .where(and(eq(messages.id, messageId), matchVisibleMessages(profile)));
  return row?.sequence;
}

export async function listMessages(db, { profile, cursor, limit }) {
  const rows = await selectMessages(db)
    .where(and(matchVisibleMessages(profile), cursor && lt(messages.sequence, cursor)))
    .orderBy(desc(messages.sequence))
    .limit(limit + 1);
  return buildPage(rows.map(serializeMessage), limit, (message) => message.sequence);
}

/**
 * Resolves to false when a message with `values.id` already exists. The profile lock makes a
 * thread's messages commit in `sequence` order, so no cursor or read position can skip one.
 */
export function insertMessage(db, values) {
  return db.transaction(async (transaction) => {
    await lockWritableProfile(transaction, values.profileId);
    const { rowCount } = await transaction
      .insert(messages)
      .values(values)
      .onConflictDoNothing({ target: messages.id });
    return rowCount > 0;
  });
}

/** Resolves to false unless the stored message is the same sender's and has an older recordedAt. */
export async function updateOlderMessage(db, values) {
  const { id, profileId, senderId, body, photoId, recordedAt } = values;
  const { rowCount } = await db
    .update(messages)
    .set({ body, photoId, recordedAt })
    .where(
      and(
        eq(messages.id, id),
        eq(messages.profileId, profileId),
        eq(messages.senderId, senderId),
        lt(messages.recordedAt, recordedAt),
      ),
    );
  return rowCount > 0;
}

export async function getLastReadSequence(db, { userId, profileId }) {
  const [position] = await db
    .select()
    .from(messageReadPositions)
    .where(
      and(eq(messageReadPositions.userId, userId), eq(messageReadPositions.profileId, profileId)),
    );
  return position?.lastReadSequence ?? 0;
}

/**
 * Moves the read position of `user` forward, and sets `readAt` on the other side's messages that
 * nobody had read. Resolves to false when the position was already at or past `lastReadSequence`.
 */
export function advanceReadPosition(db, { user, profile, lastReadSequence, readAt }) {
  return db.transaction(async (transaction) => {
    await lockProfile(transaction, profile.id);
    const { rowCount } = await transaction
      .insert(messageReadPositions)
      .values({ userId: user.id, profileId: profile.id, lastReadSequence })
      .onConflictDoUpdate({
        target: [messageReadPositions.userId, messageReadPositions.profileId],
        set: { lastReadSequence },
        setWhere: lt(messageReadPositions.lastReadSequence, lastReadSequence),
      });
    await transaction
      .update(messages)
      .set({ readAt })
      .where(
        and(
          matchVisibleMessages(profile),
          lte(messages.sequence, lastReadSequence),
          ne(messages.senderRole, user.role),
          isNull(messages.readAt),
        ),
      );
    return rowCount > 0;
  });
}

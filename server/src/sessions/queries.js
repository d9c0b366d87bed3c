import { and, desc, eq, gt } from 'drizzle-orm';
import { buildPage, getCreationSortKey, matchCreatedBefore } from '../common/pagination.js';
import { sessions } from '../db/schema/index.js';

export async function listSessions(db, { userId, currentSessionId, now, cursor, limit }) {
  const rows = await db
    .select({
      id: sessions.id,
      deviceName: sessions.deviceName,
      createdAt: sessions.createdAt,
      lastUsedAt: sessions.lastUsedAt,
      isCurrent: eq(sessions.id, currentSessionId),
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        gt(sessions.expiresAt, now),
        matchCreatedBefore(sessions, cursor),
      ),
    )
    .orderBy(desc(sessions.createdAt), desc(sessions.id))
    .limit(limit + 1);
  return buildPage(rows, limit, getCreationSortKey);
}

/** Resolves to false when `userId` has no such session. */
export async function deleteSession(db, { userId, sessionId }) {
  const { rowCount } = await db
    .delete(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)));
  return rowCount === 1;
}

import { and, count, desc, eq, gt, isNotNull, or, sql } from 'drizzle-orm';
import { buildPage } from '../common/pagination.js';
import {
  messageReadPositions,
  messages,
  profileClinicians,
  profileMembers,
  profiles,
  users,
} from '../db/schema/index.js';
import { messageColumns, serializeMessage } from './queries.js';

/** A subquery with one row for each profile whose thread `user` may read. */
function selectThreads(db, user) {
  const isClinician = user.role === 'clinician';
  const profileUsers = isClinician ? profileClinicians : profileMembers;
  const visibleAfterSequence = isClinician ? sql`0` : sql`${profileMembers.visibleAfterSequence}`;

  return db
    .select({
      profileId: profiles.id,
      displayName: profiles.displayName,
      profileStatus: profiles.status,
      visibleAfterSequence: visibleAfterSequence.as('visible_after_sequence'),
      lastReadSequence: messageReadPositions.lastReadSequence,
    })
    .from(profileUsers)
    .innerJoin(profiles, eq(profiles.id, profileUsers.profileId))
    .leftJoin(
      messageReadPositions,
      and(
        eq(messageReadPositions.userId, user.id),
        eq(messageReadPositions.profileId, profiles.id),
      ),
    )
    .where(
      and(
        eq(profileUsers.userId, user.id),
        isClinician ? undefined : eq(profiles.status, 'active'),
      ),
    )
    .as('threads');
}

function selectUnreadCount(db, user, threads) {
  // greatest ignores a null lastReadSequence.
  const readSequence = sql`greatest(${threads.lastReadSequence}, ${threads.visibleAfterSequence})`;
  return db
    .select({ unreadCount: count().as('unread_count') })
    .from(messages)
    .where(
      and(
        eq(messages.profileId, threads.profileId),
        gt(messages.sequence, readSequence),
        sql`${messages.senderId} is distinct from ${user.id}`,
      ),
    )
    .as('unread');
}

/** Returns a Map from the id of each profile of `user` to that user's count of unread messages. */
export async function countUnreadMessages(db, user) {
  const threads = selectThreads(db, user);
  const unread = selectUnreadCount(db, user, threads);
  const rows = await db
    .select({ profileId: threads.profileId, unreadCount: unread.unreadCount })
    .from(threads)
    .crossJoinLateral(unread);
  return new Map(rows.map((row) => [row.profileId, row.unreadCount]));
}

function listLastMessages(db, { user, cursor, limit }) {
  const threads = selectThreads(db, user);
  const latest = db
    .select({ id: messages.id, sequence: messages.sequence })
    .from(messages)
    .where(
      and(
        eq(messages.profileId, threads.profileId),
        gt(messages.sequence, threads.visibleAfterSequence),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(1)
    .as('latest');
  const lastSequence = sql`coalesce(${latest.sequence}, 0)`;

  return db
    .select({
      profileId: threads.profileId,
      displayName: threads.displayName,
      profileStatus: threads.profileStatus,
      lastMessage: messageColumns,
    })
    .from(threads)
    .leftJoinLateral(latest, sql`true`)
    .leftJoin(messages, eq(messages.id, latest.id))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        or(eq(threads.profileStatus, 'active'), isNotNull(messages.id)),
        cursor &&
          sql`(${lastSequence}, ${threads.profileId}) < (${cursor.lastSequence}, ${cursor.profileId})`,
      ),
    )
    .orderBy(desc(lastSequence), desc(threads.profileId))
    .limit(limit + 1);
}

/** Lists the threads of `user`, latest message first. Only an active profile has an empty thread. */
export async function listThreads(db, { user, cursor, limit }) {
  const rows = await listLastMessages(db, { user, cursor, limit });
  const unreadCounts = await countUnreadMessages(db, user);

  const threads = rows.map((row) => ({
    ...row,
    lastMessage: row.lastMessage.id && serializeMessage(row.lastMessage),
    unreadCount: unreadCounts.get(row.profileId) ?? 0,
  }));
  const page = buildPage(threads, limit, ({ lastMessage, profileId }) => ({
    lastSequence: lastMessage?.sequence ?? 0,
    profileId,
  }));
  const totalUnreadCount = [...unreadCounts.values()].reduce((sum, value) => sum + value, 0);
  return { ...page, totalUnreadCount };
}

import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { buildPage } from '../common/pagination.js';
import { diaryEntries, users } from '../db/schema/index.js';
import { matchProfileRange } from '../progress/placeholders.js';

function selectEntries(db, condition) {
  // With a join, the planner scans all users for a week of entries.
  const authorName = db
    .select({ name: users.name })
    .from(users)
    .where(eq(users.id, diaryEntries.createdBy));
  return db
    .select({
      id: diaryEntries.id,
      profileId: diaryEntries.profileId,
      date: diaryEntries.date,
      kind: diaryEntries.kind,
      score: diaryEntries.score,
      tags: diaryEntries.tags,
      note: diaryEntries.note,
      createdBy: diaryEntries.createdBy,
      authorName: sql`${authorName}`,
      recordedAt: diaryEntries.recordedAt,
    })
    .from(diaryEntries)
    .where(condition)
    .orderBy(desc(diaryEntries.date), desc(diaryEntries.id));
}

function matchAuthor(authorId) {
  return sql`(${authorId}::uuid is null or ${diaryEntries.createdBy} = ${authorId})`;
}

/** Lists are ordered newest first. An `authorId` of null selects every author's entries. */
export function createDiaryQueries(db) {
  const rangeQuery = selectEntries(
    db,
    and(matchProfileRange(diaryEntries), matchAuthor(sql.placeholder('authorId'))),
  ).prepare('diary_entries_in_range');

  function listEntriesInRange({ profileId, authorId, startDate, endDate }) {
    return rangeQuery.execute({ profileId, authorId, startDate, endDate });
  }

  async function listEntries({ profileId, authorId, cursor, limit }) {
    const isAfterCursor =
      cursor && sql`(${diaryEntries.date}, ${diaryEntries.id}) < (${cursor.date}, ${cursor.id})`;
    const rows = await selectEntries(
      db,
      and(eq(diaryEntries.profileId, profileId), matchAuthor(authorId), isAfterCursor),
    ).limit(limit + 1);
    return buildPage(rows, limit, ({ date, id }) => ({ date, id }));
  }

  async function findEntry({ profileId, authorId, date }) {
    const entries = await listEntriesInRange({
      profileId,
      authorId,
      startDate: date,
      endDate: date,
    });
    return entries[0] ?? null;
  }

  /** Returns false when the id, or the author's entry for that date, already exists. */
  async function insertEntry(entry) {
    const { rowCount } = await db.insert(diaryEntries).values(entry).onConflictDoNothing();
    return rowCount === 1;
  }

  /** Changes nothing when a concurrent request has stored a recordedAt that is at least as new. */
  async function updateEntry(id, content) {
    await db
      .update(diaryEntries)
      .set(content)
      .where(and(eq(diaryEntries.id, id), lt(diaryEntries.recordedAt, content.recordedAt)));
  }

  return { listEntriesInRange, listEntries, findEntry, insertEntry, updateEntry };
}

import { and, desc, eq, isNull, lt } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { completions, diaryEntries, mealLogs } from '../db/schema/index.js';

/** Lists the latest `dayCount` dates with a meal, a completion or a diary entry of `authorId`. */
export async function listEntryDates(db, { profileId, authorId, beforeDate, dayCount }) {
  function selectDates(table, condition) {
    return db
      .selectDistinct({ date: table.date })
      .from(table)
      .where(
        and(eq(table.profileId, profileId), beforeDate && lt(table.date, beforeDate), condition),
      )
      .orderBy(desc(table.date))
      .limit(dayCount);
  }

  const rows = await union(
    selectDates(mealLogs, isNull(mealLogs.deletedAt)),
    selectDates(completions, isNull(completions.deletedAt)),
    selectDates(diaryEntries, eq(diaryEntries.createdBy, authorId)),
  )
    .orderBy(({ date }) => desc(date))
    .limit(dayCount);
  return rows.map((row) => row.date);
}

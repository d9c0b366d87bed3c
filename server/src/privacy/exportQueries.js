import { and, eq, isNull } from 'drizzle-orm';
import {
  completions,
  diaryEntries,
  foods,
  mealFoods,
  mealLogs,
  messages,
  planSteps,
  profileMembers,
  profiles,
} from '../db/schema/index.js';
import { matchMealFoods } from '../mealLogs/queries.js';

function pickEntryColumns(table) {
  return { id: table.id, date: table.date, recordedAt: table.recordedAt, text: table.note };
}

function matchOwnEntries(table, { profileId, userId }) {
  return and(eq(table.profileId, profileId), eq(table.createdBy, userId));
}

export async function listActiveProfileIds(db, memberId) {
  const rows = await db
    .select({ id: profiles.id })
    .from(profileMembers)
    .innerJoin(profiles, eq(profiles.id, profileMembers.profileId))
    .where(and(eq(profileMembers.userId, memberId), eq(profiles.status, 'active')))
    .orderBy(profileMembers.sequence);
  return rows.map((row) => row.id);
}

/** Returns one row for each food of a meal, or one row without a food. */
export function listOwnMealFoods(db, author) {
  return db
    .select({
      ...pickEntryColumns(mealLogs),
      mealType: mealLogs.mealType,
      calmness: mealLogs.calmness,
      photoId: mealLogs.photoId,
      foodName: foods.name,
      level: mealFoods.level,
    })
    .from(mealLogs)
    .leftJoin(mealFoods, matchMealFoods(mealLogs))
    .leftJoin(foods, eq(foods.id, mealFoods.foodId))
    .where(and(matchOwnEntries(mealLogs, author), isNull(mealLogs.deletedAt)))
    .orderBy(mealLogs.id, mealFoods.order);
}

export function listOwnCompletions(db, author) {
  return db
    .select({
      ...pickEntryColumns(completions),
      title: planSteps.title,
      state: completions.state,
      foodName: foods.name,
      level: completions.levelReached,
    })
    .from(completions)
    .innerJoin(planSteps, eq(planSteps.id, completions.stepId))
    .leftJoin(foods, eq(foods.id, planSteps.foodId))
    .where(and(matchOwnEntries(completions, author), isNull(completions.deletedAt)));
}

export function listOwnDiaryEntries(db, author) {
  return db
    .select({
      ...pickEntryColumns(diaryEntries),
      kind: diaryEntries.kind,
      score: diaryEntries.score,
      tags: diaryEntries.tags,
    })
    .from(diaryEntries)
    .where(matchOwnEntries(diaryEntries, author));
}

export function listOwnMessages(db, { profileId, userId }) {
  return db
    .select({
      id: messages.id,
      recordedAt: messages.recordedAt,
      text: messages.body,
      photoId: messages.photoId,
    })
    .from(messages)
    .where(and(eq(messages.profileId, profileId), eq(messages.senderId, userId)))
    .orderBy(messages.sequence);
}

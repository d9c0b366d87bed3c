import { and, desc, eq, not, notExists, sql } from 'drizzle-orm';
import { alias, unionAll } from 'drizzle-orm/pg-core';
import { inlineLimit } from '../db/genericPlans.js';
import { completions, matchPracticeOffer, mealFoods } from '../db/schema/index.js';

// An offer is one occasion on which a food reached a level: a food of a meal, or a done practice
// with a level. A practice step is one offer a day, at the best level that any member recorded.
// `foodId` is an id, or a column of the enclosing query.

function selectMealOffers(db, foodId) {
  return db
    .select({
      source: sql`'meal'`.as('source'),
      entryId: mealFoods.mealLogId,
      date: mealFoods.date,
      createdAt: mealFoods.createdAt,
      level: mealFoods.level,
    })
    .from(mealFoods)
    .where(and(eq(mealFoods.foodId, foodId), not(mealFoods.isDeleted)));
}

function matchDonePractice(table, foodId) {
  return and(eq(table.practiceFoodId, foodId), matchPracticeOffer(table));
}

function selectPracticeOffers(db, foodId) {
  const others = alias(completions, 'other_completions');
  const betterCompletions = db
    .select({ id: others.id })
    .from(others)
    .where(
      and(
        matchDonePractice(others, foodId),
        eq(others.date, completions.date),
        eq(others.seriesId, completions.seriesId),
        sql`(${others.levelReached}, ${others.id}) > (${completions.levelReached}, ${completions.id})`,
      ),
    );

  return db
    .select({
      source: sql`'practice'`.as('source'),
      entryId: completions.id,
      date: completions.date,
      createdAt: completions.createdAt,
      level: completions.levelReached,
    })
    .from(completions)
    .where(and(matchDonePractice(completions, foodId), notExists(betterCompletions)));
}

/** The chronological sort key. It excludes recordedAt, which changes with every edit. */
export function getOfferSortColumns(offers) {
  return [offers.date, offers.createdAt, offers.level];
}

function limitToLatest(query, offerCount) {
  return query
    .orderBy((offers) => getOfferSortColumns(offers).map(desc))
    .limit(inlineLimit(offerCount));
}

export function selectFoodOffers(db, foodId) {
  return unionAll(selectMealOffers(db, foodId), selectPracticeOffers(db, foodId)).as('offers');
}

export function selectLatestFoodOffers(db, foodId, offerCount) {
  // PostgreSQL does not push a limit into a union's branches, so each has its own.
  const candidates = unionAll(
    limitToLatest(selectMealOffers(db, foodId), offerCount),
    limitToLatest(selectPracticeOffers(db, foodId), offerCount),
  ).as('candidates');
  return limitToLatest(db.select().from(candidates), offerCount).as('latest_offers');
}

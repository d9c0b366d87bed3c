import { and, desc, eq, isNotNull, isNull, notExists, sql } from 'drizzle-orm';
import { alias, unionAll } from 'drizzle-orm/pg-core';
import { completions, mealFoods, mealLogs } from '../db/schema/index.js';

// An offer is one occasion on which a food reached a level: a food of a meal, or a done practice
// with a level. A practice step is one offer a day, at the best level that any member recorded.

function selectMealOffers(db, matchOffer) {
  return db
    .select({
      source: sql`'meal'`.as('source'),
      entryId: mealLogs.id,
      foodId: mealFoods.foodId,
      level: mealFoods.level,
      date: mealFoods.date,
      createdAt: mealLogs.createdAt,
      recordedAt: mealLogs.recordedAt,
    })
    .from(mealFoods)
    .innerJoin(mealLogs, eq(mealLogs.id, mealFoods.mealLogId))
    .where(
      and(
        matchOffer({
          profileId: mealLogs.profileId,
          date: mealLogs.date,
          foodId: mealFoods.foodId,
        }),
        isNull(mealLogs.deletedAt),
      ),
    );
}

function matchDonePractice(table) {
  return and(
    isNotNull(table.practiceFoodId),
    eq(table.state, 'done'),
    isNotNull(table.levelReached),
    isNull(table.deletedAt),
  );
}

function selectPracticeOffers(db, matchOffer) {
  const { profileId, date, practiceFoodId: foodId } = completions;
  const others = alias(completions, 'other_completions');
  const betterCompletions = db
    .select({ id: others.id })
    .from(others)
    .where(
      and(
        eq(others.profileId, profileId),
        eq(others.date, date),
        eq(others.seriesId, completions.seriesId),
        matchDonePractice(others),
        sql`(${others.levelReached}, ${others.id}) > (${completions.levelReached}, ${completions.id})`,
      ),
    );

  return db
    .select({
      source: sql`'practice'`.as('source'),
      entryId: completions.id,
      foodId,
      level: completions.levelReached,
      date,
      createdAt: completions.createdAt,
      recordedAt: completions.recordedAt,
    })
    .from(completions)
    .where(
      and(
        matchOffer({ profileId, date, foodId }),
        matchDonePractice(completions),
        notExists(betterCompletions),
      ),
    );
}

/** The chronological sort key. createdAt precedes recordedAt, which changes with every edit. */
export function getOfferSortColumns(offers) {
  return [offers.date, offers.createdAt, offers.recordedAt, offers.entryId];
}

/** Returns a subquery of the offers that satisfy `matchOffer({ profileId, date, foodId })`. */
export function selectFoodOffers(db, matchOffer) {
  return unionAll(selectMealOffers(db, matchOffer), selectPracticeOffers(db, matchOffer)).as(
    'offers',
  );
}

/** Returns a subquery of the latest `offerCount` offers of `foodId`, a column or a placeholder. */
export function selectLatestFoodOffers(db, foodId, offerCount) {
  const matchOffer = (offer) => eq(offer.foodId, foodId);
  const limitToLatest = (query) =>
    query.orderBy((offer) => getOfferSortColumns(offer).map(desc)).limit(offerCount);

  // PostgreSQL does not push a limit into a union's branches, so each has its own.
  return limitToLatest(
    unionAll(
      limitToLatest(selectMealOffers(db, matchOffer)),
      limitToLatest(selectPracticeOffers(db, matchOffer)),
    ),
  ).as('latest_offers');
}

import { and, count, desc, eq, gt, gte, isNotNull, max, min, or, sql } from 'drizzle-orm';
import { completions, foods, mealLogs, planFoods, plans, planSteps } from '../db/schema/index.js';
import { isActivePlan } from '../plans/queries.js';
import {
  getOfferSortColumns,
  selectFoodOffers,
  selectLatestFoodOffers,
} from '../progress/foodOffers.js';
import { planFoodColumns, planFoodOrder } from '../progress/rangeQueries.js';
import { MAX_CHART_DAYS, RECENT_OFFER_COUNT } from './schemas.js';

/**
 * Lists the foods that are in the active plan or have an offer. That excludes the foods of an
 * unpublished draft, and those that occur only in deleted meals.
 */
export function listFoodProgress(db, { profileId, recentStartDate }) {
  const offers = selectFoodOffers(db, foods.id);
  const isRecent = gte(offers.date, recentStartDate);
  const totals = db
    .select({
      offerCount: count().as('offer_count'),
      bestLevel: max(offers.level).as('best_level'),
      bestRecentLevel: sql`max(${offers.level}) filter (where ${isRecent})`.as('best_recent_level'),
      firstOfferDate: min(offers.date).as('first_offer_date'),
      lastOfferDate: max(offers.date).as('last_offer_date'),
    })
    .from(offers)
    .as('totals');
  const activePlanId = db
    .select({ id: plans.id })
    .from(plans)
    .where(and(eq(plans.profileId, profileId), isActivePlan));

  return db
    .select({
      ...planFoodColumns,
      chainFromFoodId: planFoods.chainFromFoodId,
      offerCount: totals.offerCount,
      bestLevel: totals.bestLevel,
      bestRecentLevel: totals.bestRecentLevel,
      firstOfferDate: totals.firstOfferDate,
      lastOfferDate: totals.lastOfferDate,
    })
    .from(foods)
    .crossJoinLateral(totals)
    .leftJoin(planFoods, and(eq(planFoods.foodId, foods.id), eq(planFoods.planId, activePlanId)))
    .where(
      and(eq(foods.profileId, profileId), or(isNotNull(planFoods.id), gt(totals.offerCount, 0))),
    )
    .orderBy(...planFoodOrder);
}

export async function listDailyLevels(db, foodId) {
  const offers = selectFoodOffers(db, foodId);
  const rows = await db
    .select({ date: offers.date, level: max(offers.level) })
    .from(offers)
    .groupBy(offers.date)
    .orderBy(desc(offers.date))
    .limit(MAX_CHART_DAYS);
  return rows.reverse();
}

export function listRecentOffers(db, foodId) {
  const offers = selectLatestFoodOffers(db, foodId, RECENT_OFFER_COUNT);
  return db
    .select({
      source: offers.source,
      entryId: offers.entryId,
      date: offers.date,
      level: offers.level,
      mealType: mealLogs.mealType,
      stepTitle: planSteps.title,
      note: sql`coalesce(${mealLogs.note}, ${completions.note})`,
    })
    .from(offers)
    .leftJoin(mealLogs, and(eq(offers.source, 'meal'), eq(mealLogs.id, offers.entryId)))
    .leftJoin(completions, and(eq(offers.source, 'practice'), eq(completions.id, offers.entryId)))
    .leftJoin(planSteps, eq(planSteps.id, completions.stepId))
    .orderBy(...getOfferSortColumns(offers).map(desc));
}

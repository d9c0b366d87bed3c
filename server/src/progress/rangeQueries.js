import { and, between, desc, eq, isNull, lte, sql } from 'drizzle-orm';
import { inlineLimit } from '../db/genericPlans.js';
import { foods, mealLogs, planFoods, plans } from '../db/schema/index.js';
import { createDiaryQueries } from '../diary/queries.js';
import { getReadableAuthorId, selectComparableEntries } from '../diary/rules.js';
import { getOfferSortColumns, selectFoodOffers } from './foodOffers.js';
import { END_DATE, matchProfileRange, PROFILE_ID, START_DATE } from './placeholders.js';
import { createPracticeQueries } from './practiceQueries.js';

/** A food with its plan fields, for a query that left-joins planFoods to foods. */
export const planFoodColumns = {
  foodId: foods.id,
  name: foods.name,
  category: planFoods.category,
  targetLevel: planFoods.targetLevel,
};

/** Explore and chain foods (false), then safe foods (true), then foods outside the plan (null). */
export const planFoodOrder = [sql`${planFoods.category} = 'safe'`, foods.normalizedName];

function selectOfferedFoods(db) {
  const offers = selectFoodOffers(db, foods.id);
  const rangeOffers = db
    .select({
      items: sql`json_agg(
        json_build_object('date', ${offers.date}, 'level', ${offers.level})
        order by ${sql.join(getOfferSortColumns(offers), sql`, `)}
      )`.as('items'),
    })
    .from(offers)
    .where(between(offers.date, START_DATE, END_DATE))
    .having(sql`count(*) > 0`)
    .as('range_offers');
  // Not the active plan: a publish must not change the figures of an earlier range.
  const planIdOnEndDate = db
    .select({ id: plans.id })
    .from(plans)
    .where(and(eq(plans.profileId, PROFILE_ID), lte(plans.effectiveDate, END_DATE)))
    .orderBy(desc(plans.version))
    .limit(inlineLimit(1));

  return db
    .select({ ...planFoodColumns, offers: rangeOffers.items })
    .from(foods)
    .crossJoinLateral(rangeOffers)
    .leftJoin(planFoods, and(eq(planFoods.foodId, foods.id), eq(planFoods.planId, planIdOnEndDate)))
    .where(eq(foods.profileId, PROFILE_ID))
    .orderBy(...planFoodOrder);
}

export function createRangeQueries(db) {
  const diaryQueries = createDiaryQueries(db);
  const practiceQueries = createPracticeQueries(db);
  const offeredFoodsQuery = selectOfferedFoods(db).prepare('range_offered_foods');
  const mealsQuery = db
    .select({ date: mealLogs.date, calmness: mealLogs.calmness })
    .from(mealLogs)
    .where(and(matchProfileRange(mealLogs), isNull(mealLogs.deletedAt)))
    .prepare('range_meal_calmness');

  /**
   * Loads what the week and the visit report compute their figures from. `meals` and `foods` start
   * at `baselineDate`, the rest at `startDate`. `diary` holds only entries that `user` may read.
   */
  async function loadRange({ user, profile, startDate, endDate, baselineDate = startDate }) {
    const range = { profileId: profile.id, startDate, endDate };
    const baselineRange = { ...range, startDate: baselineDate };
    const [scheduledPractice, meals, offeredFoods, diaryEntries] = await Promise.all([
      practiceQueries.listPractice(range),
      mealsQuery.execute(baselineRange),
      offeredFoodsQuery.execute(baselineRange),
      diaryQueries.listEntriesInRange({ ...range, authorId: getReadableAuthorId(user) }),
    ]);
    const diary = selectComparableEntries(diaryEntries, profile);
    return { scheduledPractice, meals, foods: offeredFoods, diary };
  }

  return { loadRange };
}

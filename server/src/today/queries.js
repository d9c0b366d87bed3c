import { and, desc, eq, isNull, lt, lte, sql } from 'drizzle-orm';
import { inlineLimit } from '../db/genericPlans.js';
import { collectJsonArray, selectJsonObject } from '../db/json.js';
import {
  completions,
  foods,
  mealFoods,
  mealLogs,
  plans,
  planSteps,
  profiles,
} from '../db/schema/index.js';
import {
  collectMealFoods,
  isProfileMeal,
  matchMealFoods,
  newestMealFirst,
} from '../mealLogs/queries.js';
import { planColumns } from '../plans/queries.js';

const MAX_RECENT_FOODS = 12;
// Bounds the scan for a profile that has fewer than MAX_RECENT_FOODS foods.
const MAX_RECENT_MEALS = 30;

/** For each practice step of the enclosing query's plan: its best result on its last done date. */
function collectLastPracticeResults(db) {
  const lastResult = db
    .select({ date: completions.date, levelReached: completions.levelReached })
    .from(completions)
    .where(
      and(
        eq(completions.profileId, plans.profileId),
        eq(completions.seriesId, planSteps.seriesId),
        lt(completions.date, sql.placeholder('date')),
        eq(completions.state, 'done'),
        isNull(completions.deletedAt),
      ),
    )
    .orderBy(desc(completions.date), sql`${completions.levelReached} desc nulls last`)
    .limit(inlineLimit(1))
    .as('last_result');

  return collectJsonArray(
    selectJsonObject({
      seriesId: planSteps.seriesId,
      date: lastResult.date,
      levelReached: lastResult.levelReached,
    })
      .from(planSteps)
      .crossJoinLateral(lastResult)
      .where(and(eq(planSteps.planId, plans.id), eq(planSteps.kind, 'practice')))
      .orderBy(planSteps.order),
  );
}

function collectRecentFoods(db) {
  const recentMeals = db
    .select({
      id: mealLogs.id,
      createdAt: mealLogs.createdAt,
      rank: sql`row_number() over (order by ${sql.join(newestMealFirst, sql`, `)})`.as('meal_rank'),
    })
    .from(mealLogs)
    .where(isProfileMeal)
    .orderBy(...newestMealFirst)
    .limit(inlineLimit(MAX_RECENT_MEALS))
    .as('recent_meals');
  const recentFoods = db
    .select({
      foodId: mealFoods.foodId,
      rank: sql`min(array[${recentMeals.rank}, ${mealFoods.order}])`.as('food_rank'),
    })
    .from(recentMeals)
    .innerJoin(mealFoods, matchMealFoods(recentMeals))
    .groupBy(mealFoods.foodId)
    .orderBy(({ rank }) => rank)
    .limit(inlineLimit(MAX_RECENT_FOODS))
    .as('recent_foods');

  return collectJsonArray(
    selectJsonObject({ foodId: foods.id, name: foods.name })
      .from(recentFoods)
      .innerJoin(foods, eq(foods.id, recentFoods.foodId))
      .orderBy(recentFoods.rank),
  );
}

function collectLastMeals(db) {
  const lastMeal = db
    .select({
      mealType: mealLogs.mealType,
      date: mealLogs.date,
      foods: collectMealFoods().as('offered_foods'),
    })
    .from(mealLogs)
    .where(and(isProfileMeal, eq(mealLogs.mealType, sql`meal_types.value`)))
    .orderBy(...newestMealFirst)
    .limit(inlineLimit(1))
    .as('last_meal');

  return collectJsonArray(
    selectJsonObject({ mealType: lastMeal.mealType, date: lastMeal.date, foods: lastMeal.foods })
      .from(sql`unnest(enum_range(null::meal_type)) as meal_types(value)`)
      .crossJoinLateral(lastMeal)
      .orderBy(lastMeal.mealType),
  );
}

/**
 * Returns a function that reads, in one statement, the plan in effect on `date` and the shortcuts
 * of the logging forms: `{ plan, lastPracticeResults, recentFoods, lastMeals }`.
 */
export function createPlanAndSuggestionsQuery(db) {
  const planIdInEffect = db
    .select({ id: plans.id })
    .from(plans)
    .where(
      and(
        eq(plans.profileId, profiles.id),
        lte(plans.effectiveDate, sql.placeholder('maxEffectiveDate')),
      ),
    )
    .orderBy(desc(plans.version))
    .limit(inlineLimit(1));
  const statement = db
    .select({
      plan: planColumns,
      lastPracticeResults: collectLastPracticeResults(db),
      recentFoods: collectRecentFoods(db),
      lastMeals: collectLastMeals(db),
    })
    .from(profiles)
    .leftJoin(plans, eq(plans.id, planIdInEffect))
    .where(eq(profiles.id, sql.placeholder('profileId')))
    .prepare('select_plan_and_suggestions');

  return async function getPlanAndSuggestions({ profileId, date, isPastDate }) {
    // After a time zone change, the active plan's effectiveDate can be later than today.
    const maxEffectiveDate = isPastDate ? date : 'infinity';
    const [row] = await statement.execute({ profileId, date, maxEffectiveDate });
    return row;
  };
}

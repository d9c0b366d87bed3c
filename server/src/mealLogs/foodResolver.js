import { and, eq, or, sql } from 'drizzle-orm';
import { normalizeText } from '../common/text.js';
import { matchShortArray } from '../db/genericPlans.js';
import { foods } from '../db/schema/index.js';
import { findOrCreateFoods, requireKnownFoods } from '../foods/queries.js';

/** Keeps one item per food, at its first position and with its highest level. */
function mergeRepeatedFoods(items) {
  const levelsByFoodId = new Map();
  for (const { foodId, level } of items) {
    levelsByFoodId.set(foodId, Math.max(level, levelsByFoodId.get(foodId) ?? 0));
  }
  return [...levelsByFoodId].map(([foodId, level]) => ({ foodId, level }));
}

/**
 * Returns a function that converts a request's foods to `{ foodId, level }` items of the profile.
 * It creates the food of a new `freeName`; `foodId` takes precedence when an item has both.
 */
export function createFoodResolver(db) {
  const selectMatches = db
    .select({ id: foods.id, normalizedName: foods.normalizedName })
    .from(foods)
    .where(
      and(
        eq(foods.profileId, sql.placeholder('profileId')),
        or(
          matchShortArray(foods.id, sql.placeholder('foodIds')),
          matchShortArray(foods.normalizedName, sql.placeholder('normalizedNames')),
        ),
      ),
    )
    .prepare('select_matching_foods');

  return async function resolveFoods(profileId, items) {
    const foodIds = items.map((item) => item.foodId).filter(Boolean);
    const names = items.filter((item) => !item.foodId).map((item) => item.freeName);
    const normalizedNames = names.map(normalizeText);
    const matches = await selectMatches.execute({ profileId, foodIds, normalizedNames });
    requireKnownFoods(foodIds, matches);

    const idsByNormalizedName = new Map(matches.map((food) => [food.normalizedName, food.id]));
    const newNames = names.filter((name) => !idsByNormalizedName.has(normalizeText(name)));
    const { foodsByName } = await findOrCreateFoods(db, profileId, newNames);
    for (const [name, food] of foodsByName) {
      idsByNormalizedName.set(normalizeText(name), food.id);
    }

    return mergeRepeatedFoods(
      items.map(({ foodId, freeName, level }) => ({
        foodId: foodId ?? idsByNormalizedName.get(normalizeText(freeName)),
        level,
      })),
    );
  };
}

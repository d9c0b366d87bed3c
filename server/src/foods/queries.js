import { and, eq, inArray } from 'drizzle-orm';
import { ApiError } from '../common/apiError.js';
import { normalizeText } from '../common/text.js';
import { foods } from '../db/schema/index.js';

const foodColumns = { id: foods.id, profileId: foods.profileId, name: foods.name };

export async function findFood(db, id) {
  const [food] = await db.select(foodColumns).from(foods).where(eq(foods.id, id));
  return food;
}

/** Returns `foodsByName`, which maps each of `names` to the profile's food, and `createdCount`. */
export async function findOrCreateFoods(db, profileId, names) {
  if (names.length === 0) {
    return { foodsByName: new Map(), createdCount: 0 };
  }
  // Concurrent inserts of overlapping names deadlock unless they use the same order.
  const candidates = names
    .map((name) => ({ profileId, name, normalizedName: normalizeText(name) }))
    .sort((first, second) => first.normalizedName.localeCompare(second.normalizedName, 'en'));
  const { rowCount } = await db.insert(foods).values(candidates).onConflictDoNothing();

  const normalizedNames = candidates.map((candidate) => candidate.normalizedName);
  const rows = await db
    .select({ normalizedName: foods.normalizedName, food: foodColumns })
    .from(foods)
    .where(and(eq(foods.profileId, profileId), inArray(foods.normalizedName, normalizedNames)));
  const foodsByNormalizedName = new Map(rows.map((row) => [row.normalizedName, row.food]));
  const foodsByName = new Map(
    candidates.map(({ name, normalizedName }) => [name, foodsByNormalizedName.get(normalizedName)]),
  );
  return { foodsByName, createdCount: rowCount };
}

export async function renameFood(db, id, name) {
  try {
    const [food] = await db
      .update(foods)
      .set({ name, normalizedName: normalizeText(name) })
      .where(eq(foods.id, id))
      .returning(foodColumns);
    return food;
  } catch (error) {
    if (error.cause?.constraint === 'foods_name_unique') {
      throw new ApiError(409, 'food_name_taken', 'name matches another food of the profile');
    }
    throw error;
  }
}

export function listFoodsByIds(db, profileId, foodIds) {
  return db
    .select(foodColumns)
    .from(foods)
    .where(and(eq(foods.profileId, profileId), inArray(foods.id, foodIds)));
}

/** Throws a 422 ApiError unless each of `foodIds` is the id of one of `profileFoods`. */
export function requireKnownFoods(foodIds, profileFoods) {
  const knownIds = new Set(profileFoods.map((food) => food.id));
  const unknownId = foodIds.find((foodId) => !knownIds.has(foodId));
  if (unknownId) {
    throw new ApiError(422, 'unknown_food', `foodId ${unknownId} is not a food of the profile`);
  }
}

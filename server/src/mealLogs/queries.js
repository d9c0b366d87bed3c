import { and, between, desc, eq, isNull, sql } from 'drizzle-orm';
import { buildPage } from '../common/pagination.js';
import { collectJsonArray, selectJsonObject } from '../db/json.js';
import { foods, mealFoods, mealLogs, users } from '../db/schema/index.js';

// Sorts after every stored row, so that the first page uses the same prepared statement.
const FIRST_PAGE_CURSOR = {
  date: 'infinity',
  recordedAt: 'infinity',
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

export const newestMealFirst = [desc(mealLogs.date), desc(mealLogs.recordedAt), desc(mealLogs.id)];

/** Matches the undeleted meals of the `profileId` placeholder. */
export const isProfileMeal = and(
  eq(mealLogs.profileId, sql.placeholder('profileId')),
  isNull(mealLogs.deletedAt),
);

/** Matches the foods of a meal through the primary key of mealFoods. */
export function matchMealFoods({ id, createdAt }) {
  return and(eq(mealFoods.createdAt, createdAt), eq(mealFoods.mealLogId, id));
}

/** Selects the foods of the enclosing query's meal as `{ foodId, name, ...extraFields }`. */
export function collectMealFoods(extraFields) {
  return collectJsonArray(
    selectJsonObject({ foodId: mealFoods.foodId, name: foods.name, ...extraFields })
      .from(mealFoods)
      .innerJoin(foods, eq(foods.id, mealFoods.foodId))
      .where(matchMealFoods(mealLogs))
      .orderBy(mealFoods.order),
  );
}

export function selectMealLogs(db) {
  return db
    .select({
      id: mealLogs.id,
      profileId: mealLogs.profileId,
      date: mealLogs.date,
      mealType: mealLogs.mealType,
      calmness: mealLogs.calmness,
      foods: collectMealFoods({ level: mealFoods.level }),
      note: mealLogs.note,
      photoId: mealLogs.photoId,
      photoUrl: sql`'/photos/' || ${mealLogs.photoId}`,
      createdBy: mealLogs.createdBy,
      authorName: users.name,
      recordedAt: mealLogs.recordedAt,
    })
    .from(mealLogs)
    .leftJoin(users, eq(users.id, mealLogs.createdBy));
}

/** Prepares the meal reads. Rows have the fields of the MealLog schema; lists are newest first. */
export function createMealLogQueries(db) {
  const hasId = eq(mealLogs.id, sql.placeholder('id'));
  const isAfterCursor = sql`(${mealLogs.date}, ${mealLogs.recordedAt}, ${mealLogs.id})
    < (${sql.placeholder('date')}, ${sql.placeholder('recordedAt')}, ${sql.placeholder('id')})`;

  const selectById = selectMealLogs(db).where(hasId).prepare('select_meal_log');
  const selectMetadata = db
    .select({
      profileId: mealLogs.profileId,
      createdBy: mealLogs.createdBy,
      recordedAt: mealLogs.recordedAt,
      deletedAt: mealLogs.deletedAt,
    })
    .from(mealLogs)
    .where(hasId)
    .prepare('select_meal_log_metadata');
  const selectPage = selectMealLogs(db)
    .where(and(isProfileMeal, isAfterCursor))
    .orderBy(...newestMealFirst)
    .limit(sql.placeholder('limit'))
    .prepare('select_meal_log_page');
  const selectRange = selectMealLogs(db)
    .where(
      and(
        isProfileMeal,
        between(mealLogs.date, sql.placeholder('startDate'), sql.placeholder('endDate')),
      ),
    )
    .orderBy(...newestMealFirst)
    .prepare('select_meal_log_range');

  return {
    /** Also finds a deleted meal. */
    async findMealLog(id) {
      const [mealLog] = await selectById.execute({ id });
      return mealLog;
    },

    /** Returns `{ profileId, createdBy, recordedAt, deletedAt }`, also for a deleted meal. */
    async findMetadata(id) {
      const [metadata] = await selectMetadata.execute({ id });
      return metadata;
    },

    async listMealLogs({ profileId, cursor = FIRST_PAGE_CURSOR, limit }) {
      const rows = await selectPage.execute({ ...cursor, profileId, limit: limit + 1 });
      return buildPage(rows, limit, ({ date, recordedAt, id }) => ({ date, recordedAt, id }));
    },

    listMealLogsInRange({ profileId, startDate, endDate }) {
      return selectRange.execute({ profileId, startDate, endDate });
    },
  };
}

import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { mealFoods, mealLogs, tombstones } from '../db/schema/index.js';
import { matchMealFoods, selectMealLogs } from './queries.js';

/** Inserts a meal with its foods in one statement, which is atomic without a transaction. */
function prepareInsert(db) {
  const insertedMeal = db.$with('inserted_meal').as(
    db
      .insert(mealLogs)
      .values({
        id: sql.placeholder('id'),
        profileId: sql.placeholder('profileId'),
        date: sql.placeholder('date'),
        mealType: sql.placeholder('mealType'),
        calmness: sql.placeholder('calmness'),
        note: sql.placeholder('note'),
        photoId: sql.placeholder('photoId'),
        recordedAt: sql.placeholder('recordedAt'),
        createdBy: sql.placeholder('createdBy'),
        createdAt: sql.placeholder('createdAt'),
      })
      .onConflictDoNothing()
      .returning({ id: mealLogs.id, date: mealLogs.date, createdAt: mealLogs.createdAt }),
  );
  // The select list follows the column order of mealFoods.
  const insertedFoods = db.$with('inserted_foods').as(
    db.insert(mealFoods).select(sql`
      select ${insertedMeal.id}, item.food_id, ${insertedMeal.date}, ${insertedMeal.createdAt},
        false as is_deleted, item.level, item.position - 1
      from ${insertedMeal},
        unnest(${sql.placeholder('foodIds')}::uuid[], ${sql.placeholder('levels')}::smallint[])
        with ordinality as item(food_id, level, position)`),
  );
  return db
    .with(insertedMeal, insertedFoods)
    .select({ id: insertedMeal.id })
    .from(insertedMeal)
    .prepare('insert_meal_log');
}

function prepareTombstoneUpdate(db) {
  const hasId = eq(mealLogs.id, sql.placeholder('id'));
  const deletedMeal = db.$with('deleted_meal').as(
    db
      .update(mealLogs)
      .set({ deletedAt: tombstones.deletedAt })
      .from(tombstones)
      .where(
        and(hasId, eq(tombstones.entryId, mealLogs.id), eq(tombstones.userId, mealLogs.createdBy)),
      ),
  );
  return selectMealLogs(db.with(deletedMeal)).where(hasId).prepare('apply_meal_log_tombstone');
}

export function createWriteStatements(db) {
  const insert = prepareInsert(db);
  const tombstoneUpdate = prepareTombstoneUpdate(db);

  return {
    /** Returns false, and changes nothing, when a meal with `values.id` already exists. */
    async insertMealLog(values, foodLevels) {
      const rows = await insert.execute({
        ...values,
        foodIds: foodLevels.map((item) => item.foodId),
        levels: foodLevels.map((item) => item.level),
      });
      return rows.length > 0;
    },

    /** Changes nothing when the meal is deleted or its recordedAt is not older than the new one. */
    updateMealLog(id, values, foodLevels) {
      return db.transaction(async (transaction) => {
        const [mealLog] = await transaction
          .update(mealLogs)
          .set(values)
          .where(
            and(
              eq(mealLogs.id, id),
              isNull(mealLogs.deletedAt),
              lt(mealLogs.recordedAt, values.recordedAt),
            ),
          )
          .returning({ date: mealLogs.date, createdAt: mealLogs.createdAt });
        if (!mealLog) {
          return;
        }
        await transaction.delete(mealFoods).where(matchMealFoods({ ...mealLog, id }));
        if (foodLevels.length > 0) {
          const rows = foodLevels.map((item, order) => ({
            ...item,
            ...mealLog,
            mealLogId: id,
            order,
          }));
          await transaction.insert(mealFoods).values(rows);
        }
      });
    },

    /** Marks the meal as deleted if its author has a tombstone for `id`, and returns the meal. */
    async applyTombstone(id) {
      const [mealLog] = await tombstoneUpdate.execute({ id });
      return mealLog;
    },
  };
}

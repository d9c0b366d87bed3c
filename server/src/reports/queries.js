import { and, between, desc, eq, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import {
  completions,
  diaryEntries,
  foods,
  mealLogs,
  planFoods,
  plans,
  planSteps,
  users,
} from '../db/schema/index.js';
import { MAX_REPORT_NOTES } from './schemas.js';

function matchPublishedPlans({ profileId, endDate }) {
  return and(eq(plans.profileId, profileId), lte(plans.effectiveDate, endDate));
}

/** Lists `{ version, effectiveDate }` of each publish on or before `endDate`, oldest first. */
export function listEffectiveDates(db, { profileId, endDate }) {
  return db
    .select({ version: plans.version, effectiveDate: plans.effectiveDate })
    .from(plans)
    .where(matchPublishedPlans({ profileId, endDate }))
    .orderBy(plans.version);
}

/** Lists each food's category in each version up to `endDate`, oldest first. */
export function listFoodCategories(db, { profileId, endDate }) {
  return db
    .select({
      foodId: foods.id,
      name: foods.name,
      category: planFoods.category,
      version: plans.version,
      date: plans.effectiveDate,
    })
    .from(plans)
    .innerJoin(planFoods, eq(planFoods.planId, plans.id))
    .innerJoin(foods, eq(foods.id, planFoods.foodId))
    .where(matchPublishedPlans({ profileId, endDate }))
    .orderBy(plans.version, planFoods.order);
}

/** Includes every author's diary notes, so it is for the care team only. */
export async function listNotes(db, { profileId, startDate, endDate }) {
  function selectNotes(table, { source, mealType = null, stepTitle = null, condition }) {
    return db
      .select({
        source: sql`${source}::text`.as('source'),
        mealType: sql`${mealType}::text`.as('meal_type'),
        stepTitle: sql`${stepTitle}::text`.as('step_title'),
        date: table.date,
        text: table.note,
        createdBy: table.createdBy,
        recordedAt: table.recordedAt,
      })
      .from(table)
      .where(
        and(
          eq(table.profileId, profileId),
          between(table.date, startDate, endDate),
          isNotNull(table.note),
          condition,
        ),
      );
  }

  const notes = unionAll(
    selectNotes(mealLogs, {
      source: 'meal',
      mealType: mealLogs.mealType,
      condition: isNull(mealLogs.deletedAt),
    }),
    selectNotes(completions, {
      source: 'completion',
      stepTitle: db
        .select({ title: planSteps.title })
        .from(planSteps)
        .where(eq(planSteps.id, completions.stepId)),
      condition: isNull(completions.deletedAt),
    }),
    selectNotes(diaryEntries, { source: 'diary' }),
  ).as('notes');

  const { source, date, text, mealType, stepTitle } = notes;
  const rows = await db
    .select({
      note: { source, date, text, mealType, stepTitle, authorName: users.name },
      noteCount: sql`count(*) over ()`.mapWith(Number),
    })
    .from(notes)
    .leftJoin(users, eq(users.id, notes.createdBy))
    .orderBy(desc(notes.date), desc(notes.recordedAt))
    .limit(MAX_REPORT_NOTES);
  return { notes: rows.map((row) => row.note).reverse(), noteCount: rows[0]?.noteCount ?? 0 };
}

import { and, between, desc, eq, isNull, sql } from 'drizzle-orm';
import { completionAliases, completions, foods, planSteps, users } from '../db/schema/index.js';

function selectCompletions(db) {
  return db
    .select({
      id: completions.id,
      profileId: completions.profileId,
      stepId: completions.stepId,
      seriesId: completions.seriesId,
      date: completions.date,
      state: completions.state,
      levelReached: completions.levelReached,
      note: completions.note,
      createdBy: completions.createdBy,
      authorName: users.name,
      recordedAt: completions.recordedAt,
      stepKind: planSteps.kind,
      stepTitle: planSteps.title,
      foodId: planSteps.foodId,
      foodName: foods.name,
    })
    .from(completions)
    .innerJoin(planSteps, eq(planSteps.id, completions.stepId))
    .leftJoin(foods, eq(foods.id, planSteps.foodId))
    .leftJoin(users, eq(users.id, completions.createdBy));
}

/** Prepares the completion reads. Rows have the fields of the Completion schema. */
export function createCompletionQueries(db) {
  const selectById = selectCompletions(db)
    .where(eq(completions.id, sql.placeholder('id')))
    .prepare('select_completion');
  const selectRange = selectCompletions(db)
    .where(
      and(
        eq(completions.profileId, sql.placeholder('profileId')),
        between(completions.date, sql.placeholder('startDate'), sql.placeholder('endDate')),
        isNull(completions.deletedAt),
      ),
    )
    .orderBy(desc(completions.date), desc(completions.recordedAt), desc(completions.id))
    .prepare('select_completion_range');

  return {
    /** Also finds an undone completion. */
    async findCompletion(id) {
      const [completion] = await selectById.execute({ id });
      return completion;
    },

    /** Lists every member's completions, newest first. */
    listCompletionsInRange({ profileId, startDate, endDate }) {
      return selectRange.execute({ profileId, startDate, endDate });
    },
  };
}

/** Finds the table row, undone or not, whose id or alias is `clientId`. */
export async function findRowByClientId(db, clientId) {
  const aliasTarget = db
    .select({ id: completionAliases.completionId })
    .from(completionAliases)
    .where(eq(completionAliases.id, clientId));
  const [row] = await db
    .select()
    .from(completions)
    .where(eq(completions.id, sql`coalesce(${aliasTarget}, ${clientId})`));
  return row;
}

/** Finds the member's one table row for a series and date that is not undone. */
export async function findRowBySeriesAndDate(db, { profileId, createdBy, seriesId, date }) {
  const [row] = await db
    .select()
    .from(completions)
    .where(
      and(
        eq(completions.profileId, profileId),
        eq(completions.date, date),
        eq(completions.seriesId, seriesId),
        eq(completions.createdBy, createdBy),
        isNull(completions.deletedAt),
      ),
    );
  return row;
}

import { and, between, eq, gte, isNotNull, isNull, lte, max, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { collectJsonArray, selectJsonObject } from '../db/json.js';
import { completions, foods, plans, planSteps } from '../db/schema/index.js';
import { groupRows } from './aggregates.js';
import { END_DATE, matchProfileIds, mergeRanges, START_DATE } from './placeholders.js';
import { listScheduledPractice } from './scheduledPractice.js';

function selectPracticeSteps(condition) {
  return selectJsonObject({
    seriesId: planSteps.seriesId,
    title: planSteps.title,
    foodId: foods.id,
    foodName: foods.name,
    weekdays: planSteps.weekdays,
  })
    .from(planSteps)
    .innerJoin(foods, eq(foods.id, planSteps.foodId))
    .where(and(condition, eq(planSteps.kind, 'practice')));
}

/** Selects the versions that can be in effect in the date range, each with its practice steps. */
function selectPlans(db) {
  const earlierPlans = alias(plans, 'earlier_plans');
  const versionOnStartDate = db
    .select({ version: max(earlierPlans.version) })
    .from(earlierPlans)
    .where(
      and(eq(earlierPlans.profileId, plans.profileId), lte(earlierPlans.effectiveDate, START_DATE)),
    );
  const practiceSteps = selectPracticeSteps(eq(planSteps.planId, plans.id)).orderBy(
    planSteps.order,
  );

  return db
    .select({
      profileId: plans.profileId,
      effectiveDate: plans.effectiveDate,
      steps: collectJsonArray(practiceSteps),
    })
    .from(plans)
    .where(
      and(
        matchProfileIds(plans.profileId),
        lte(plans.effectiveDate, END_DATE),
        gte(plans.version, sql`coalesce(${versionOnStartDate}, 0)`),
      ),
    )
    .orderBy(plans.version);
}

function selectPracticeCompletions(db) {
  return db
    .select({
      profileId: completions.profileId,
      date: completions.date,
      state: completions.state,
      step: sql`${selectPracticeSteps(eq(planSteps.id, completions.stepId))}`,
    })
    .from(completions)
    .where(
      and(
        matchProfileIds(completions.profileId),
        between(completions.date, START_DATE, END_DATE),
        isNotNull(completions.practiceFoodId),
        isNull(completions.deletedAt),
      ),
    )
    .orderBy(completions.createdAt);
}

export function createPracticeQueries(db) {
  const plansQuery = selectPlans(db).prepare('practice_plans');
  const completionsQuery = selectPracticeCompletions(db).prepare('practice_completions');

  /** Returns the scheduled practice of each `{ profile, startDate, endDate }` in two statements. */
  async function listPracticeOfProfiles(ranges) {
    const parameters = mergeRanges(ranges);
    const [planRows, completionRows] = await Promise.all([
      plansQuery.execute(parameters),
      completionsQuery.execute(parameters),
    ]);
    const getPlans = groupRows(planRows, 'profileId');
    const getCompletions = groupRows(completionRows, 'profileId');

    return ranges.map(({ profile, startDate, endDate }) =>
      listScheduledPractice({
        startDate,
        endDate,
        activatedDate: profile.activatedDate,
        plans: getPlans(profile.id),
        completions: getCompletions(profile.id),
      }),
    );
  }

  async function listPractice(profile, { startDate, endDate }) {
    const [scheduledPractice] = await listPracticeOfProfiles([{ profile, startDate, endDate }]);
    return scheduledPractice;
  }

  return { listPractice, listPracticeOfProfiles };
}

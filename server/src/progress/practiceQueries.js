import { and, between, eq, gte, isNotNull, isNull, lte, max, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { collectJsonArray, selectJsonObject } from '../db/json.js';
import { completions, foods, plans, planSteps, profiles } from '../db/schema/index.js';
import { END_DATE, matchProfileIds, mergeRanges, PROFILE_ID, START_DATE } from './placeholders.js';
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
      and(eq(earlierPlans.profileId, profiles.id), lte(earlierPlans.effectiveDate, START_DATE)),
    );
  const steps = selectPracticeSteps(eq(planSteps.planId, plans.id)).orderBy(planSteps.order);

  return selectJsonObject({ effectiveDate: plans.effectiveDate, steps: collectJsonArray(steps) })
    .from(plans)
    .where(
      and(
        eq(plans.profileId, profiles.id),
        lte(plans.effectiveDate, END_DATE),
        gte(plans.version, sql`coalesce(${versionOnStartDate}, 0)`),
      ),
    )
    .orderBy(plans.version);
}

function selectCompletions() {
  return selectJsonObject({
    date: completions.date,
    state: completions.state,
    step: selectPracticeSteps(eq(planSteps.id, completions.stepId)),
  })
    .from(completions)
    .where(
      and(
        eq(completions.profileId, profiles.id),
        between(completions.date, START_DATE, END_DATE),
        isNotNull(completions.practiceFoodId),
        isNull(completions.deletedAt),
      ),
    )
    .orderBy(completions.createdAt);
}

function selectPracticeRecords(db, profileCondition) {
  return db
    .select({
      profileId: profiles.id,
      activatedDate: profiles.activatedDate,
      plans: collectJsonArray(selectPlans(db)),
      completions: collectJsonArray(selectCompletions()),
    })
    .from(profiles)
    .where(profileCondition);
}

export function createPracticeQueries(db) {
  // PostgreSQL replans the array form on every execution when the array has one element.
  const profileQuery = selectPracticeRecords(db, eq(profiles.id, PROFILE_ID)).prepare(
    'practice_of_profile',
  );
  const profilesQuery = selectPracticeRecords(db, matchProfileIds(profiles.id)).prepare(
    'practice_of_profiles',
  );

  async function listPractice({ profileId, startDate, endDate }) {
    const [records] = await profileQuery.execute({ profileId, startDate, endDate });
    return listScheduledPractice({ startDate, endDate, ...records });
  }

  /** Returns the scheduled practice of each `{ profile, startDate, endDate }` in one statement. */
  async function listPracticeOfProfiles(ranges) {
    const rows = await profilesQuery.execute(mergeRanges(ranges));
    const recordsByProfileId = new Map(rows.map((row) => [row.profileId, row]));
    return ranges.map(({ profile, startDate, endDate }) =>
      listScheduledPractice({ startDate, endDate, ...recordsByProfileId.get(profile.id) }),
    );
  }

  return { listPractice, listPracticeOfProfiles };
}

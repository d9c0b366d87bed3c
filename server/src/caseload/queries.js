import { and, count, eq, gte, isNull, lte, max, ne, or, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import {
  completions,
  diaryEntries,
  foods,
  mealLogs,
  planFoods,
  plans,
  profileClinicians,
  profileMembers,
  profiles,
} from '../db/schema/index.js';
import { isActivePlan } from '../plans/queries.js';
import { selectLatestFoodOffers } from '../progress/foodOffers.js';
import { matchProfileIds, mergeRanges, START_DATE } from '../progress/placeholders.js';
import { MAX_LOW_MOOD_SCORE, MIN_HIGH_STRESS_SCORE, TARGET_OFFER_COUNT } from './reviewReasons.js';

// A log is a meal or a completion. A diary entry is not.
const LOG_TABLES = [mealLogs, completions];

function selectProfiles(db) {
  return db
    .select({
      id: profiles.id,
      displayName: profiles.displayName,
      ageBand: profiles.ageBand,
      subjectType: profiles.subjectType,
      status: profiles.status,
      timeZone: profiles.timeZone,
      activatedDate: profiles.activatedDate,
      activePlanVersion: plans.version,
    })
    .from(profileClinicians)
    .innerJoin(profiles, eq(profiles.id, profileClinicians.profileId))
    .leftJoin(plans, and(eq(plans.profileId, profiles.id), isActivePlan))
    .where(eq(profileClinicians.userId, sql.placeholder('clinicianId')));
}

/** Selects each current member's dates of high stress or low mood. */
function selectFlaggedDiaries(db) {
  const { profileId, createdBy, date, kind, score } = diaryEntries;
  return db
    .select({ profileId, kind, dates: sql`json_agg(${date})` })
    .from(diaryEntries)
    .innerJoin(
      profileMembers,
      and(eq(profileMembers.profileId, profileId), eq(profileMembers.userId, createdBy)),
    )
    .where(
      and(
        matchProfileIds(profileId),
        gte(date, START_DATE),
        or(
          and(eq(kind, 'caregiverStress'), gte(score, MIN_HIGH_STRESS_SCORE)),
          and(eq(kind, 'selfMood'), lte(score, MAX_LOW_MOOD_SCORE)),
        ),
      ),
    )
    .groupBy(profileId, createdBy, kind);
}

function selectReachedFoods(db) {
  const offers = selectLatestFoodOffers(db, planFoods.foodId, TARGET_OFFER_COUNT);
  const offerCountAtTarget = db
    .select({ offerCount: count() })
    .from(offers)
    .where(gte(offers.level, planFoods.targetLevel));

  return db
    .select({
      profileId: plans.profileId,
      food: { foodId: foods.id, name: foods.name, targetLevel: planFoods.targetLevel },
    })
    .from(plans)
    .innerJoin(planFoods, eq(planFoods.planId, plans.id))
    .innerJoin(foods, eq(foods.id, planFoods.foodId))
    .where(
      and(
        matchProfileIds(plans.profileId),
        isActivePlan,
        ne(planFoods.category, 'safe'),
        eq(offerCountAtTarget, TARGET_OFFER_COUNT),
      ),
    )
    .orderBy(planFoods.order);
}

function selectLastLogDates(db) {
  const lastDates = LOG_TABLES.map((table) =>
    db
      .select({ date: max(table.date) })
      .from(table)
      .where(and(eq(table.profileId, profiles.id), isNull(table.deletedAt))),
  );
  return db
    .select({ profileId: profiles.id, date: sql`greatest(${sql.join(lastDates, sql`, `)})` })
    .from(profiles)
    .where(matchProfileIds(profiles.id));
}

function selectLogDates(db) {
  const logDates = LOG_TABLES.map((table) =>
    db
      .select({ profileId: table.profileId, date: table.date })
      .from(table)
      .where(
        and(matchProfileIds(table.profileId), gte(table.date, START_DATE), isNull(table.deletedAt)),
      ),
  );
  return union(...logDates);
}

/** Each query is one statement for any number of profiles. */
export function createCaseloadQueries(db) {
  const profilesQuery = selectProfiles(db).prepare('caseload_profiles');
  const diaryQuery = selectFlaggedDiaries(db).prepare('caseload_flagged_diaries');
  const reachedFoodsQuery = selectReachedFoods(db).prepare('caseload_reached_foods');
  const lastLogDatesQuery = selectLastLogDates(db).prepare('caseload_last_log_dates');
  const logDatesQuery = selectLogDates(db).prepare('caseload_log_dates');

  return {
    listProfiles: (clinicianId) => profilesQuery.execute({ clinicianId }),
    listFlaggedDiaries: (ranges) => diaryQuery.execute(mergeRanges(ranges)),
    listReachedFoods: (ranges) => reachedFoodsQuery.execute(mergeRanges(ranges)),
    listLastLogDates: (ranges) => lastLogDatesQuery.execute(mergeRanges(ranges)),
    listLogDates: (ranges) => logDatesQuery.execute(mergeRanges(ranges)),
  };
}

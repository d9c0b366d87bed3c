import { and, between, eq, sql } from 'drizzle-orm';

export const PROFILE_ID = sql.placeholder('profileId');
export const START_DATE = sql.placeholder('startDate');
export const END_DATE = sql.placeholder('endDate');

/** Binds `profileIds` as one array, so the statement is the same for any number of profiles. */
export function matchProfileIds(column) {
  return sql`${column} = any(${sql.placeholder('profileIds')})`;
}

/** Matches the entries of `profileId` from `startDate` to `endDate`, both included. */
export function matchProfileRange(table) {
  return and(eq(table.profileId, PROFILE_ID), between(table.date, START_DATE, END_DATE));
}

/** Returns the placeholder values that cover every `{ profile, startDate, endDate }` of `ranges`. */
export function mergeRanges(ranges) {
  const dates = ranges.flatMap(({ startDate, endDate }) => [startDate, endDate]).sort();
  return {
    profileIds: ranges.map(({ profile }) => profile.id),
    startDate: dates.at(0),
    endDate: dates.at(-1),
  };
}

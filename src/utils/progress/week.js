export const WEEK_LENGTH_DAYS = 7;

function isCountedInWeek({ recordType, record }) {
  if (recordType === 'completion') {
    return record.stepKind === 'practice';
  }
  return recordType === 'mealLog' || recordType === 'diaryEntry';
}

/** Counts the distinct records in `localWrites` that can change the figures of `week`. */
export function countLocalWeekEntries(week, localWrites) {
  const recordIds = localWrites
    .filter(isCountedInWeek)
    .filter(({ record }) => record.date >= week.startDate && record.date <= week.endDate)
    .map(({ record }) => record.id);
  return new Set(recordIds).size;
}

/** True when `week` has no meal and no done practice. */
export function isEmptyWeek(week) {
  return week.calmness.average === null && week.practice.doneCount === 0;
}

/** Returns 'increase', 'decrease' or 'unchanged', or null when either week has no meal. */
export function getCalmnessTrend({ average, previousAverage }) {
  if (average === null || previousAverage === null) {
    return null;
  }
  if (average === previousAverage) {
    return 'unchanged';
  }
  return average > previousAverage ? 'increase' : 'decrease';
}

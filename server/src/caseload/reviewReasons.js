import { countDaysBetween } from '../common/dates.js';

const NO_LOG_THRESHOLD_DAYS = 4;
const DIARY_THRESHOLD_DAYS = 3;
export const MIN_HIGH_STRESS_SCORE = 4;
export const MAX_LOW_MOOD_SCORE = 2;
export const TARGET_OFFER_COUNT = 3;

/** Returns the highest number of flagged days that any one member has in the date range. */
function countFlaggedDays({ flaggedDiaries, startDate, endDate }, kind) {
  const dayCounts = flaggedDiaries
    .filter((diary) => diary.kind === kind)
    .map(({ dates }) => dates.filter((date) => date >= startDate && date <= endDate).length);
  return Math.max(0, ...dayCounts);
}

function listEntryReasons(facts) {
  const { profile, endDate, lastLogDate, reachedFoods } = facts;
  const noLogDayCount = countDaysBetween(lastLogDate ?? profile.activatedDate, endDate);
  const stressDayCount = countFlaggedDays(facts, 'caregiverStress');
  const moodDayCount = countFlaggedDays(facts, 'selfMood');
  return [
    noLogDayCount >= NO_LOG_THRESHOLD_DAYS && { type: 'noRecentLog', dayCount: noLogDayCount },
    stressDayCount >= DIARY_THRESHOLD_DAYS && { type: 'highStress', dayCount: stressDayCount },
    moodDayCount >= DIARY_THRESHOLD_DAYS && { type: 'lowMood', dayCount: moodDayCount },
    reachedFoods.length > 0 && { type: 'targetReached', foods: reachedFoods },
  ];
}

/**
 * An archived profile has no reasons, and an invited one has no member who could write entries.
 * `facts.startDate` to `facts.endDate` are the last 7 days in the profile's time zone.
 */
export function listReviewReasons(facts) {
  const { profile, unreadCount } = facts;
  if (profile.status === 'archived') {
    return [];
  }
  return [
    unreadCount > 0 && { type: 'unreadMessages', count: unreadCount },
    profile.activePlanVersion === null && { type: 'noActivePlan' },
    ...(profile.status === 'active' ? listEntryReasons(facts) : []),
  ].filter(Boolean);
}

import { countDaysBetween } from '../common/dates.js';
import { listGroups } from '../progress/aggregates.js';

const NO_LOG_THRESHOLD_DAYS = 4;
const DIARY_THRESHOLD_DAYS = 3;
export const MIN_HIGH_STRESS_SCORE = 4;
export const MAX_LOW_MOOD_SCORE = 2;
export const TARGET_OFFER_COUNT = 3;

/** Returns the highest number of days that any one member has in `entries`. */
function countDaysOfOneMember(entries, kind) {
  const entriesOfKind = entries.filter((entry) => entry.kind === kind);
  return Math.max(0, ...listGroups(entriesOfKind, 'createdBy').map((group) => group.length));
}

function listEntryReasons({ profile, today, flaggedDiaryEntries, reachedFoods }) {
  const noLogDayCount = countDaysBetween(profile.lastLogDate ?? profile.activatedDate, today);
  const stressDayCount = countDaysOfOneMember(flaggedDiaryEntries, 'caregiverStress');
  const moodDayCount = countDaysOfOneMember(flaggedDiaryEntries, 'selfMood');
  return [
    noLogDayCount >= NO_LOG_THRESHOLD_DAYS && { type: 'noRecentLog', dayCount: noLogDayCount },
    stressDayCount >= DIARY_THRESHOLD_DAYS && { type: 'highStress', dayCount: stressDayCount },
    moodDayCount >= DIARY_THRESHOLD_DAYS && { type: 'lowMood', dayCount: moodDayCount },
    reachedFoods.length > 0 && { type: 'targetReached', foods: reachedFoods },
  ];
}

/**
 * An archived profile has no reasons, and an invited one has no member who could write entries.
 * `flaggedDiaryEntries` are the last 7 days' entries with high stress or low mood.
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

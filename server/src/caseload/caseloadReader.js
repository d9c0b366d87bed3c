import { getLocalDate, listDates } from '../common/dates.js';
import { buildPage } from '../common/pagination.js';
import { normalizeText } from '../common/text.js';
import { countUnreadMessages } from '../messages/threadQueries.js';
import { groupRows, listGroups } from '../progress/aggregates.js';
import { createPracticeQueries } from '../progress/practiceQueries.js';
import { summarizePractice } from '../progress/scheduledPractice.js';
import { getWeekRange } from '../week/weekSummary.js';
import { getCursor, sortRowsAfterCursor } from './caseloadOrder.js';
import { createCaseloadQueries } from './queries.js';
import { listReviewReasons } from './reviewReasons.js';

function filterProfiles(profiles, { status, search }) {
  const statuses = status ? [status] : ['active', 'invited'];
  const normalizedSearch = normalizeText(search);
  return profiles.filter(
    (profile) =>
      statuses.includes(profile.status) &&
      normalizeText(profile.displayName).includes(normalizedSearch),
  );
}

/** Returns `{ profile, startDate, endDate }` for the 7 days up to each profile's own today. */
function listWeekRanges(profiles, now) {
  return listGroups(profiles, 'timeZone').flatMap((group) => {
    const { startDate, endDate } = getWeekRange(getLocalDate(now, group[0].timeZone));
    return group.map((profile) => ({ profile, startDate, endDate }));
  });
}

export function createCaseloadReader({ db, clock }) {
  const queries = createCaseloadQueries(db);
  const { listPracticeOfProfiles } = createPracticeQueries(db);

  async function addReviewReasons(user, ranges) {
    const [reachedFoods, lastLogDates, flaggedDiaries, unreadCounts] = await Promise.all([
      queries.listReachedFoods(ranges),
      queries.listLastLogDates(ranges),
      queries.listFlaggedDiaries(ranges),
      countUnreadMessages(db, user),
    ]);
    const getReachedFoods = groupRows(reachedFoods, 'profileId');
    const getFlaggedDiaries = groupRows(flaggedDiaries, 'profileId');
    const lastLogDateByProfileId = new Map(lastLogDates.map((row) => [row.profileId, row.date]));

    return ranges.map(({ profile, startDate, endDate }) => {
      const facts = {
        profile,
        startDate,
        endDate,
        lastLogDate: lastLogDateByProfileId.get(profile.id),
        unreadCount: unreadCounts.get(profile.id) ?? 0,
        flaggedDiaries: getFlaggedDiaries(profile.id),
        reachedFoods: getReachedFoods(profile.id).map((row) => row.food),
      };
      return { reviewReasons: listReviewReasons(facts), ...facts };
    });
  }

  async function buildItems(rows) {
    const [practiceLists, logDates] = await Promise.all([
      listPracticeOfProfiles(rows),
      queries.listLogDates(rows),
    ]);
    const getLogDates = groupRows(logDates, 'profileId');

    return rows.map((row, index) => ({
      ...row.profile,
      today: row.endDate,
      lastLogDate: row.lastLogDate,
      unreadCount: row.unreadCount,
      reviewReasons: row.reviewReasons,
      practice: summarizePractice(practiceLists[index]),
      activity: listDates(row.startDate, row.endDate).map((date) => ({
        date,
        hasLog: getLogDates(row.profile.id).some((log) => log.date === date),
      })),
    }));
  }

  /** The order depends on the review reasons, so they are loaded for every matching profile. */
  async function readPage(user, { status, search, cursor, limit }) {
    const profiles = await queries.listProfiles(user.id);
    const ranges = listWeekRanges(filterProfiles(profiles, { status, search }), clock.now());
    const rows = await addReviewReasons(user, ranges);
    const page = buildPage(sortRowsAfterCursor(rows, { cursor, profiles }), limit, getCursor);
    return {
      items: await buildItems(page.items),
      nextCursor: page.nextCursor,
      totalCount: rows.length,
      reviewCount: rows.filter((row) => row.reviewReasons.length > 0).length,
    };
  }

  return { readPage };
}

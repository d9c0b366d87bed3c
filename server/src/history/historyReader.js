import { addDaysToDate, getLocalDate, listDates } from '../common/dates.js';
import { buildPage } from '../common/pagination.js';
import { createCompletionQueries } from '../completions/queries.js';
import { createDiaryQueries } from '../diary/queries.js';
import { createMealLogQueries } from '../mealLogs/queries.js';
import { groupRows } from '../progress/aggregates.js';
import { createPracticeQueries } from '../progress/practiceQueries.js';
import { listEntryDates } from './queries.js';

function isListedDay(day, user) {
  const hasEntry = day.mealLogs.length > 0 || day.completions.length > 0 || day.diaryEntry !== null;
  return hasEntry || (user.role === 'clinician' && day.scheduledPractice.length > 0);
}

export function createHistoryReader({ db, clock }) {
  const { listMealLogsInRange } = createMealLogQueries(db);
  const { listCompletionsInRange } = createCompletionQueries(db);
  const { listEntriesInRange } = createDiaryQueries(db);
  const { listPractice } = createPracticeQueries(db);

  /** Returns a range that contains the latest `dayCount` listed days before `beforeDate`, or null. */
  async function findRange({ user, profile, beforeDate, dayCount }) {
    const profileId = profile.id;
    const dates = await listEntryDates(db, { profileId, authorId: user.id, beforeDate, dayCount });

    // Days with only scheduled practice can precede the first entry and follow the last one.
    const hasFirstEntry = dates.length < dayCount;
    if (hasFirstEntry && profile.activatedDate) {
      dates.push(profile.activatedDate);
    }
    if (beforeDate) {
      dates.push(addDaysToDate(beforeDate, -1));
    } else if (profile.status === 'active') {
      dates.push(getLocalDate(clock.now(), profile.timeZone));
    }

    const sortedDates = dates.filter((date) => !beforeDate || date < beforeDate).sort();
    if (sortedDates.length === 0) {
      return null;
    }
    return { profileId, startDate: sortedDates.at(0), endDate: sortedDates.at(-1) };
  }

  async function listDays(user, range) {
    const rowLists = await Promise.all([
      listMealLogsInRange(range),
      listCompletionsInRange(range),
      listPractice(range),
      listEntriesInRange({ ...range, authorId: user.id }),
    ]);
    const [getMealLogs, getCompletions, getPractice, getDiaryEntries] = rowLists.map((rows) =>
      groupRows(rows, 'date'),
    );
    return listDates(range.startDate, range.endDate)
      .reverse()
      .map((date) => ({
        date,
        mealLogs: getMealLogs(date),
        completions: getCompletions(date),
        scheduledPractice: getPractice(date),
        diaryEntry: getDiaryEntries(date)[0] ?? null,
      }))
      .filter((day) => isListedDay(day, user));
  }

  async function readPage({ user, profile, cursor, limit }) {
    const range = await findRange({ user, profile, beforeDate: cursor, dayCount: limit + 1 });
    const days = range ? await listDays(user, range) : [];
    return buildPage(days, limit, (day) => day.date);
  }

  return { readPage };
}

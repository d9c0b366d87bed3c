import { listEntryDates } from '../calendarDates';
import { mergeRecords } from '../outbox/mergeRecords';

function buildEmptyDay(date) {
  return { date, mealLogs: [], completions: [], scheduledPractice: [], diaryEntries: [] };
}

/**
 * Applies one profile's `localWrites` to the loaded `pages` of GET /history. Returns the days that
 * have a row, newest first. `diaryEntries` has at most one item: the user's own entry.
 */
export function mergeHistory(pages, localWrites) {
  const serverDays = pages.flatMap((page) => page.items);

  function listServerRows(field) {
    return serverDays.flatMap((day) => day[field] ?? []);
  }

  // Rows are regrouped after the merge because an edit can move a meal to another day.
  const rowsByField = {
    mealLogs: mergeRecords(listServerRows('mealLogs'), localWrites, 'mealLog'),
    completions: mergeRecords(listServerRows('completions'), localWrites, 'completion'),
    diaryEntries: mergeRecords(listServerRows('diaryEntry'), localWrites, 'diaryEntry'),
    scheduledPractice: listServerRows('scheduledPractice'),
  };
  const daysByDate = {};
  for (const [field, rows] of Object.entries(rowsByField)) {
    for (const row of rows) {
      daysByDate[row.date] ??= buildEmptyDay(row.date);
      daysByDate[row.date][field].push(row);
    }
  }

  // A day of a page that is not loaded yet would show its local rows without the server's.
  const oldestLoadedDate = pages.at(-1).nextCursor ? serverDays.at(-1).date : '';
  return Object.keys(daysByDate)
    .filter((date) => date >= oldestLoadedDate)
    .sort()
    .reverse()
    .map((date) => daysByDate[date]);
}

export function hasEntries({ mealLogs, completions, diaryEntries }) {
  return mealLogs.length + completions.length + diaryEntries.length > 0;
}

/**
 * Returns the `days` that have entries and, if there are any, an empty day for each other date from
 * `activatedDate` to yesterday that still accepts entries. The result is newest first.
 */
export function listFamilyDays(days, { activatedDate, currentDate }) {
  const loggedDays = days.filter(hasEntries);
  if (loggedDays.length === 0) {
    return [];
  }
  const emptyDays = listEntryDates(currentDate)
    .filter((date) => date >= activatedDate && date < currentDate)
    .filter((date) => !loggedDays.some((day) => day.date === date))
    .map(buildEmptyDay);
  return [...loggedDays, ...emptyDays].sort(
    (first, second) => Date.parse(second.date) - Date.parse(first.date),
  );
}

/** Returns the day's scheduled practice for which no member has a completion. */
export function listUnrecordedPractice({ scheduledPractice, completions }) {
  return scheduledPractice.filter(
    ({ seriesId }) => !completions.some((completion) => completion.seriesId === seriesId),
  );
}

/** Returns the title of each done routine, safe food and note step, once per series. */
export function listDoneChecklistTitles(completions) {
  const titlesBySeriesId = new Map(
    completions
      .filter(({ stepKind, state }) => stepKind !== 'practice' && state === 'done')
      .map(({ seriesId, stepTitle }) => [seriesId, stepTitle]),
  );
  return [...titlesBySeriesId.values()];
}

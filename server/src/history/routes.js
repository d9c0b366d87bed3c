import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { addDaysToDate, getLocalDate, listDates, requireDateNotInFuture } from '../common/dates.js';
import { describeJsonResponse, describeProfileErrors } from '../common/openApi.js';
import { buildPage } from '../common/pagination.js';
import { createCompletionQueries } from '../completions/queries.js';
import { createDiaryQueries } from '../diary/queries.js';
import { createMealLogQueries } from '../mealLogs/queries.js';
import { groupRows } from '../progress/aggregates.js';
import { createPracticeQueries } from '../progress/practiceQueries.js';
import { listEntryDates } from './queries.js';
import { historyPageSchema, historyQuerySchema } from './schemas.js';

const listHistoryRoute = createRoute({
  operationId: 'listHistory',
  method: 'get',
  path: '/history',
  summary: "List meals, completions, scheduled practice and the caller's own diary by day",
  description:
    'limit counts days. A member gets the days that have an entry. The care team also gets the days whose scheduled practice was not recorded.',
  request: { query: historyQuerySchema },
  responses: {
    200: describeJsonResponse(historyPageSchema, 'Days, newest first'),
    ...describeProfileErrors({ 422: 'date_in_future' }),
  },
});

/**
 * Returns a date range that contains the page, or null for an empty page. A full list of
 * `entryDates` bounds the start, because the page cannot reach further back than its last item.
 */
function getPageRange({ profile, today, cursor, entryDates, dayCount }) {
  const latestDate = cursor ? addDaysToDate(cursor, -1) : profile.status === 'active' && today;
  const earliestDate = entryDates.length < dayCount && profile.activatedDate;
  const dates = [...entryDates, latestDate, earliestDate]
    .filter((date) => date && (!cursor || date < cursor))
    .sort();
  return dates.length === 0 ? null : { startDate: dates.at(0), endDate: dates.at(-1) };
}

function hasEntry(day) {
  return day.mealLogs.length > 0 || day.completions.length > 0 || day.diaryEntry !== null;
}

export function createHistoryRoutes({ db, clock, requireProfileAccess }) {
  const routes = new OpenAPIHono();
  const { listMealLogsInRange } = createMealLogQueries(db);
  const { listCompletionsInRange } = createCompletionQueries(db);
  const { listEntriesInRange } = createDiaryQueries(db);
  const { listPractice } = createPracticeQueries(db);

  async function listDays({ user, profile, startDate, endDate }) {
    const range = { profileId: profile.id, startDate, endDate };
    const rowLists = await Promise.all([
      listMealLogsInRange(range),
      listCompletionsInRange(range),
      listPractice(profile, range),
      listEntriesInRange({ ...range, authorId: user.id }),
    ]);
    const [getMealLogs, getCompletions, getPractice, getDiaryEntries] = rowLists.map((rows) =>
      groupRows(rows, 'date'),
    );
    return listDates(startDate, endDate)
      .reverse()
      .map((date) => ({
        date,
        mealLogs: getMealLogs(date),
        completions: getCompletions(date),
        scheduledPractice: getPractice(date),
        diaryEntry: getDiaryEntries(date)[0] ?? null,
      }))
      .filter(
        (day) => hasEntry(day) || (user.role === 'clinician' && day.scheduledPractice.length > 0),
      );
  }

  routes.openapi(listHistoryRoute, async (context) => {
    const { user } = context.var;
    const { profileId, cursor, limit } = context.req.valid('query');
    const profile = await requireProfileAccess({ user, profileId, action: 'listHistory' });
    if (cursor) {
      requireDateNotInFuture(cursor, clock);
    }

    const dayCount = limit + 1;
    const entryDates = await listEntryDates(db, {
      profileId,
      authorId: user.id,
      beforeDate: cursor,
      dayCount,
    });
    const today = getLocalDate(clock.now(), profile.timeZone);
    const range = getPageRange({ profile, today, cursor, entryDates, dayCount });
    const days = range ? await listDays({ user, profile, ...range }) : [];
    const page = buildPage(days, limit, (day) => day.date);
    return context.json(page, 200);
  });

  return routes;
}

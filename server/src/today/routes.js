import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { getLocalDate } from '../common/dates.js';
import { describeJsonResponse, describeProfileErrors } from '../common/openApi.js';
import { createCompletionQueries } from '../completions/queries.js';
import { createDiaryQueries } from '../diary/queries.js';
import { createMealLogQueries } from '../mealLogs/queries.js';
import { createPlanAndSuggestionsQuery } from './queries.js';
import { todayQuerySchema, todaySchema } from './schemas.js';

const getTodayRoute = createRoute({
  operationId: 'getToday',
  summary: "Get a day's plan and entries",
  description:
    'plan is the version in effect on a past date, and otherwise the active one, with the steps ' +
    "of every weekday. completions and mealLogs hold every member's; diaryEntry is the caller's.",
  method: 'get',
  path: '/today',
  request: { query: todayQuerySchema },
  responses: { 200: describeJsonResponse(todaySchema, 'The day'), ...describeProfileErrors() },
});

export function createTodayRoutes({ db, clock, requireProfileAccess }) {
  const routes = new OpenAPIHono();
  const getPlanAndSuggestions = createPlanAndSuggestionsQuery(db);
  const completionQueries = createCompletionQueries(db);
  const mealLogQueries = createMealLogQueries(db);
  const diaryQueries = createDiaryQueries(db);

  routes.openapi(getTodayRoute, async (context) => {
    const { profileId, date: requestedDate } = context.req.valid('query');
    const { user } = context.var;
    const profile = await requireProfileAccess({ user, profileId, action: 'getToday' });
    const currentDate = getLocalDate(clock.now(), profile.timeZone);
    const date = requestedDate ?? currentDate;
    const range = { profileId, startDate: date, endDate: date };

    const [planAndSuggestions, completions, mealLogs, [diaryEntry = null]] = await Promise.all([
      getPlanAndSuggestions({ profileId, date, isPastDate: date < currentDate }),
      completionQueries.listCompletionsInRange(range),
      mealLogQueries.listMealLogsInRange(range),
      diaryQueries.listEntriesInRange({ ...range, authorId: user.id }),
    ]);
    return context.json({ date, ...planAndSuggestions, completions, mealLogs, diaryEntry }, 200);
  });

  return routes;
}

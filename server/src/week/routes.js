import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { getLocalDate } from '../common/dates.js';
import { describeJsonResponse, describeProfileErrors } from '../common/openApi.js';
import { createRangeQueries } from '../progress/rangeQueries.js';
import { weekQuerySchema, weekSchema } from './schemas.js';
import { buildWeekSummary, getWeekRange } from './weekSummary.js';

const getWeekRoute = createRoute({
  operationId: 'getWeek',
  summary: 'Summarize endDate and the six days before it',
  description:
    "Both roles get the same figures, except that a member's diary figures are their own.",
  method: 'get',
  path: '/week',
  request: { query: weekQuerySchema },
  responses: {
    200: describeJsonResponse(weekSchema, 'The week summary'),
    ...describeProfileErrors(),
  },
});

export function createWeekRoutes({ db, clock, requireProfileAccess }) {
  const routes = new OpenAPIHono();
  const { loadRange } = createRangeQueries(db);

  routes.openapi(getWeekRoute, async (context) => {
    const { user } = context.var;
    const { profileId, endDate } = context.req.valid('query');
    const profile = await requireProfileAccess({ user, profileId, action: 'getWeek' });

    const range = getWeekRange(endDate ?? getLocalDate(clock.now(), profile.timeZone));
    const records = await loadRange({ user, profile, ...range });
    return context.json(buildWeekSummary({ ...range, ...records }), 200);
  });

  return routes;
}

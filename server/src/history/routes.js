import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { requireDateNotInFuture } from '../common/dates.js';
import { describeJsonResponse, describeProfileErrors } from '../common/openApi.js';
import { createHistoryReader } from './historyReader.js';
import { historyPageSchema, historyPageQuerySchema } from './schemas.js';

const listHistoryRoute = createRoute({
  operationId: 'listHistory',
  summary: "List meals, completions, scheduled practice and the caller's own diary by day",
  description:
    'limit counts days. A member gets the days that have an entry. The care team also gets the days whose scheduled practice was not recorded.',
  method: 'get',
  path: '/history',
  request: { query: historyPageQuerySchema },
  responses: {
    200: describeJsonResponse(historyPageSchema, 'Days, newest first'),
    ...describeProfileErrors({ 422: 'date_in_future' }),
  },
});

export function createHistoryRoutes({ db, clock, requireProfileAccess }) {
  const routes = new OpenAPIHono();
  const { readPage } = createHistoryReader({ db, clock });

  routes.openapi(listHistoryRoute, async (context) => {
    const { user } = context.var;
    const { profileId, cursor, limit } = context.req.valid('query');
    const profile = await requireProfileAccess({ user, profileId, action: 'listHistory' });
    if (cursor) {
      requireDateNotInFuture(cursor, clock);
    }

    return context.json(await readPage({ user, profile, cursor, limit }), 200);
  });

  return routes;
}

import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { getLocalDate, requireDateNotInFuture } from '../common/dates.js';
import { describeJsonResponse, describeProfileErrors } from '../common/openApi.js';
import { createRangeQueries } from '../progress/rangeQueries.js';
import { listFoodCategories, listNotes, listEffectiveDates } from './queries.js';
import { getDefaultStartDate, requireValidRange } from './reportRange.js';
import { visitReportQuerySchema, visitReportSchema } from './schemas.js';
import { buildVisitReport } from './visitReport.js';

const getVisitReportRoute = createRoute({
  operationId: 'getVisitReport',
  summary: 'Summarize the family-reported data of a date range, for the care team',
  method: 'get',
  path: '/reports/visit',
  request: { query: visitReportQuerySchema },
  responses: {
    200: describeJsonResponse(visitReportSchema, "The report's data"),
    ...describeProfileErrors({ 422: 'date_in_future' }),
  },
});

export function createReportRoutes({ db, clock, requireProfileAccess }) {
  const routes = new OpenAPIHono();
  const { loadRange } = createRangeQueries(db);

  routes.openapi(getVisitReportRoute, async (context) => {
    const { user } = context.var;
    const { profileId, ...query } = context.req.valid('query');
    const profile = await requireProfileAccess({
      user,
      profileId,
      action: 'getVisitReport',
      role: 'clinician',
    });

    const endDate = query.endDate ?? getLocalDate(clock.now(), profile.timeZone);
    requireDateNotInFuture(endDate, clock);
    const planVersions = await listEffectiveDates(db, { profileId, endDate });
    const startDate = query.startDate ?? getDefaultStartDate({ profile, planVersions, endDate });
    const range = { profileId, startDate, endDate };
    requireValidRange(range);

    const [records, foodCategories, notes] = await Promise.all([
      loadRange({ user, profile, ...range }),
      listFoodCategories(db, range),
      listNotes(db, range),
    ]);
    const report = buildVisitReport({ profile, ...range, planVersions, foodCategories, records });
    return context.json({ ...report, ...notes }, 200);
  });

  return routes;
}

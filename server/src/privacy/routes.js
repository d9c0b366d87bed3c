import { createRoute, OpenAPIHono, z } from '@hono/zod-openapi';
import { describeErrors, describeJsonResponse, describeProfileErrors } from '../common/openApi.js';
import { formatExportCsv, listExportRows } from './dataExport.js';
import { listActiveProfileIds } from './exportQueries.js';
import { listProfileViews } from './profileViews.js';
import { profileViewPageQuerySchema, profileViewPageSchema } from './schemas.js';

const listProfileViewsRoute = createRoute({
  operationId: 'listProfileViews',
  summary: 'List who viewed or changed a profile, one row per person and day',
  method: 'get',
  path: '/profile-views',
  request: { query: profileViewPageQuerySchema },
  responses: {
    200: describeJsonResponse(
      profileViewPageSchema,
      'Views, newest first. A page spans at most `limit` days, so it can have fewer rows.',
    ),
    ...describeProfileErrors(),
  },
});

const exportAccountDataRoute = createRoute({
  operationId: 'exportAccountData',
  summary: "Export the caller's own data",
  method: 'get',
  path: '/account/export',
  responses: {
    200: {
      description:
        'The account, then the meals, steps, diary entries and messages that the caller wrote ' +
        'as a member of an active profile',
      content: { 'text/csv': { schema: z.string() } },
    },
    ...describeErrors(),
  },
});

export function createPrivacyRoutes({ db, clock, requireProfileAccess }) {
  const routes = new OpenAPIHono();

  routes.openapi(listProfileViewsRoute, async (context) => {
    const { user } = context.var;
    const { profileId, cursor, limit } = context.req.valid('query');
    const profile = await requireProfileAccess({ user, profileId, action: 'listProfileViews' });

    const page = await listProfileViews(db, { profile, cursor, limit, now: clock.now() });
    return context.json(page, 200);
  });

  routes.openapi(exportAccountDataRoute, async (context) => {
    const { user } = context.var;

    const rowsByProfile = [];
    for (const profileId of await listActiveProfileIds(db, user.id)) {
      const profile = await requireProfileAccess({ user, profileId, action: 'exportAccountData' });
      rowsByProfile.push(await listExportRows(db, { profile, userId: user.id }));
    }
    return context.body(await formatExportCsv(user, rowsByProfile.flat()), 200, {
      'Content-Type': 'text/csv; charset=utf-8',
      'Content-Disposition': 'attachment; filename="sideplate-export.csv"',
    });
  });

  return routes;
}

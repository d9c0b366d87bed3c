import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { describeErrors, describeJsonResponse } from '../common/openApi.js';
import { listFilterValues, listProviders } from './queries.js';
import { providerPageQuerySchema, providerPageSchema } from './schemas.js';

const listProvidersRoute = createRoute({
  operationId: 'listProviders',
  summary: 'Search the provider directory',
  method: 'get',
  path: '/providers',
  request: { query: providerPageQuerySchema },
  responses: {
    200: describeJsonResponse(providerPageSchema, 'Matching providers, ordered by name'),
    ...describeErrors(),
  },
});

export function createProviderRoutes({ db }) {
  const routes = new OpenAPIHono();

  routes.openapi(listProvidersRoute, async (context) => {
    const page = await listProviders(db, context.req.valid('query'));
    const filterValues = await listFilterValues(db);
    return context.json({ ...page, ...filterValues }, 200);
  });

  return routes;
}

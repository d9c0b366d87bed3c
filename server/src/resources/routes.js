import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { describeErrors, describeJsonResponse } from '../common/openApi.js';
import { listResources } from './queries.js';
import { resourcePageQuerySchema, resourcePageSchema } from './schemas.js';

const listResourcesRoute = createRoute({
  operationId: 'listResources',
  summary: 'List articles with their bodies, so that the app can cache them all',
  method: 'get',
  path: '/resources',
  request: { query: resourcePageQuerySchema },
  responses: {
    200: describeJsonResponse(resourcePageSchema, 'Articles, newest first, then by slug'),
    ...describeErrors(),
  },
});

export function createResourceRoutes({ db }) {
  const routes = new OpenAPIHono();

  routes.openapi(listResourcesRoute, async (context) => {
    const page = await listResources(db, context.req.valid('query'));
    return context.json(page, 200);
  });

  return routes;
}

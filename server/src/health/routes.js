import { createRoute, OpenAPIHono, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { ApiError } from '../common/apiError.js';
import { describeJsonResponse, describePublicErrors } from '../common/openApi.js';

const healthSchema = z.object({ status: z.literal('ok') }).openapi('Health');

const getHealthRoute = createRoute({
  operationId: 'getHealth',
  summary: 'Check that the server and PostgreSQL answer',
  method: 'get',
  path: '/health',
  security: [],
  responses: {
    200: describeJsonResponse(healthSchema, 'PostgreSQL answers'),
    ...describePublicErrors({ 503: 'database_unavailable' }),
  },
});

export function createHealthRoutes({ db }) {
  const routes = new OpenAPIHono();

  routes.openapi(getHealthRoute, async (context) => {
    try {
      await db.execute(sql`select 1`);
    } catch (cause) {
      throw new ApiError(503, 'database_unavailable', 'PostgreSQL does not answer', { cause });
    }
    return context.json({ status: 'ok' }, 200);
  });

  return routes;
}

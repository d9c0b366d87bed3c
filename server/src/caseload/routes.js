import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { requireRole } from '../access/requireRole.js';
import { describeErrors, describeJsonResponse } from '../common/openApi.js';
import { createCaseloadReader } from './caseloadReader.js';
import { caseloadPageSchema, caseloadPageQuerySchema } from './schemas.js';

const listCaseloadRoute = createRoute({
  operationId: 'listCaseload',
  summary: 'List the profiles whose care team includes the caller',
  method: 'get',
  path: '/caseload',
  request: { query: caseloadPageQuerySchema },
  responses: {
    200: describeJsonResponse(
      caseloadPageSchema,
      'Message and diary reasons first, then other review reasons, then none; each by name',
    ),
    ...describeErrors({ 403: 'forbidden' }),
  },
});

export function createCaseloadRoutes({ db, clock }) {
  const routes = new OpenAPIHono();
  const { readPage } = createCaseloadReader({ db, clock });

  routes.openapi(listCaseloadRoute, async (context) => {
    const { user } = context.var;
    requireRole(user, 'clinician');

    return context.json(await readPage(user, context.req.valid('query')), 200);
  });

  return routes;
}

import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from '../common/apiError.js';
import { idParamsSchema } from '../common/fields.js';
import { describeErrors, describeJsonResponse } from '../common/openApi.js';
import { creationPageQuerySchema } from '../common/pagination.js';
import { deleteSession, listSessions } from './queries.js';
import { sessionPageSchema } from './schemas.js';

const signOutRoute = createRoute({
  operationId: 'signOut',
  summary: 'End the current session',
  method: 'delete',
  path: '/auth/session',
  responses: { 204: { description: 'The session has ended' }, ...describeErrors() },
});

const listSessionsRoute = createRoute({
  operationId: 'listSessions',
  summary: "List the caller's signed-in devices",
  method: 'get',
  path: '/sessions',
  request: { query: creationPageQuerySchema },
  responses: {
    200: describeJsonResponse(sessionPageSchema, 'Unexpired sessions, newest first'),
    ...describeErrors(),
  },
});

const revokeSessionRoute = createRoute({
  operationId: 'revokeSession',
  summary: "Sign out one of the caller's devices",
  method: 'delete',
  path: '/sessions/{id}',
  request: { params: idParamsSchema },
  responses: {
    204: { description: 'The session has ended' },
    ...describeErrors({ 404: 'not_found' }),
  },
});

export function createSessionRoutes({ db, clock, realtime }) {
  const routes = new OpenAPIHono();

  routes.openapi(signOutRoute, async (context) => {
    const { user, session } = context.var;

    await deleteSession(db, { userId: user.id, sessionId: session.id });
    realtime.closeSessionSockets(session.id);
    return context.body(null, 204);
  });

  routes.openapi(listSessionsRoute, async (context) => {
    const { user, session } = context.var;

    const page = await listSessions(db, {
      ...context.req.valid('query'),
      userId: user.id,
      currentSessionId: session.id,
      now: clock.now(),
    });
    return context.json(page, 200);
  });

  routes.openapi(revokeSessionRoute, async (context) => {
    const { id: sessionId } = context.req.valid('param');

    const isDeleted = await deleteSession(db, { userId: context.var.user.id, sessionId });
    if (!isDeleted) {
      throw new ApiError(404, 'not_found', `the caller has no session ${sessionId}`);
    }
    realtime.closeSessionSockets(sessionId);
    return context.body(null, 204);
  });

  return routes;
}

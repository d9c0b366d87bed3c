import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from '../common/apiError.js';
import { describeErrors, describeJsonBody, describeJsonResponse } from '../common/openApi.js';
import { deletePushToken, replacePushToken } from './queries.js';
import { pushConfigSchema, pushTokenRequestSchema } from './schemas.js';

const getPushConfigRoute = createRoute({
  operationId: 'getPushConfig',
  summary: 'Tell whether the app should obtain and register a device token',
  method: 'get',
  path: '/push/config',
  responses: {
    200: describeJsonResponse(pushConfigSchema, 'Whether PUSH_GATEWAY_URL is set'),
    ...describeErrors(),
  },
});

const registerPushTokenRoute = createRoute({
  operationId: 'registerPushToken',
  summary: "Set the device token of the caller's session, until that session ends",
  method: 'put',
  path: '/push/token',
  request: { body: describeJsonBody(pushTokenRequestSchema) },
  responses: {
    204: { description: 'The token is registered' },
    ...describeErrors({ 409: 'push_not_configured' }),
  },
});

const deletePushTokenRoute = createRoute({
  operationId: 'deletePushToken',
  summary: "Remove the device token of the caller's session",
  method: 'delete',
  path: '/push/token',
  responses: { 204: { description: 'The session has no token' }, ...describeErrors() },
});

export function createPushRoutes({ db, clock, pushSender }) {
  const routes = new OpenAPIHono();

  routes.openapi(getPushConfigRoute, (context) =>
    context.json({ isGatewayConfigured: Boolean(pushSender) }, 200),
  );

  routes.openapi(registerPushTokenRoute, async (context) => {
    if (!pushSender) {
      throw new ApiError(409, 'push_not_configured', 'the server has no push gateway');
    }

    await replacePushToken(db, {
      ...context.req.valid('json'),
      sessionId: context.var.session.id,
      createdAt: clock.now(),
    });
    return context.body(null, 204);
  });

  routes.openapi(deletePushTokenRoute, async (context) => {
    await deletePushToken(db, context.var.session.id);
    return context.body(null, 204);
  });

  return routes;
}

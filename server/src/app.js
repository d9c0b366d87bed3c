import { OpenAPIHono } from '@hono/zod-openapi';
import { cors } from 'hono/cors';
import { createProfileAccessCheck } from './access/profileAccess.js';
import { createAccountRoutes } from './account/routes.js';
import { createAuthRoutes } from './auth/routes.js';
import { createCaseloadRoutes } from './caseload/routes.js';
import { createClinicRoutes } from './clinics/routes.js';
import { createValidationError } from './common/validation.js';
import { createCompletionRoutes } from './completions/routes.js';
import { createDiaryRoutes } from './diary/routes.js';
import { createFoodProgressRoutes } from './foodProgress/routes.js';
import { createFoodRoutes } from './foods/routes.js';
import { createHealthRoutes } from './health/routes.js';
import { createHistoryRoutes } from './history/routes.js';
import { createInviteRoutes } from './invites/routes.js';
import { createMealLogRoutes } from './mealLogs/routes.js';
import { createMessageRoutes } from './messages/routes.js';
import { limitBodySize } from './middleware/bodyLimit.js';
import { createErrorHandler } from './middleware/errorHandler.js';
import { requireKnownRoute } from './middleware/knownRoute.js';
import { createRequestLog } from './middleware/requestLog.js';
import { setResponseHeaders } from './middleware/responseHeaders.js';
import { createSessionMiddleware } from './middleware/session.js';
import { createPhotoRoutes } from './photos/routes.js';
import { createPlanRoutes } from './plans/routes.js';
import { createPlanTemplateRoutes } from './planTemplates/routes.js';
import { createPrivacyRoutes } from './privacy/routes.js';
import { createMembershipRoutes } from './profiles/membershipRoutes.js';
import { createProfileRoutes } from './profiles/routes.js';
import { createProviderRoutes } from './providers/routes.js';
import { createPushRoutes } from './push/routes.js';
import { createReportRoutes } from './reports/routes.js';
import { createResourceRoutes } from './resources/routes.js';
import { createSessionRoutes } from './sessions/routes.js';
import { createTodayRoutes } from './today/routes.js';
import { createWeekRoutes } from './week/routes.js';

function rejectInvalidRequest(result) {
  if (!result.success) {
    throw createValidationError(result.error);
  }
}

/**
 * Creates the HTTP application without touching the database.
 *
 * @param {object} options Passed on to every resource: `db`, `clock`, `logger`, `mailer`,
 *   `pushSender`, `realtime`, `publicUrl` and `trustedProxyCount`.
 * @param {string} [options.corsOrigin] Phones need no CORS, so only a browser preview sets it.
 */
export function createApp(options) {
  const { db, clock, logger, corsOrigin } = options;
  const dependencies = {
    ...options,
    requireProfileAccess: createProfileAccessCheck({ db, clock }),
  };

  const app = new OpenAPIHono({ defaultHook: rejectInvalidRequest });
  app.onError(createErrorHandler(logger));
  app.use(createRequestLog(logger), setResponseHeaders);
  if (corsOrigin) {
    app.use(cors({ origin: corsOrigin }));
  }
  app.use(requireKnownRoute);

  app.use('/auth/*', limitBodySize);
  app.route('/', createHealthRoutes(dependencies));
  app.route('/', createAuthRoutes(dependencies));

  // Every route mounted below requires a session, which is checked before its body is read.
  app.use(createSessionMiddleware({ db, clock }), limitBodySize);
  app.route('/', createAccountRoutes(dependencies));
  app.route('/', createSessionRoutes(dependencies));
  app.route('/', createProfileRoutes(dependencies));
  app.route('/', createMembershipRoutes(dependencies));
  app.route('/', createInviteRoutes(dependencies));
  app.route('/', createClinicRoutes(dependencies));
  app.route('/', createFoodRoutes(dependencies));
  app.route('/', createPlanRoutes(dependencies));
  app.route('/', createPlanTemplateRoutes(dependencies));
  app.route('/', createTodayRoutes(dependencies));
  app.route('/', createMealLogRoutes(dependencies));
  app.route('/', createCompletionRoutes(dependencies));
  app.route('/', createDiaryRoutes(dependencies));
  app.route('/', createWeekRoutes(dependencies));
  app.route('/', createHistoryRoutes(dependencies));
  app.route('/', createFoodProgressRoutes(dependencies));
  app.route('/', createReportRoutes(dependencies));
  app.route('/', createCaseloadRoutes(dependencies));
  app.route('/', createMessageRoutes(dependencies));
  app.route('/', createPhotoRoutes(dependencies));
  app.route('/', createPushRoutes(dependencies));
  app.route('/', createResourceRoutes(dependencies));
  app.route('/', createProviderRoutes(dependencies));
  app.route('/', createPrivacyRoutes(dependencies));

  return app;
}

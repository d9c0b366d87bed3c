import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { createRateLimit } from '../access/rateLimit.js';
import { getUser } from '../account/queries.js';
import { ApiError } from '../common/apiError.js';
import { describeJsonBody, describeJsonResponse, describePublicErrors } from '../common/openApi.js';
import { authenticateUser } from './credentials.js';
import { credentialsSchema, signInRequestSchema, signInResultSchema } from './schemas.js';
import { createSession } from './sessions.js';
import { issueSignInCode } from './signInCodes.js';
import { buildSignInMail } from './signInMail.js';
import { handleSignInPage, SIGN_IN_PAGE_PATH } from './signInPage.js';

const requestSignInRoute = createRoute({
  operationId: 'requestSignIn',
  summary: 'Email a sign-in link and code',
  method: 'post',
  path: '/auth/request',
  security: [],
  request: { body: describeJsonBody(signInRequestSchema) },
  responses: {
    202: { description: 'The mail was sent, whether or not the address has an account' },
    ...describePublicErrors({
      400: 'validation_failed',
      429: 'rate_limited',
      503: 'mail_unavailable',
    }),
  },
});

const verifySignInRoute = createRoute({
  operationId: 'verifySignIn',
  summary: 'Exchange a sign-in code or a password for a session token',
  method: 'post',
  path: '/auth/verify',
  security: [],
  request: { body: describeJsonBody(credentialsSchema) },
  responses: {
    200: describeJsonResponse(signInResultSchema, 'The new session'),
    ...describePublicErrors({
      400: 'validation_failed',
      401: 'invalid_credentials, account_disabled',
      429: 'rate_limited',
    }),
  },
});

export function createAuthRoutes({ db, clock, mailer, publicUrl, trustedProxyCount }) {
  const routes = new OpenAPIHono();
  const requestLimit = createRateLimit({ db, trustedProxyCount }, 'signInRequest');
  // Separate limits, so that incorrect passwords do not block the recovery by code.
  const codeLimit = createRateLimit({ db, trustedProxyCount }, 'signInCode');
  const passwordLimit = createRateLimit({ db, trustedProxyCount }, 'password');

  routes.get(SIGN_IN_PAGE_PATH, handleSignInPage);

  routes.openapi(requestSignInRoute, async (context) => {
    const { email } = context.req.valid('json');
    const { refundAccountAttempt } = await requestLimit.consumeAttempt(context, email);

    const code = await issueSignInCode(db, { email, now: clock.now() });
    try {
      await mailer.sendMail(buildSignInMail({ email, code, publicUrl }));
    } catch (cause) {
      // The IP address keeps its count, because a caller can choose a recipient that SMTP rejects.
      await refundAccountAttempt();
      throw new ApiError(503, 'mail_unavailable', 'the SMTP server did not accept the mail', {
        cause,
      });
    }
    return context.body(null, 202);
  });

  routes.openapi(verifySignInRoute, async (context) => {
    const { email, code, password, deviceName } = context.req.valid('json');
    const failureLimit = code ? codeLimit : passwordLimit;
    const now = clock.now();

    const user = await failureLimit.limitFailures(context, email, () =>
      authenticateUser(db, { email, code, password, now }),
    );

    const token = await createSession(db, { user, deviceName, now });
    return context.json({ token, user: await getUser(db, user.id) }, 200);
  });

  return routes;
}

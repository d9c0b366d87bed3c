import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { createRateLimit } from '../access/rateLimit.js';
import { requireRole } from '../access/requireRole.js';
import { hashSecret } from '../auth/secrets.js';
import { hasChanges } from '../common/changes.js';
import { describeErrors, describeJsonBody, describeJsonResponse } from '../common/openApi.js';
import { listCareTeamProfileIds, listMemberProfiles } from '../profiles/queries.js';
import { deleteUser, getUser, replacePassword, updateUser } from './queries.js';
import {
  RECENT_SIGN_IN_MINUTES,
  requireCurrentPassword,
  requireRecentSignIn,
  requireSignInCode,
} from './reauthentication.js';
import { accountSchema, accountUpdateSchema, passwordUpdateSchema } from './schemas.js';

const getAccountRoute = createRoute({
  operationId: 'getAccount',
  summary: 'Get the caller and the profiles of which it is a member',
  method: 'get',
  path: '/me',
  responses: {
    200: describeJsonResponse(
      accountSchema,
      'Profiles are in join order and include archived ones',
    ),
    ...describeErrors(),
  },
});

const updateAccountRoute = createRoute({
  operationId: 'updateAccount',
  summary: "Set the caller's name or, for a clinician, professional title",
  method: 'patch',
  path: '/me',
  request: { body: describeJsonBody(accountUpdateSchema) },
  responses: {
    200: describeJsonResponse(accountSchema, 'The updated account'),
    ...describeErrors({ 403: 'forbidden' }),
  },
});

const setPasswordRoute = createRoute({
  operationId: 'setPassword',
  summary: 'Set or change the password, and sign out other devices',
  description: `Requires currentPassword, code, or a sign-in in the last ${RECENT_SIGN_IN_MINUTES} minutes.`,
  method: 'put',
  path: '/account/password',
  request: { body: describeJsonBody(passwordUpdateSchema) },
  responses: {
    204: { description: 'The password is set' },
    ...describeErrors({
      403: 'incorrect_password, incorrect_code, reauthentication_required',
      429: 'rate_limited',
    }),
  },
});

const deleteAccountRoute = createRoute({
  operationId: 'deleteAccount',
  summary: "Delete the caller's account; its records stay with the clinic",
  method: 'delete',
  path: '/account',
  responses: {
    204: { description: 'The account is deleted' },
    ...describeErrors({ 409: 'last_clinician' }),
  },
});

export function createAccountRoutes({ db, clock, realtime, trustedProxyCount }) {
  const routes = new OpenAPIHono();
  const failureLimit = createRateLimit({ db, trustedProxyCount }, 'reauthentication');

  async function getAccount(caller) {
    const [user, profiles, careTeamProfileIds] = await Promise.all([
      getUser(db, caller.id),
      listMemberProfiles(db, caller),
      caller.role === 'clinician' ? listCareTeamProfileIds(db, caller.id) : [],
    ]);
    return { user, profiles, careTeamProfileIds };
  }

  routes.openapi(getAccountRoute, async (context) => {
    return context.json(await getAccount(context.var.user), 200);
  });

  routes.openapi(updateAccountRoute, async (context) => {
    const { user } = context.var;
    const changes = context.req.valid('json');
    if (changes.title) {
      requireRole(user, 'clinician');
    }

    if (hasChanges(changes)) {
      await updateUser(db, user.id, changes);
    }
    return context.json(await getAccount(user), 200);
  });

  routes.openapi(setPasswordRoute, async (context) => {
    const { user, session } = context.var;
    const { password, currentPassword, code } = context.req.valid('json');
    const { email } = user;
    const now = clock.now();

    if (currentPassword) {
      await failureLimit.limitFailures(context, email, () =>
        requireCurrentPassword(db, { email, password: currentPassword }),
      );
    } else if (code) {
      await failureLimit.limitFailures(context, email, () =>
        requireSignInCode(db, { email, code, now }),
      );
    } else {
      requireRecentSignIn(session, now);
    }

    const deletedSessionIds = await replacePassword(db, {
      userId: user.id,
      passwordHash: await hashSecret(password),
      currentSessionId: session.id,
    });
    for (const sessionId of deletedSessionIds) {
      realtime.closeSessionSockets(sessionId);
    }
    return context.body(null, 204);
  });

  routes.openapi(deleteAccountRoute, async (context) => {
    const { user } = context.var;

    const profileIds = await deleteUser(db, user);
    realtime.closeUserSockets(user.id);
    for (const profileId of profileIds) {
      await realtime.publishProfileChanged(profileId);
    }
    return context.body(null, 204);
  });

  return routes;
}

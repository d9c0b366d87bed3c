import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { createRateLimit } from '../access/rateLimit.js';
import { requireRole } from '../access/requireRole.js';
import { idParamsSchema } from '../common/fields.js';
import {
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  describeProfileErrors,
} from '../common/openApi.js';
import { getProfile } from '../profiles/queries.js';
import { profileSchema } from '../profiles/schemas.js';
import { getInviteProfileId, issueInvite, listInvites, revokeInvite } from './queries.js';
import { redeemInvite, requireOpenInvite } from './redemption.js';
import {
  inviteRequestSchema,
  invitePageQuerySchema,
  invitePageSchema,
  inviteSchema,
  redemptionRequestSchema,
} from './schemas.js';

const createInviteRoute = createRoute({
  operationId: 'createInvite',
  summary: 'Issue a single-use invite code for a profile',
  method: 'post',
  path: '/invites',
  request: { body: describeJsonBody(inviteRequestSchema) },
  responses: {
    201: describeJsonResponse(inviteSchema, 'The new invite'),
    ...describeProfileErrors(),
  },
});

const listInvitesRoute = createRoute({
  operationId: 'listInvites',
  summary: "List a profile's open and earlier invites",
  method: 'get',
  path: '/invites',
  request: { query: invitePageQuerySchema },
  responses: {
    200: describeJsonResponse(invitePageSchema, 'Invites, newest first'),
    ...describeProfileErrors(),
  },
});

const revokeInviteRoute = createRoute({
  operationId: 'revokeInvite',
  summary: 'Revoke an invite that is not redeemed',
  method: 'post',
  path: '/invites/{id}/revoke',
  request: { params: idParamsSchema },
  responses: {
    200: describeJsonResponse(inviteSchema, 'The revoked invite'),
    ...describeProfileErrors({ 404: 'invite_not_found', 409: 'invite_redeemed' }),
  },
});

const redeemInviteRoute = createRoute({
  operationId: 'redeemInvite',
  summary: 'Join a profile with an invite code',
  method: 'post',
  path: '/invites/redeem',
  request: { body: describeJsonBody(redemptionRequestSchema) },
  responses: {
    200: describeJsonResponse(profileSchema, 'The joined profile'),
    ...describeErrors({
      403: 'forbidden',
      404: 'invite_not_found',
      409: 'confirmation_required, subject_type_mismatch, profile_full, already_member',
      410: 'invite_unavailable',
      429: 'rate_limited',
    }),
  },
});

export function createInviteRoutes({
  db,
  clock,
  realtime,
  requireProfileAccess,
  trustedProxyCount,
}) {
  const routes = new OpenAPIHono();
  const codeLimit = createRateLimit({ db, trustedProxyCount }, 'inviteCode');

  routes.openapi(createInviteRoute, async (context) => {
    const { user } = context.var;
    const { profileId } = context.req.valid('json');
    await requireProfileAccess({
      user,
      profileId,
      action: 'createInvite',
      role: 'clinician',
      isWrite: true,
    });

    const invite = await issueInvite(db, { profileId, createdBy: user.id, now: clock.now() });
    await realtime.publishProfileChanged(profileId);
    return context.json(invite, 201);
  });

  routes.openapi(listInvitesRoute, async (context) => {
    const { user } = context.var;
    const { profileId, cursor, limit } = context.req.valid('query');
    await requireProfileAccess({ user, profileId, action: 'listInvites', role: 'clinician' });

    const page = await listInvites(db, { profileId, now: clock.now(), cursor, limit });
    return context.json(page, 200);
  });

  routes.openapi(revokeInviteRoute, async (context) => {
    const { user } = context.var;
    const { id: inviteId } = context.req.valid('param');
    const profileId = await getInviteProfileId(db, inviteId);
    await requireProfileAccess({
      user,
      profileId,
      action: 'revokeInvite',
      role: 'clinician',
      isWrite: true,
    });

    const invite = await revokeInvite(db, inviteId, clock.now());
    await realtime.publishProfileChanged(profileId);
    return context.json(invite, 200);
  });

  routes.openapi(redeemInviteRoute, async (context) => {
    const { user } = context.var;
    const request = context.req.valid('json');
    const now = clock.now();
    requireRole(user, 'family');

    const invite = await codeLimit.limitFailures(context, user.id, () =>
      requireOpenInvite(db, request.code, now),
    );

    const { profileId } = invite;
    await redeemInvite(db, { invite, userId: user.id, request, now });
    await realtime.publishProfileChanged(profileId);
    // Audits the redemption.
    await requireProfileAccess({ user, profileId, action: 'redeemInvite', isWrite: true });
    return context.json(await getProfile(db, profileId, user), 200);
  });

  return routes;
}

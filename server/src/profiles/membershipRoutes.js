import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { describeJsonResponse, describeProfileErrors } from '../common/openApi.js';
import { addClinician, removeClinician } from './careTeam.js';
import { removeMember } from './members.js';
import { getProfile } from './queries.js';
import { profileSchema, profileUserParamsSchema } from './schemas.js';

const CLINICIAN_WRITE = { role: 'clinician', isWrite: true };

const addClinicianRoute = createRoute({
  operationId: 'addClinician',
  summary: 'Add a clinician of the same clinic to the care team',
  method: 'put',
  path: '/profiles/{id}/clinicians/{userId}',
  request: { params: profileUserParamsSchema },
  responses: {
    200: describeJsonResponse(profileSchema, 'The updated profile'),
    ...describeProfileErrors({ 404: 'not_found' }),
  },
});

const removeClinicianRoute = createRoute({
  operationId: 'removeClinician',
  summary: 'Remove a colleague or the caller from the care team',
  method: 'delete',
  path: '/profiles/{id}/clinicians/{userId}',
  request: { params: profileUserParamsSchema },
  responses: {
    204: { description: 'The user is not on the care team' },
    ...describeProfileErrors({ 409: 'last_clinician' }),
  },
});

const removeMemberRoute = createRoute({
  operationId: 'removeMember',
  summary: "End a family member's access",
  method: 'delete',
  path: '/profiles/{id}/members/{userId}',
  request: { params: profileUserParamsSchema },
  responses: { 204: { description: 'The user is not a member' }, ...describeProfileErrors() },
});

export function createMembershipRoutes({ db, clock, realtime, requireProfileAccess }) {
  const routes = new OpenAPIHono();

  routes.openapi(addClinicianRoute, async (context) => {
    const { user } = context.var;
    const { id: profileId, userId } = context.req.valid('param');
    await requireProfileAccess({ user, profileId, action: 'addClinician', ...CLINICIAN_WRITE });

    await addClinician(db, { profileId, userId, now: clock.now() });
    await realtime.publishProfileChanged(profileId);
    return context.json(await getProfile(db, profileId, user), 200);
  });

  routes.openapi(removeClinicianRoute, async (context) => {
    const { user } = context.var;
    const { id: profileId, userId } = context.req.valid('param');
    await requireProfileAccess({ user, profileId, action: 'removeClinician', ...CLINICIAN_WRITE });

    if (await removeClinician(db, { profileId, userId })) {
      await realtime.publishProfileChanged(profileId, { formerUserIds: [userId] });
    }
    return context.body(null, 204);
  });

  routes.openapi(removeMemberRoute, async (context) => {
    const { user } = context.var;
    const { id: profileId, userId } = context.req.valid('param');
    await requireProfileAccess({ user, profileId, action: 'removeMember', ...CLINICIAN_WRITE });

    if (await removeMember(db, { profileId, userId })) {
      await realtime.publishProfileChanged(profileId, { formerUserIds: [userId] });
    }
    return context.body(null, 204);
  });

  return routes;
}

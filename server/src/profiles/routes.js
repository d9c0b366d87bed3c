import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { requireRole } from '../access/requireRole.js';
import { hasChanges } from '../common/changes.js';
import { idParamsSchema } from '../common/fields.js';
import {
  describeJsonBody,
  describeJsonResponse,
  describeProfileErrors,
} from '../common/openApi.js';
import { archiveProfile, createProfile, restoreProfile, updateProfile } from './lifecycle.js';
import { getProfileDetail } from './profileDetail.js';
import { getProfile } from './queries.js';
import {
  profileDetailSchema,
  profileRequestSchema,
  profileSchema,
  profileUpdateSchema,
} from './schemas.js';

const ARCHIVE_CHANGE = { role: 'clinician', isWrite: true, isArchiveChange: true };

const createProfileRoute = createRoute({
  operationId: 'createProfile',
  summary: 'Create a profile with the calling clinician as its care team',
  method: 'post',
  path: '/profiles',
  request: { body: describeJsonBody(profileRequestSchema) },
  responses: {
    200: describeJsonResponse(profileSchema, 'A repeat: the stored profile'),
    201: describeJsonResponse(profileSchema, 'The new profile'),
    ...describeProfileErrors(),
  },
});

const getProfileRoute = createRoute({
  operationId: 'getProfile',
  summary: 'Get a profile with its care team and members',
  method: 'get',
  path: '/profiles/{id}',
  request: { params: idParamsSchema },
  responses: {
    200: describeJsonResponse(profileDetailSchema, 'The profile'),
    ...describeProfileErrors(),
  },
});

const updateProfileRoute = createRoute({
  operationId: 'updateProfile',
  summary: 'Edit a profile; a member may set only timeZone',
  method: 'patch',
  path: '/profiles/{id}',
  request: { params: idParamsSchema, body: describeJsonBody(profileUpdateSchema) },
  responses: {
    200: describeJsonResponse(profileSchema, 'The updated profile'),
    ...describeProfileErrors({ 409: 'multiple_members' }),
  },
});

const archiveProfileRoute = createRoute({
  operationId: 'archiveProfile',
  summary: 'Close a profile to its family and make it read-only for its clinicians',
  method: 'post',
  path: '/profiles/{id}/archive',
  request: { params: idParamsSchema },
  responses: {
    200: describeJsonResponse(profileSchema, 'The archived profile'),
    ...describeProfileErrors(),
  },
});

const restoreProfileRoute = createRoute({
  operationId: 'restoreProfile',
  summary: 'Return an archived profile to active, or to invited when it has no member',
  method: 'post',
  path: '/profiles/{id}/restore',
  request: { params: idParamsSchema },
  responses: {
    200: describeJsonResponse(profileSchema, 'The restored profile'),
    ...describeProfileErrors(),
  },
});

export function createProfileRoutes({ db, clock, realtime, requireProfileAccess }) {
  const routes = new OpenAPIHono();

  routes.openapi(createProfileRoute, async (context) => {
    const { user } = context.var;
    const request = context.req.valid('json');
    const profileId = request.id;
    requireRole(user, 'clinician');

    const isCreated = await createProfile(db, { request, clinician: user, now: clock.now() });
    // Audits the creation, and refuses the id of another care team's profile.
    await requireProfileAccess({ user, profileId, action: 'createProfile', isWrite: isCreated });
    await realtime.publishProfileChanged(profileId);
    return context.json(await getProfile(db, profileId, user), isCreated ? 201 : 200);
  });

  routes.openapi(getProfileRoute, async (context) => {
    const { user } = context.var;
    const { id: profileId } = context.req.valid('param');
    await requireProfileAccess({ user, profileId, action: 'getProfile' });

    return context.json(await getProfileDetail(db, profileId, user), 200);
  });

  routes.openapi(updateProfileRoute, async (context) => {
    const { user } = context.var;
    const { id: profileId } = context.req.valid('param');
    const changes = context.req.valid('json');
    const { timeZone, ...clinicianChanges } = changes;
    const role = hasChanges(clinicianChanges) ? 'clinician' : undefined;
    await requireProfileAccess({ user, profileId, action: 'updateProfile', role, isWrite: true });

    if (hasChanges(changes)) {
      await updateProfile(db, profileId, changes);
      await realtime.publishProfileChanged(profileId);
    }
    return context.json(await getProfile(db, profileId, user), 200);
  });

  routes.openapi(archiveProfileRoute, async (context) => {
    const { user } = context.var;
    const { id: profileId } = context.req.valid('param');
    await requireProfileAccess({ user, profileId, action: 'archiveProfile', ...ARCHIVE_CHANGE });

    const formerUserIds = await archiveProfile(db, profileId);
    await realtime.publishProfileChanged(profileId, { formerUserIds });
    return context.json(await getProfile(db, profileId, user), 200);
  });

  routes.openapi(restoreProfileRoute, async (context) => {
    const { user } = context.var;
    const { id: profileId } = context.req.valid('param');
    await requireProfileAccess({ user, profileId, action: 'restoreProfile', ...ARCHIVE_CHANGE });

    await restoreProfile(db, profileId);
    await realtime.publishProfileChanged(profileId);
    return context.json(await getProfile(db, profileId, user), 200);
  });

  return routes;
}

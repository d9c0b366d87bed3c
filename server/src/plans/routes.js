import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from '../common/apiError.js';
import { idParamsSchema, profileQuerySchema } from '../common/fields.js';
import {
  describeJsonBody,
  describeJsonResponse,
  describeProfileErrors,
} from '../common/openApi.js';
import { discardDraft, getDraft, saveDraft } from './drafts.js';
import { publishDraft } from './publishing.js';
import { findPublishedPlan, listPlanVersions } from './queries.js';
import {
  discardDraftQuerySchema,
  planDraftSchema,
  planPageQuerySchema,
  planSchema,
  planVersionPageSchema,
  publishErrorSchema,
  publishPlanRequestSchema,
  saveDraftRequestSchema,
} from './schemas.js';

const getDraftRoute = createRoute({
  operationId: 'getPlanDraft',
  summary: 'Get the draft, else a copy of the active plan, else an empty draft',
  method: 'get',
  path: '/plans/draft',
  request: { query: profileQuerySchema },
  responses: {
    200: describeJsonResponse(planDraftSchema, 'The draft, with the current revision'),
    ...describeProfileErrors(),
  },
});

const saveDraftRoute = createRoute({
  operationId: 'savePlanDraft',
  summary: 'Replace the draft, which may be incomplete',
  description: 'After a lost response, resend the same body: it returns the saved draft, not 409.',
  method: 'put',
  path: '/plans/draft',
  request: { body: describeJsonBody(saveDraftRequestSchema) },
  responses: {
    200: describeJsonResponse(planSchema, 'The draft, with its new revision'),
    ...describeProfileErrors({ 409: 'revision_conflict', 422: 'unknown_food' }),
  },
});

const discardDraftRoute = createRoute({
  operationId: 'discardPlanDraft',
  summary: 'Discard the draft',
  method: 'delete',
  path: '/plans/draft',
  request: { query: discardDraftQuerySchema },
  responses: {
    204: { description: 'The profile has no saved draft' },
    ...describeProfileErrors({ 409: 'revision_conflict' }),
  },
});

const publishPlanRoute = createRoute({
  operationId: 'publishPlan',
  summary: 'Validate the draft and make it the active plan',
  description: 'A step whose kind or food differs from its published series gets a new seriesId.',
  method: 'post',
  path: '/plans/publish',
  request: { body: describeJsonBody(publishPlanRequestSchema) },
  responses: {
    200: describeJsonResponse(planSchema, 'The published plan, with its new revision'),
    ...describeProfileErrors({ 409: 'revision_conflict, no_draft' }),
    422: describeJsonResponse(publishErrorSchema, 'plan_invalid'),
  },
});

const listPlansRoute = createRoute({
  operationId: 'listPlans',
  summary: 'List the published versions, newest first',
  method: 'get',
  path: '/plans',
  request: { query: planPageQuerySchema },
  responses: {
    200: describeJsonResponse(planVersionPageSchema, 'A page of versions'),
    ...describeProfileErrors(),
  },
});

const getPlanRoute = createRoute({
  operationId: 'getPlan',
  summary: 'Get a published version',
  method: 'get',
  path: '/plans/{id}',
  request: { params: idParamsSchema },
  responses: {
    200: describeJsonResponse(planSchema, 'The version, with its foods and steps'),
    ...describeProfileErrors({ 404: 'not_found' }),
  },
});

export function createPlanRoutes({ db, clock, realtime, requireProfileAccess }) {
  const routes = new OpenAPIHono();

  function requireCareTeamAccess(options) {
    return requireProfileAccess({ ...options, role: 'clinician' });
  }

  routes.openapi(getDraftRoute, async (context) => {
    const { profileId } = context.req.valid('query');
    await requireCareTeamAccess({ user: context.var.user, profileId, action: 'getPlanDraft' });
    return context.json(await getDraft(db, profileId), 200);
  });

  routes.openapi(saveDraftRoute, async (context) => {
    const request = context.req.valid('json');
    const { profileId } = request;
    const { user } = context.var;
    await requireCareTeamAccess({ user, profileId, action: 'savePlanDraft', isWrite: true });
    const draft = await saveDraft(db, { user, request, now: clock.now() });
    await realtime.publishProfileChanged(profileId);
    return context.json(draft, 200);
  });

  routes.openapi(discardDraftRoute, async (context) => {
    const { profileId, revision } = context.req.valid('query');
    const { user } = context.var;
    await requireCareTeamAccess({ user, profileId, action: 'discardPlanDraft', isWrite: true });
    await discardDraft(db, { profileId, revision });
    await realtime.publishProfileChanged(profileId);
    return context.body(null, 204);
  });

  routes.openapi(publishPlanRoute, async (context) => {
    const request = context.req.valid('json');
    const { profileId } = request;
    const { user } = context.var;
    const { timeZone } = await requireCareTeamAccess({
      user,
      profileId,
      action: 'publishPlan',
      isWrite: true,
    });
    const plan = await publishDraft(db, { user, request, now: clock.now(), timeZone });
    await realtime.publishProfileChanged(profileId);
    return context.json(plan, 200);
  });

  routes.openapi(listPlansRoute, async (context) => {
    const query = context.req.valid('query');
    const { user } = context.var;
    await requireCareTeamAccess({ user, profileId: query.profileId, action: 'listPlans' });
    return context.json(await listPlanVersions(db, query), 200);
  });

  // Registered after /plans/draft, which this path also matches.
  routes.openapi(getPlanRoute, async (context) => {
    const { id } = context.req.valid('param');
    const { user } = context.var;
    const plan = await findPublishedPlan(db, id);
    if (!plan) {
      throw new ApiError(404, 'not_found', `published plan ${id} does not exist`);
    }
    await requireCareTeamAccess({ user, profileId: plan.profileId, action: 'getPlan' });
    return context.json(plan, 200);
  });

  return routes;
}

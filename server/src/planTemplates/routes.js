import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { requireRole } from '../access/requireRole.js';
import { ApiError } from '../common/apiError.js';
import { idParamsSchema } from '../common/fields.js';
import {
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  describeProfileErrors,
} from '../common/openApi.js';
import { creationPageQuerySchema } from '../common/pagination.js';
import { planSchema } from '../plans/schemas.js';
import { applyTemplate } from './applyTemplate.js';
import { deleteTemplate, findClinicTemplate, insertTemplate, listTemplates } from './queries.js';
import {
  applyTemplateRequestSchema,
  createTemplateRequestSchema,
  templatePageSchema,
  templateSchema,
} from './schemas.js';

const listTemplatesRoute = createRoute({
  operationId: 'listPlanTemplates',
  summary: "List the templates of the caller's clinic, newest first",
  method: 'get',
  path: '/plan-templates',
  request: { query: creationPageQuerySchema },
  responses: {
    200: describeJsonResponse(templatePageSchema, 'A page of templates'),
    ...describeErrors({ 403: 'forbidden' }),
  },
});

const createTemplateRoute = createRoute({
  operationId: 'createPlanTemplate',
  summary: 'Save a template that the whole clinic can read',
  method: 'post',
  path: '/plan-templates',
  request: { body: describeJsonBody(createTemplateRequestSchema) },
  responses: {
    200: describeJsonResponse(templateSchema, 'The stored template, for a repeated id'),
    201: describeJsonResponse(templateSchema, 'The created template'),
    ...describeErrors({ 403: 'forbidden' }),
  },
});

const deleteTemplateRoute = createRoute({
  operationId: 'deletePlanTemplate',
  summary: "Delete a template of the caller's clinic",
  method: 'delete',
  path: '/plan-templates/{id}',
  request: { params: idParamsSchema },
  responses: {
    204: { description: 'The template no longer exists' },
    ...describeErrors({ 403: 'forbidden' }),
  },
});

const applyTemplateRoute = createRoute({
  operationId: 'applyPlanTemplate',
  summary: "Replace a profile's draft with the template, finding or creating its foods by name",
  method: 'post',
  path: '/plan-templates/{id}/apply',
  request: { params: idParamsSchema, body: describeJsonBody(applyTemplateRequestSchema) },
  responses: {
    200: describeJsonResponse(planSchema, 'The saved draft, with its new revision'),
    ...describeProfileErrors({ 404: 'not_found', 409: 'revision_conflict' }),
  },
});

export function createPlanTemplateRoutes({ db, clock, realtime, requireProfileAccess }) {
  const routes = new OpenAPIHono();

  routes.openapi(listTemplatesRoute, async (context) => {
    const { user } = context.var;
    requireRole(user, 'clinician');
    return context.json(await listTemplates(db, user.clinicId, context.req.valid('query')), 200);
  });

  routes.openapi(createTemplateRoute, async (context) => {
    const request = context.req.valid('json');
    const { user } = context.var;
    requireRole(user, 'clinician');
    const isCreated = await insertTemplate(db, { user, request, now: clock.now() });
    const template = await findClinicTemplate(db, user.clinicId, request.id);
    return context.json(template, isCreated ? 201 : 200);
  });

  routes.openapi(deleteTemplateRoute, async (context) => {
    const { user } = context.var;
    requireRole(user, 'clinician');
    const template = await findClinicTemplate(db, user.clinicId, context.req.valid('param').id);
    if (template) {
      await deleteTemplate(db, template.id);
    }
    return context.body(null, 204);
  });

  routes.openapi(applyTemplateRoute, async (context) => {
    const { id } = context.req.valid('param');
    const { profileId, revision } = context.req.valid('json');
    const { user } = context.var;
    await requireProfileAccess({
      user,
      profileId,
      action: 'applyPlanTemplate',
      role: 'clinician',
      isWrite: true,
    });
    const template = await findClinicTemplate(db, user.clinicId, id);
    if (!template) {
      throw new ApiError(404, 'not_found', `plan template ${id} does not exist`);
    }
    const draft = await applyTemplate(db, {
      user,
      template,
      profileId,
      revision,
      now: clock.now(),
    });
    await realtime.publishProfileChanged(profileId);
    return context.json(draft, 200);
  });

  return routes;
}

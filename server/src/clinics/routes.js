import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { requireRole } from '../access/requireRole.js';
import { describeErrors, describeJsonBody, describeJsonResponse } from '../common/openApi.js';
import { listEnabledClinicians, updateClinic } from './queries.js';
import {
  clinicianPageQuerySchema,
  clinicianPageSchema,
  clinicSchema,
  clinicUpdateSchema,
} from './schemas.js';

const updateClinicRoute = createRoute({
  operationId: 'updateClinic',
  summary: "Set the reply hours of the caller's clinic",
  method: 'patch',
  path: '/clinic',
  request: { body: describeJsonBody(clinicUpdateSchema) },
  responses: {
    200: describeJsonResponse(clinicSchema, 'The updated clinic'),
    ...describeErrors({ 403: 'forbidden' }),
  },
});

const listCliniciansRoute = createRoute({
  operationId: 'listClinicians',
  summary: "List the enabled clinicians of the caller's clinic",
  method: 'get',
  path: '/clinic/clinicians',
  request: { query: clinicianPageQuerySchema },
  responses: {
    200: describeJsonResponse(clinicianPageSchema, 'Clinicians, ordered by name'),
    ...describeErrors({ 403: 'forbidden' }),
  },
});

export function createClinicRoutes({ db }) {
  const routes = new OpenAPIHono();

  routes.openapi(updateClinicRoute, async (context) => {
    const { user } = context.var;
    requireRole(user, 'clinician');

    const clinic = await updateClinic(db, user.clinicId, context.req.valid('json'));
    return context.json(clinic, 200);
  });

  routes.openapi(listCliniciansRoute, async (context) => {
    const { user } = context.var;
    const { cursor, limit } = context.req.valid('query');
    requireRole(user, 'clinician');

    const page = await listEnabledClinicians(db, { clinicId: user.clinicId, cursor, limit });
    return context.json(page, 200);
  });

  return routes;
}

import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { requireDateNotInFuture } from '../common/dates.js';
import { idParamsSchema } from '../common/fields.js';
import {
  describeJsonBody,
  describeJsonResponse,
  describeProfileErrors,
} from '../common/openApi.js';
import { requireDeleteAccess } from '../entries/authorship.js';
import { createCompletionQueries, findRowByClientId } from './queries.js';
import { completionRequestSchema, completionSchema } from './schemas.js';
import { saveCompletion, undoCompletion } from './writer.js';

const saveCompletionRoute = createRoute({
  operationId: 'saveCompletion',
  summary: "Create or edit the caller's completion of a step series on a date",
  description:
    'When the caller already has one under another id, the response keeps that id, and either ' +
    'id can edit or undo it. Completing a step again after an undo needs a new id.',
  method: 'post',
  path: '/completions',
  request: { body: describeJsonBody(completionRequestSchema) },
  responses: {
    200: describeJsonResponse(completionSchema, 'The stored completion, after an edit or a repeat'),
    201: describeJsonResponse(completionSchema, 'The created completion'),
    ...describeProfileErrors({ 409: 'completion_conflict', 422: 'date_in_future, unknown_step' }),
  },
});

const deleteCompletionRoute = createRoute({
  operationId: 'deleteCompletion',
  summary: "Undo the caller's completion",
  method: 'delete',
  path: '/completions/{id}',
  request: { params: idParamsSchema },
  responses: {
    204: { description: 'The id is undone, also for writes that arrive later' },
    ...describeProfileErrors(),
  },
});

export function createCompletionRoutes({ db, clock, realtime, requireProfileAccess }) {
  const routes = new OpenAPIHono();
  const queries = createCompletionQueries(db);

  routes.openapi(saveCompletionRoute, async (context) => {
    const request = context.req.valid('json');
    const { user } = context.var;
    await requireProfileAccess({
      user,
      profileId: request.profileId,
      action: 'saveCompletion',
      role: 'family',
      isWrite: true,
    });
    requireDateNotInFuture(request.date, clock);
    const { id, isCreated } = await saveCompletion(db, { user, request, now: clock.now() });
    await realtime.publishProfileChanged(request.profileId);
    return context.json(await queries.findCompletion(id), isCreated ? 201 : 200);
  });

  routes.openapi(deleteCompletionRoute, async (context) => {
    const { id } = context.req.valid('param');
    const { user } = context.var;
    const entry = await findRowByClientId(db, id);
    await requireDeleteAccess(requireProfileAccess, { user, entry, action: 'deleteCompletion' });
    await undoCompletion(db, { user, clientId: id, now: clock.now() });
    if (entry) {
      await realtime.publishProfileChanged(entry.profileId);
    }
    return context.body(null, 204);
  });

  return routes;
}

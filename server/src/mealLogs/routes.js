import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from '../common/apiError.js';
import { requireDateNotInFuture } from '../common/dates.js';
import { idParamsSchema } from '../common/fields.js';
import {
  describeJsonBody,
  describeJsonResponse,
  describeProfileErrors,
} from '../common/openApi.js';
import { requireDeleteAccess } from '../entries/authorship.js';
import { createMealLogQueries } from './queries.js';
import {
  mealLogPageQuerySchema,
  mealLogPageSchema,
  mealLogRequestSchema,
  mealLogSchema,
} from './schemas.js';
import { createMealLogWriter } from './writer.js';

const saveResponses = {
  200: describeJsonResponse(mealLogSchema, 'The stored meal, after an edit or a repeat'),
  201: describeJsonResponse(mealLogSchema, 'The created meal'),
  ...describeProfileErrors({ 422: 'date_in_future, unknown_food, unknown_photo' }),
};

const createMealLogRoute = createRoute({
  operationId: 'createMealLog',
  summary: 'Log a meal',
  description: 'A food given more than once is stored once, with its highest level.',
  method: 'post',
  path: '/meal-logs',
  request: { body: describeJsonBody(mealLogRequestSchema) },
  responses: saveResponses,
});

const updateMealLogRoute = createRoute({
  operationId: 'updateMealLog',
  summary: "Replace the caller's meal if recordedAt is newer, or create it if the id is new",
  method: 'put',
  path: '/meal-logs/{id}',
  request: { params: idParamsSchema, body: describeJsonBody(mealLogRequestSchema) },
  responses: saveResponses,
});

const deleteMealLogRoute = createRoute({
  operationId: 'deleteMealLog',
  summary: "Delete the caller's meal",
  method: 'delete',
  path: '/meal-logs/{id}',
  request: { params: idParamsSchema },
  responses: {
    204: { description: 'The id is deleted, also for writes that arrive later' },
    ...describeProfileErrors(),
  },
});

const listMealLogsRoute = createRoute({
  operationId: 'listMealLogs',
  summary: "List every member's meals, newest first",
  method: 'get',
  path: '/meal-logs',
  request: { query: mealLogPageQuerySchema },
  responses: {
    200: describeJsonResponse(mealLogPageSchema, 'A page of meals'),
    ...describeProfileErrors(),
  },
});

const getMealLogRoute = createRoute({
  operationId: 'getMealLog',
  summary: 'Get a meal',
  method: 'get',
  path: '/meal-logs/{id}',
  request: { params: idParamsSchema },
  responses: {
    200: describeJsonResponse(mealLogSchema, 'The meal'),
    ...describeProfileErrors({ 404: 'not_found' }),
  },
});

export function createMealLogRoutes({ db, clock, realtime, requireProfileAccess }) {
  const routes = new OpenAPIHono();
  const queries = createMealLogQueries(db);
  const writer = createMealLogWriter({ db, clock, queries });

  async function handleSave(context, action) {
    const request = context.req.valid('json');
    const { profileId } = request;
    const { user } = context.var;
    await requireProfileAccess({ user, profileId, action, role: 'family', isWrite: true });
    requireDateNotInFuture(request.date, clock);
    const { mealLog, isCreated } = await writer.saveMealLog(user, request);
    await realtime.publishProfileChanged(profileId);
    return context.json(mealLog, isCreated ? 201 : 200);
  }

  routes.openapi(createMealLogRoute, (context) => handleSave(context, 'createMealLog'));

  routes.openapi(updateMealLogRoute, (context) => {
    if (context.req.valid('json').id !== context.req.valid('param').id) {
      throw new ApiError(400, 'validation_failed', 'id: must equal the id in the path');
    }
    return handleSave(context, 'updateMealLog');
  });

  routes.openapi(deleteMealLogRoute, async (context) => {
    const { id } = context.req.valid('param');
    const { user } = context.var;
    const entry = await queries.findMetadata(id);
    await requireDeleteAccess(requireProfileAccess, { user, entry, action: 'deleteMealLog' });
    await writer.deleteMealLog(user, id);
    if (entry) {
      await realtime.publishProfileChanged(entry.profileId);
    }
    return context.body(null, 204);
  });

  routes.openapi(listMealLogsRoute, async (context) => {
    const query = context.req.valid('query');
    const { user } = context.var;
    await requireProfileAccess({ user, profileId: query.profileId, action: 'listMealLogs' });
    return context.json(await queries.listMealLogs(query), 200);
  });

  routes.openapi(getMealLogRoute, async (context) => {
    const { id } = context.req.valid('param');
    const { user } = context.var;
    const entry = await queries.findMetadata(id);
    if (!entry || entry.deletedAt) {
      throw new ApiError(404, 'not_found', `meal log ${id} does not exist`);
    }
    await requireProfileAccess({ user, profileId: entry.profileId, action: 'getMealLog' });
    return context.json(await queries.findMealLog(id), 200);
  });

  return routes;
}

import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from '../common/apiError.js';
import { idParamsSchema } from '../common/fields.js';
import {
  describeJsonBody,
  describeJsonResponse,
  describeProfileErrors,
} from '../common/openApi.js';
import { findFood, findOrCreateFoods, renameFood } from './queries.js';
import { createFoodRequestSchema, foodSchema, renameFoodRequestSchema } from './schemas.js';

const createFoodRoute = createRoute({
  operationId: 'createFood',
  summary: 'Find or create a food by name, ignoring case, accents and extra spaces',
  method: 'post',
  path: '/foods',
  request: { body: describeJsonBody(createFoodRequestSchema) },
  responses: {
    200: describeJsonResponse(foodSchema, 'The existing food of that name'),
    201: describeJsonResponse(foodSchema, 'The created food'),
    ...describeProfileErrors(),
  },
});

const renameFoodRoute = createRoute({
  operationId: 'renameFood',
  summary: 'Rename a food in every plan and entry',
  method: 'patch',
  path: '/foods/{id}',
  request: { params: idParamsSchema, body: describeJsonBody(renameFoodRequestSchema) },
  responses: {
    200: describeJsonResponse(foodSchema, 'The renamed food'),
    ...describeProfileErrors({ 404: 'not_found', 409: 'food_name_taken' }),
  },
});

export function createFoodRoutes({ db, realtime, requireProfileAccess }) {
  const routes = new OpenAPIHono();

  routes.openapi(createFoodRoute, async (context) => {
    const { profileId, name } = context.req.valid('json');
    await requireProfileAccess({
      user: context.var.user,
      profileId,
      action: 'createFood',
      role: 'clinician',
      isWrite: true,
    });
    const { foodsByName, createdCount } = await findOrCreateFoods(db, profileId, [name]);
    await realtime.publishProfileChanged(profileId);
    return context.json(foodsByName.get(name), createdCount > 0 ? 201 : 200);
  });

  routes.openapi(renameFoodRoute, async (context) => {
    const { id } = context.req.valid('param');
    const food = await findFood(db, id);
    if (!food) {
      throw new ApiError(404, 'not_found', `food ${id} does not exist`);
    }
    await requireProfileAccess({
      user: context.var.user,
      profileId: food.profileId,
      action: 'renameFood',
      role: 'clinician',
      isWrite: true,
    });
    const renamedFood = await renameFood(db, id, context.req.valid('json').name);
    await realtime.publishProfileChanged(food.profileId);
    return context.json(renamedFood, 200);
  });

  return routes;
}

import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from '../common/apiError.js';
import { idParamsSchema } from '../common/fields.js';
import {
  describeJsonBody,
  describeJsonResponse,
  describeProfileErrors,
} from '../common/openApi.js';
import { findFood, findOrCreateFoods, listFoods, renameFood } from './queries.js';
import {
  createFoodRequestSchema,
  foodListQuerySchema,
  foodPageSchema,
  foodSchema,
  renameFoodRequestSchema,
} from './schemas.js';

const listFoodsRoute = createRoute({
  operationId: 'listFoods',
  summary: "List a profile's foods alphabetically, including those that the family typed",
  method: 'get',
  path: '/foods',
  request: { query: foodListQuerySchema },
  responses: {
    200: describeJsonResponse(foodPageSchema, 'A page of foods'),
    ...describeProfileErrors(),
  },
});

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

  routes.openapi(listFoodsRoute, async (context) => {
    const query = context.req.valid('query');
    const { user } = context.var;
    // Not for members: the list includes the foods of an unpublished draft.
    await requireProfileAccess({
      user,
      profileId: query.profileId,
      action: 'listFoods',
      role: 'clinician',
    });
    return context.json(await listFoods(db, query), 200);
  });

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

import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from '../common/apiError.js';
import { addDaysToDate, getLocalDate } from '../common/dates.js';
import { idParamsSchema, profileQuerySchema } from '../common/fields.js';
import { describeJsonResponse, describeProfileErrors } from '../common/openApi.js';
import { buildPage } from '../common/pagination.js';
import { listFoodChain } from './foodChain.js';
import { listDailyLevels, listFoodProgress, listRecentOffers } from './queries.js';
import {
  foodDetailSchema,
  foodProgressPageSchema,
  foodProgressPageQuerySchema,
  RECENT_PERIOD_DAYS,
} from './schemas.js';

const listFoodProgressRoute = createRoute({
  operationId: 'listFoodProgress',
  summary: 'List the foods of the active plan and every offered food, with their levels',
  method: 'get',
  path: '/food-progress',
  request: { query: foodProgressPageQuerySchema },
  responses: {
    200: describeJsonResponse(
      foodProgressPageSchema,
      'Explore and chain foods, then safe foods, then foods outside the plan, each by name',
    ),
    ...describeProfileErrors(),
  },
});

const getFoodProgressRoute = createRoute({
  operationId: 'getFoodProgress',
  summary: 'Get one food with its levels over time, its chain and its recent offers',
  method: 'get',
  path: '/food-progress/{id}',
  request: { params: idParamsSchema, query: profileQuerySchema },
  responses: {
    200: describeJsonResponse(foodDetailSchema, 'The food'),
    ...describeProfileErrors({ 404: 'not_found' }),
  },
});

export function createFoodProgressRoutes({ db, clock, requireProfileAccess }) {
  const routes = new OpenAPIHono();

  function listFoods(profile) {
    const today = getLocalDate(clock.now(), profile.timeZone);
    const recentStartDate = addDaysToDate(today, 1 - RECENT_PERIOD_DAYS);
    return listFoodProgress(db, { profileId: profile.id, recentStartDate });
  }

  routes.openapi(listFoodProgressRoute, async (context) => {
    const { user } = context.var;
    const { profileId, cursor, limit } = context.req.valid('query');
    const profile = await requireProfileAccess({ user, profileId, action: 'listFoodProgress' });

    const foods = await listFoods(profile);
    const startIndex = foods.findIndex(({ foodId }) => foodId === cursor) + 1;
    const page = buildPage(foods.slice(startIndex), limit, (food) => food.foodId);
    return context.json(page, 200);
  });

  routes.openapi(getFoodProgressRoute, async (context) => {
    const { user } = context.var;
    const { id } = context.req.valid('param');
    const { profileId } = context.req.valid('query');
    const profile = await requireProfileAccess({ user, profileId, action: 'getFoodProgress' });

    const foods = await listFoods(profile);
    const food = foods.find(({ foodId }) => foodId === id);
    if (!food) {
      throw new ApiError(
        404,
        'not_found',
        `profile ${profileId} has no planned or offered food ${id}`,
      );
    }
    const [dailyLevels, recentOffers] = await Promise.all([
      listDailyLevels(db, id),
      listRecentOffers(db, id),
    ]);
    const chain = listFoodChain(foods, food);
    return context.json({ ...food, dailyLevels, chain, recentOffers }, 200);
  });

  return routes;
}

import { requireProfileAccess } from '../access';
import { findOrCreateFood } from '../foods';

function createFood({ db, user, body: { profileId, name } }) {
  requireProfileAccess(db, user, profileId);
  return { status: 200, body: findOrCreateFood(db, profileId, name) };
}

function renameFood({ db, user, params, body: { name } }) {
  const food = db.foods.find(({ id }) => id === params.id);
  requireProfileAccess(db, user, food.profileId);
  const planFoods = db.plans
    .flatMap((plan) => plan.foods)
    .filter(({ foodId }) => foodId === food.id);
  for (const row of [food, ...planFoods]) {
    row.name = name;
  }
  return { status: 200, body: food };
}

export const foodRoutes = {
  'POST /foods': createFood,
  'PATCH /foods/{id}': renameFood,
};

import { and, desc, eq, lt, ne, sql } from 'drizzle-orm';
import { buildPage } from '../common/pagination.js';
import { collectJsonArray, selectJsonObject } from '../db/json.js';
import { foods, planFoods, plans, planSteps, users } from '../db/schema/index.js';

const planFoodsSubquery = selectJsonObject({
  id: planFoods.id,
  foodId: planFoods.foodId,
  name: foods.name,
  category: planFoods.category,
  targetLevel: planFoods.targetLevel,
  chainFromFoodId: planFoods.chainFromFoodId,
})
  .from(planFoods)
  .innerJoin(foods, eq(foods.id, planFoods.foodId))
  .where(eq(planFoods.planId, plans.id))
  .orderBy(planFoods.order);

const planStepsSubquery = selectJsonObject({
  id: planSteps.id,
  seriesId: planSteps.seriesId,
  kind: planSteps.kind,
  title: planSteps.title,
  instructions: planSteps.instructions,
  foodId: planSteps.foodId,
  weekdays: planSteps.weekdays,
  order: planSteps.order,
})
  .from(planSteps)
  .where(eq(planSteps.planId, plans.id))
  .orderBy(planSteps.order);

export const planColumns = {
  id: plans.id,
  profileId: plans.profileId,
  version: plans.version,
  revision: plans.revision,
  status: plans.status,
  routineText: plans.routineText,
  effectiveDate: plans.effectiveDate,
  updatedAt: plans.updatedAt,
  foods: collectJsonArray(planFoodsSubquery),
  steps: collectJsonArray(planStepsSubquery),
};

export const isPublished = ne(plans.status, 'draft');
// With a bound status, a generic plan cannot use the partial index plans_active_unique.
export const isActivePlan = sql`${plans.status} = 'active'`;

async function findPlan(db, ...conditions) {
  const [plan] = await db
    .select(planColumns)
    .from(plans)
    .where(and(...conditions));
  return plan;
}

export function findSavedDraft(db, profileId) {
  return findPlan(db, eq(plans.profileId, profileId), eq(plans.status, 'draft'));
}

export function findActivePlan(db, profileId) {
  return findPlan(db, eq(plans.profileId, profileId), isActivePlan);
}

export function findPublishedPlan(db, id) {
  return findPlan(db, eq(plans.id, id), isPublished);
}

export function findPlanByRequestHash(db, profileId, requestHash) {
  return findPlan(db, eq(plans.profileId, profileId), eq(plans.requestHash, requestHash));
}

export async function listPlanVersions(db, { profileId, cursor, limit }) {
  const rows = await db
    .select({
      id: plans.id,
      version: plans.version,
      status: plans.status,
      effectiveDate: plans.effectiveDate,
      updatedAt: plans.updatedAt,
      authorName: users.name,
      foodCount: db.$count(planFoods, eq(planFoods.planId, plans.id)),
      stepCount: db.$count(planSteps, eq(planSteps.planId, plans.id)),
    })
    .from(plans)
    .leftJoin(users, eq(users.id, plans.updatedBy))
    .where(and(eq(plans.profileId, profileId), isPublished, cursor && lt(plans.version, cursor)))
    .orderBy(desc(plans.version))
    .limit(limit + 1);
  return buildPage(rows, limit, (plan) => plan.version);
}

/** Lists the steps that match `condition` in every published version of the profile's plan. */
export function listPublishedSteps(db, profileId, condition) {
  return db
    .select({
      id: planSteps.id,
      seriesId: planSteps.seriesId,
      kind: planSteps.kind,
      foodId: planSteps.foodId,
    })
    .from(planSteps)
    .innerJoin(plans, eq(plans.id, planSteps.planId))
    .where(and(eq(plans.profileId, profileId), isPublished, condition));
}

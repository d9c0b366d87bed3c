import { and, eq } from 'drizzle-orm';
import { planFoods, plans, planSteps } from '../db/schema/index.js';
import { listFoodsByIds, requireKnownFoods } from '../foods/queries.js';
import { lockProfile, lockWritableProfile } from '../profiles/locks.js';
import { findActivePlan, findSavedDraft, isPublished } from './queries.js';
import { incrementRevision, revisePlan } from './revisions.js';

const EMPTY_PLAN = { version: 0, routineText: '', foods: [], steps: [] };

/** Returns the saved draft, else an unsaved copy of the active plan, else an empty draft. */
export function getDraft(db, profileId) {
  return db.transaction(async (transaction) => {
    const { planRevision: revision } = await lockProfile(transaction, profileId);
    const activePlan = (await findActivePlan(transaction, profileId)) ?? null;
    const savedDraft = await findSavedDraft(transaction, profileId);
    if (savedDraft) {
      return { ...savedDraft, activePlan };
    }
    const source = activePlan ?? EMPTY_PLAN;
    return {
      ...source,
      id: null,
      profileId,
      version: source.version + 1,
      revision,
      status: 'draft',
      effectiveDate: null,
      updatedAt: null,
      activePlan,
    };
  });
}

async function replacePlanRows(transaction, table, planId, rows) {
  await transaction.delete(table).where(eq(table.planId, planId));
  if (rows.length > 0) {
    await transaction.insert(table).values(rows.map((row, order) => ({ ...row, planId, order })));
  }
}

/** Replaces the profile's draft with `content`. `revisionValues` comes from revisePlan. */
export async function writeDraft(transaction, { profileId, content, revisionValues }) {
  const publishedCount = await transaction.$count(
    plans,
    and(eq(plans.profileId, profileId), isPublished),
  );
  const values = { ...revisionValues, routineText: content.routineText ?? '' };
  const [{ id }] = await transaction
    .insert(plans)
    .values({ ...values, profileId, version: publishedCount + 1, status: 'draft' })
    .onConflictDoUpdate({ target: [plans.profileId, plans.version], set: values })
    .returning({ id: plans.id });

  const foodRows = content.foods.map((food) => ({
    ...food,
    chainFromFoodId: food.category === 'chain' ? food.chainFromFoodId : null,
  }));
  const stepRows = content.steps.map((step) => ({
    ...step,
    instructions: step.instructions ?? '',
  }));
  await replacePlanRows(transaction, planFoods, id, foodRows);
  await replacePlanRows(transaction, planSteps, id, stepRows);
  return findSavedDraft(transaction, profileId);
}

async function requireProfileFoods(transaction, { profileId, foods, steps }) {
  const foodIds = [
    ...foods.flatMap((food) => [food.foodId, food.chainFromFoodId]),
    ...steps.map((step) => step.foodId),
  ].filter(Boolean);
  requireKnownFoods(foodIds, await listFoodsByIds(transaction, profileId, foodIds));
}

export function saveDraft(db, { user, request, now }) {
  return revisePlan(db, { user, request, now }, async (transaction, revisionValues) => {
    await requireProfileFoods(transaction, request);
    return writeDraft(transaction, {
      profileId: request.profileId,
      content: request,
      revisionValues,
    });
  });
}

/** Deletes the saved draft. Without one it does nothing, so a retry succeeds. */
export function discardDraft(db, { profileId, revision }) {
  return db.transaction(async (transaction) => {
    const profile = await lockWritableProfile(transaction, profileId);
    const draft = await findSavedDraft(transaction, profileId);
    if (!draft) {
      return;
    }
    await incrementRevision(transaction, profile, revision);
    await transaction.delete(plans).where(eq(plans.id, draft.id));
  });
}

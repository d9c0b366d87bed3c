import { and, eq, inArray, sql } from 'drizzle-orm';
import { ApiError } from '../common/apiError.js';
import { getLocalDate } from '../common/dates.js';
import { plans, planSteps } from '../db/schema/index.js';
import { listPlanProblems } from './problems.js';
import { findActivePlan, findSavedDraft, isActivePlan, listPublishedSteps } from './queries.js';
import { revisePlan } from './revisions.js';

function hasChangedKindOrFood(step, publishedSteps) {
  return publishedSteps.some(
    ({ seriesId, kind, foodId }) =>
      seriesId === step.seriesId && (kind !== step.kind || foodId !== step.foodId),
  );
}

/**
 * Gives a new seriesId to each step whose kind or food differs from its published series. A draft
 * keeps the client's seriesId, so a change that is reverted before the publish keeps the series.
 */
async function restartChangedSeries(transaction, draft) {
  const seriesIds = draft.steps.map((step) => step.seriesId);
  const publishedSteps = await listPublishedSteps(
    transaction,
    draft.profileId,
    inArray(planSteps.seriesId, seriesIds),
  );
  const changedStepIds = draft.steps
    .filter((step) => hasChangedKindOrFood(step, publishedSteps))
    .map((step) => step.id);
  await transaction
    .update(planSteps)
    .set({ seriesId: sql`gen_random_uuid()` })
    .where(inArray(planSteps.id, changedStepIds));
}

function requireValidDraft(draft) {
  const problems = listPlanProblems(draft);
  if (problems.length > 0) {
    const message = 'the draft is invalid; error.problems lists each food or step to correct';
    throw new ApiError(422, 'plan_invalid', message, { details: { problems } });
  }
}

/** Makes the draft the active plan, and returns it. */
export function publishDraft(db, { user, request, now, timeZone }) {
  const { profileId } = request;
  return revisePlan(db, { user, request, now }, async (transaction, revisionValues) => {
    const draft = await findSavedDraft(transaction, profileId);
    if (!draft) {
      throw new ApiError(409, 'no_draft', `profile ${profileId} has no saved draft`);
    }
    requireValidDraft(draft);

    await restartChangedSeries(transaction, draft);
    await transaction
      .update(plans)
      .set({ status: 'superseded' })
      .where(and(eq(plans.profileId, profileId), isActivePlan));
    await transaction
      .update(plans)
      .set({ ...revisionValues, status: 'active', effectiveDate: getLocalDate(now, timeZone) })
      .where(eq(plans.id, draft.id));
    return findActivePlan(transaction, profileId);
  });
}

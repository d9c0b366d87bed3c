import { requireProfileAccess } from '../access';
import { ApiError } from '../errors';
import { deleteRecord, upsertRecord } from '../records';

function saveCompletion(request) {
  const { db, user, body } = request;
  requireProfileAccess(db, user, body.profileId);
  const step = db.plans
    .filter((plan) => plan.profileId === body.profileId)
    .flatMap((plan) => plan.steps)
    .find(({ id }) => id === body.stepId);
  if (!step) {
    throw new ApiError(422, 'unknown_step');
  }

  return upsertRecord(request, {
    table: db.completions,
    storedRecord: db.completions.find(
      (row) =>
        row.seriesId === step.seriesId && row.date === body.date && row.createdBy === user.id,
    ),
    fields: {
      levelReached: null,
      note: null,
      ...body,
      seriesId: step.seriesId,
      stepKind: step.kind,
      stepTitle: step.title,
      foodId: step.foodId,
      foodName: db.foods.find(({ id }) => id === step.foodId)?.name ?? null,
    },
  });
}

export const completionRoutes = {
  'POST /completions': saveCompletion,
  'DELETE /completions/{id}': (request) => deleteRecord(request, request.db.completions),
};

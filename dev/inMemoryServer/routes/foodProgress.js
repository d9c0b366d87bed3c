import { requireProfileAccess } from '../access';
import { ApiError } from '../errors';
import { getPage } from '../pagination';

// Each row of db.foodProgress is a fixture: `{ profileId, summary, details }`.

function listProfileRows({ db, user, query }) {
  requireProfileAccess(db, user, query.profileId);
  return db.foodProgress.filter(({ profileId }) => profileId === query.profileId);
}

function listFoodProgress(request) {
  const summaries = listProfileRows(request).map((row) => row.summary);
  return { status: 200, body: getPage(summaries, request.query) };
}

function getFoodProgress(request) {
  const row = listProfileRows(request).find(({ summary }) => summary.foodId === request.params.id);
  if (!row) {
    throw new ApiError(404, 'not_found');
  }
  return { status: 200, body: { ...row.summary, ...row.details } };
}

export const foodProgressRoutes = {
  'GET /food-progress': listFoodProgress,
  'GET /food-progress/{id}': getFoodProgress,
};

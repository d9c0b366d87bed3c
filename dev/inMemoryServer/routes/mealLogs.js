import { compareNewestFirst } from '../../../src/utils/outbox/mergeRecords';
import { requireProfileAccess } from '../access';
import { ApiError } from '../errors';
import { findOrCreateFood } from '../foods';
import { getPage } from '../pagination';
import { deleteRecord, upsertRecord } from '../records';

function toMealFood(db, profileId, { foodId, freeName, level }) {
  const food = foodId
    ? db.foods.find((row) => row.id === foodId && row.profileId === profileId)
    : findOrCreateFood(db, profileId, freeName);
  if (!food) {
    throw new ApiError(422, 'unknown_food');
  }
  return { foodId: food.id, name: food.name, level };
}

function saveMealLog(request) {
  const { db, user, body } = request;
  requireProfileAccess(db, user, body.profileId);

  return upsertRecord(request, {
    table: db.mealLogs,
    storedRecord: db.mealLogs.find(({ id }) => id === body.id),
    fields: {
      note: null,
      photoId: null,
      ...body,
      foods: body.foods.map((food) => toMealFood(db, body.profileId, food)),
      photoUrl: body.photoId ? `/photos/${body.photoId}` : null,
    },
  });
}

function listMealLogs({ db, user, query }) {
  requireProfileAccess(db, user, query.profileId);
  const mealLogs = db.mealLogs
    .filter(({ profileId }) => profileId === query.profileId)
    .sort(compareNewestFirst);
  return { status: 200, body: getPage(mealLogs, query) };
}

function getMealLog({ db, user, params }) {
  const mealLog = db.mealLogs.find(({ id }) => id === params.id);
  if (!mealLog) {
    throw new ApiError(404, 'not_found');
  }
  requireProfileAccess(db, user, mealLog.profileId);
  return { status: 200, body: mealLog };
}

export const mealLogRoutes = {
  'GET /meal-logs': listMealLogs,
  'GET /meal-logs/{id}': getMealLog,
  'POST /meal-logs': saveMealLog,
  'PUT /meal-logs/{id}': saveMealLog,
  'DELETE /meal-logs/{id}': (request) => deleteRecord(request, request.db.mealLogs),
};

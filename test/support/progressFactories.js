import { findOrCreateFood } from '../../dev/inMemoryServer/foods';
import { buildEmptyWeek } from '../../dev/inMemoryServer/routes/week';
import { getDeviceDate } from '../../src/utils/deviceTime';

// The in-memory server computes no summary, so these factories store the responses as fixtures.

export function createWeek(server, { profile, endDate = getDeviceDate(), ...fields }) {
  const week = { ...buildEmptyWeek(endDate), ...fields };
  server.db.weeks.push({ profileId: profile.id, week });
  return week;
}

/** Returns the food's item in GET /food-progress. */
export function createFoodProgress(server, options) {
  const { profile, name, dailyLevels = [], chain = [], recentOffers = [], ...fields } = options;
  const summary = {
    foodId: findOrCreateFood(server.db, profile.id, name).id,
    name,
    category: 'explore',
    targetLevel: 3,
    chainFromFoodId: null,
    offerCount: 0,
    bestLevel: null,
    bestRecentLevel: null,
    firstOfferDate: null,
    lastOfferDate: null,
    ...fields,
  };
  const details = { dailyLevels, chain, recentOffers };
  server.db.foodProgress.push({ profileId: profile.id, summary, details });
  return summary;
}

import { listEntryDates } from '../../../src/utils/calendarDates';
import { getDeviceDate } from '../../../src/utils/deviceTime';
import { requireProfileAccess } from '../access';

const NO_PRACTICE = { doneCount: 0, scheduledCount: 0, percent: null };

export function buildEmptyWeek(endDate) {
  const dates = listEntryDates(endDate).reverse();
  return {
    startDate: dates[0],
    endDate,
    practice: NO_PRACTICE,
    calmness: { average: null, previousAverage: null },
    diary: { kind: 'caregiverStress', average: null, entryCount: 0 },
    diaryAuthors: [],
    levelIncreases: [],
    foodsWithoutBaseline: [],
    foodLevels: [],
    dailySummaries: dates.map((date) => ({
      date,
      mealCount: 0,
      averageCalmness: null,
      practice: NO_PRACTICE,
      averageDiaryScore: null,
    })),
  };
}

/** Each row of db.weeks is a fixture: `{ profileId, week }`. Any other week is empty. */
function getWeek({ db, user, query: { profileId, endDate = getDeviceDate() } }) {
  requireProfileAccess(db, user, profileId);
  const fixture = db.weeks.findLast(
    (row) => row.profileId === profileId && row.week.endDate === endDate,
  );
  return { status: 200, body: fixture?.week ?? buildEmptyWeek(endDate) };
}

export const weekRoutes = {
  'GET /week': getWeek,
};

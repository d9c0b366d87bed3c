import { requireProfileAccess } from '../access';
import { getPage } from '../pagination';

/** `scheduledPractice` is a calculation of the real server, so it is always empty here. */
function listHistory({ db, user, query }) {
  requireProfileAccess(db, user, query.profileId);
  const isProfileRow = (row) => row.profileId === query.profileId;
  const mealLogs = db.mealLogs.filter(isProfileRow);
  const completions = db.completions.filter(isProfileRow);
  const ownEntries = db.diaryEntries.filter(
    (row) => isProfileRow(row) && row.createdBy === user.id,
  );

  const dates = new Set([...mealLogs, ...completions, ...ownEntries].map((row) => row.date));
  const days = [...dates]
    .sort()
    .reverse()
    .map((date) => ({
      date,
      mealLogs: mealLogs.filter((row) => row.date === date),
      completions: completions.filter((row) => row.date === date),
      scheduledPractice: [],
      diaryEntry: ownEntries.find((row) => row.date === date) ?? null,
    }));
  return { status: 200, body: getPage(days, query) };
}

export const historyRoutes = {
  'GET /history': listHistory,
};

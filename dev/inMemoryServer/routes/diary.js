import { requireProfileAccess } from '../access';
import { upsertRecord } from '../records';

function saveDiaryEntry(request) {
  const { db, user, params, body } = request;
  const profile = requireProfileAccess(db, user, body.profileId);
  const kind = profile.subjectType === 'self' ? 'selfMood' : 'caregiverStress';

  return upsertRecord(request, {
    table: db.diaryEntries,
    storedRecord: db.diaryEntries.find(
      (row) =>
        row.profileId === profile.id && row.date === params.date && row.createdBy === user.id,
    ),
    fields: { note: null, ...body, date: params.date, kind },
  });
}

export const diaryRoutes = {
  'PUT /diary/{date}': saveDiaryEntry,
};

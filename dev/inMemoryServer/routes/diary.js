import { getDiaryKind } from '../../../src/utils/entries/diary';
import { compareNewestFirst } from '../../../src/utils/outbox/mergeRecords';
import { requireProfileAccess } from '../access';
import { getPage } from '../pagination';
import { upsertRecord } from '../records';

function saveDiaryEntry(request) {
  const { db, user, params, body } = request;
  const profile = requireProfileAccess(db, user, body.profileId);
  const kind = getDiaryKind(profile.subjectType);

  return upsertRecord(request, {
    table: db.diaryEntries,
    storedRecord: db.diaryEntries.find(
      (row) =>
        row.profileId === profile.id && row.date === params.date && row.createdBy === user.id,
    ),
    fields: { note: null, ...body, date: params.date, kind },
  });
}

function listDiaryEntries({ db, user, query }) {
  requireProfileAccess(db, user, query.profileId);
  const entries = db.diaryEntries
    .filter(({ profileId }) => profileId === query.profileId)
    .filter(({ createdBy }) => user.role === 'clinician' || createdBy === user.id)
    .sort(compareNewestFirst);
  return { status: 200, body: getPage(entries, query) };
}

export const diaryRoutes = {
  'GET /diary': listDiaryEntries,
  'PUT /diary/{date}': saveDiaryEntry,
};

import { requireProfileAccess } from './access';
import { ApiError } from './errors';

/**
 * Inserts `fields` into `table`, or edits `storedRecord` when their `recordedAt` is newer.
 * A repeat, and a write to a deleted record, change nothing.
 */
export function upsertRecord({ db, user, publishEvent }, { table, storedRecord, fields }) {
  const record = { ...fields, createdBy: user.id, authorName: user.name };
  if (db.deletedRecordIds.has(record.id)) {
    return { status: 200, body: record };
  }
  if (storedRecord && Date.parse(record.recordedAt) <= Date.parse(storedRecord.recordedAt)) {
    return { status: 200, body: storedRecord };
  }

  if (storedRecord) {
    Object.assign(storedRecord, record, { id: storedRecord.id });
  } else {
    table.push(record);
  }
  publishEvent(record.profileId, 'profile:changed', { profileId: record.profileId });
  return { status: storedRecord ? 200 : 201, body: storedRecord ?? record };
}

export function deleteRecord({ db, user, params, publishEvent }, table) {
  const record = table.find(({ id }) => id === params.id);
  if (!record) {
    db.deletedRecordIds.add(params.id);
    return { status: 204 };
  }
  requireProfileAccess(db, user, record.profileId);
  if (record.createdBy !== user.id) {
    throw new ApiError(403, 'forbidden');
  }

  table.splice(table.indexOf(record), 1);
  db.deletedRecordIds.add(record.id);
  publishEvent(record.profileId, 'profile:changed', { profileId: record.profileId });
  return { status: 204 };
}

/** Mirrors the server's unique keys: two devices can give one completion or diary day two ids. */
function getRecordKey(recordType, record) {
  if (recordType === 'completion') {
    return `${record.seriesId}/${record.date}/${record.createdBy ?? record.id}`;
  }
  if (recordType === 'diaryEntry') {
    return `${record.date}/${record.createdBy ?? record.id}`;
  }
  return record.id;
}

function isNewerThan(record, otherRecord) {
  return Date.parse(record.recordedAt) > Date.parse(otherRecord.recordedAt);
}

/** The server's order for meals: by `date`, then by `recordedAt`. */
export function compareNewestFirst(first, second) {
  const dateDifferenceMs = Date.parse(second.date) - Date.parse(first.date);
  return dateDifferenceMs || Date.parse(second.recordedAt) - Date.parse(first.recordedAt);
}

/**
 * Applies the `localWrites` of `recordType` to one profile's `serverRecords`. An edit keeps the
 * row's index, a delete removes the row, and new rows follow in the order they were written.
 * An unsent row has `syncStatus`, `outboxItemId` and `errorCode`. A row whose delete was rejected
 * stays visible, because the server still has it.
 *
 * @param {object[]} serverRecords
 * @param {object[]} localWrites From `useLocalWrites`, oldest first.
 * @param {'mealLog' | 'completion' | 'diaryEntry' | 'message'} recordType
 */
export function mergeRecords(serverRecords, localWrites, recordType) {
  const recordsByKey = new Map(
    serverRecords.map((record) => [getRecordKey(recordType, record), record]),
  );

  const writes = localWrites.filter((write) => write.recordType === recordType);
  for (const { id, action, record, status, errorCode } of writes) {
    const key = getRecordKey(recordType, record);
    if (action === 'delete' && status !== 'rejected') {
      recordsByKey.delete(key);
    } else if (status !== 'acknowledged') {
      recordsByKey.set(key, { ...record, syncStatus: status, outboxItemId: id, errorCode });
    } else if (!recordsByKey.has(key) || isNewerThan(record, recordsByKey.get(key))) {
      recordsByKey.set(key, record);
    }
  }

  return [...recordsByKey.values()];
}

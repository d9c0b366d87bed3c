/** A write is an edit when it is newer than the undeleted `storedEntry`; any other is a repeat. */
export function isEdit(storedEntry, request) {
  return !storedEntry.deletedAt && new Date(request.recordedAt) > storedEntry.recordedAt;
}

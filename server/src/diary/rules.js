import { ApiError } from '../common/apiError.js';

const KIND_BY_SUBJECT_TYPE = { dependent: 'caregiverStress', self: 'selfMood' };

export function getDiaryKind(profile) {
  return KIND_BY_SUBJECT_TYPE[profile.subjectType] ?? null;
}

/** Returns the only author whose entries `user` may read, or null when they may read every author's. */
export function getReadableAuthorId(user) {
  return user.role === 'clinician' ? null : user.id;
}

/** Throws a 422 ApiError unless the device's calendar day at `recordedAt` is `date`. */
export function requireSameDayEdit(date, recordedAt) {
  const recordedDate = recordedAt.slice(0, date.length);
  if (recordedDate !== date) {
    throw new ApiError(
      422,
      'diary_edit_closed',
      `the entry of ${date} cannot be edited with a recordedAt on ${recordedDate}`,
    );
  }
}

/**
 * Keeps the entries of the newest entry's kind. A corrected subjectType leaves both kinds on one
 * profile, and their scales run in opposite directions. `entries` are ordered newest first.
 */
export function selectComparableEntries(entries, profile) {
  const kind = entries[0]?.kind ?? getDiaryKind(profile);
  return { kind, entries: entries.filter((entry) => entry.kind === kind) };
}

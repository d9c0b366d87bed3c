import { t } from 'i18next';

const TAG_KEYS_BY_KIND = {
  caregiverStress: ['tired', 'rushed', 'hopeful', 'worried', 'awayFromHome', 'hadHelp', 'illness'],
  selfMood: ['calm', 'hopeful', 'proud', 'tired', 'anxious', 'rushed', 'withOthers', 'illness'],
};

export function getDiaryKind(subjectType) {
  return subjectType === 'self' ? 'selfMood' : 'caregiverStress';
}

/** Tags are stored as their labels. A selected tag that `kind` does not offer stays an option. */
export function listTagOptions(kind, selectedTags) {
  const kindTags = TAG_KEYS_BY_KIND[kind].map((key) => t(`diary.tags.${key}`));
  return [...new Set([...kindTags, ...selectedTags])];
}

/** "Tired, hopeful" */
export function formatTags(tags) {
  return tags.map((tag, index) => (index === 0 ? tag : tag.toLowerCase())).join(', ');
}

/** Identifies a revision of `entry`, whichever UTC offset its `recordedAt` is written with. */
export function getEntryVersion(entry) {
  return entry ? Date.parse(entry.recordedAt) : null;
}

/**
 * Returns the `date` that the diary form saves to, the `entry` that it replaces (or null), and the
 * `warnings` that the user must accept first.
 *
 * @param {object} options
 * @param {{ date: string, entry: object | null, isLoaded: boolean }} options.openedDay The day on
 *   which the form opened. `isLoaded` is false until the server's entry for it is known.
 * @param {object} options.currentDay The same for the device's current day.
 * @param {number | null} options.editedVersion The version of the entry that filled the form.
 * @param {boolean} options.isOffline The form then shows a notice in place of `notLoaded`.
 */
export function resolveSaveTarget({ openedDay, currentDay, editedVersion, isOffline }) {
  // The server accepts a day's first entry at any time, but an edit only on that day.
  const isEditClosed = openedDay.entry !== null && openedDay.date !== currentDay.date;
  const { date, entry, isLoaded } = isEditClosed ? currentDay : openedDay;
  const warnings = [
    isEditClosed && 'dayEnded',
    entry && getEntryVersion(entry) !== editedVersion && 'unseenEntry',
    !entry && !isLoaded && !isOffline && 'notLoaded',
  ].filter(Boolean);
  return { date, entry, warnings };
}

/** True when `saveTarget` needs no acceptance beyond that of `acceptedTarget`, which may be null. */
export function canSaveToTarget(saveTarget, acceptedTarget) {
  if (saveTarget.warnings.length === 0) {
    return true;
  }
  return (
    acceptedTarget?.date === saveTarget.date &&
    getEntryVersion(acceptedTarget.entry) === getEntryVersion(saveTarget.entry)
  );
}

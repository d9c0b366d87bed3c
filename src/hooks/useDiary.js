import { useActiveProfile } from '../context/ActiveProfileContext';
import { useRecordActions } from './useRecordActions';

/** `saveDiaryEntry` works offline, resolves after the disk write and rejects when that fails. */
export function useDiaryActions() {
  const { profiles } = useActiveProfile();
  const { saveRecord } = useRecordActions('diaryEntry');

  /** `existingEntry` is the user's own entry of the same `date`. */
  function saveDiaryEntry({ profileId, date, score, tags, note }, existingEntry) {
    const profile = profiles.find(({ id }) => id === profileId);
    // `kind` only labels the pending entry; the server sets the stored one.
    const kind = profile?.subjectType === 'self' ? 'selfMood' : 'caregiverStress';
    const fields = { profileId, date, kind, score, tags, note: note?.trim() || null };
    return saveRecord(fields, existingEntry);
  }

  return { saveDiaryEntry };
}

import { listDiaryEntries } from '../../api/diary';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useApiClient } from '../../context/SessionContext';
import { getProfileQueryKey } from '../../services/cache/queryKeys';
import { getDiaryKind } from '../../utils/entries/diary';
import { useRecordActions } from '../outbox/useRecordActions';
import { selectDateGroups, usePagedQuery } from '../usePagedQuery';

/** The infinite query whose `data` lists `{ date, items }`: for the care team, every author's. */
export function useDiaryEntries(profileId) {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: getProfileQueryKey(profileId, 'diary'),
    fetchPage: (cursor) => listDiaryEntries(client, { profileId, cursor }),
    select: selectDateGroups,
  });
}

/** `saveDiaryEntry` works offline, resolves after the disk write and rejects when that fails. */
export function useDiaryActions() {
  const { profiles } = useActiveProfile();
  const { saveRecord } = useRecordActions('diaryEntry');

  /** `existingEntry` is the user's own entry of the same `date`. */
  function saveDiaryEntry({ profileId, date, score, tags, note }, existingEntry) {
    const profile = profiles.find(({ id }) => id === profileId);
    // `kind` only labels the pending entry; the server sets the stored one.
    const kind = getDiaryKind(profile?.subjectType);
    const fields = { profileId, date, kind, score, tags, note: note?.trim() || null };
    return saveRecord(fields, existingEntry);
  }

  return { saveDiaryEntry };
}

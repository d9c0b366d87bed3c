import { useRecordActions } from '../outbox/useRecordActions';

/** Both actions work offline, resolve after the disk write and reject when that fails. */
export function useCompletionActions() {
  const { saveRecord, deleteRecord } = useRecordActions('completion');

  /** `existingCompletion` is the user's own completion of the same series and `date`. */
  function saveCompletion(values, existingCompletion) {
    const { profileId, date, step, foodName, state, levelReached, note } = values;
    const fields = {
      profileId,
      date,
      state,
      levelReached: state === 'done' ? (levelReached ?? null) : null,
      note: note?.trim() || null,
      stepId: step.id,
      seriesId: step.seriesId,
      stepKind: step.kind,
      stepTitle: step.title,
      foodId: step.foodId,
      foodName: foodName ?? null,
    };
    return saveRecord(fields, existingCompletion);
  }

  return { saveCompletion, deleteCompletion: deleteRecord };
}

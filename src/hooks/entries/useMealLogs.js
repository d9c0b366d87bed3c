import { useRecordActions } from '../outbox/useRecordActions';

/** Both actions work offline, resolve after the disk write and reject when that fails. */
export function useMealLogActions() {
  const { saveRecord, deleteRecord } = useRecordActions('mealLog');

  /** `foods` is `[{ foodId, name, level }]`, with a null `foodId` for free text. */
  function saveMealLog(values, existingMealLog) {
    const { profileId, date, mealType, calmness, foods, note, photoId } = values;
    const fields = {
      profileId,
      date,
      mealType,
      calmness,
      foods,
      note: note?.trim() || null,
      photoId: photoId ?? null,
    };
    return saveRecord(fields, existingMealLog);
  }

  return { saveMealLog, deleteMealLog: deleteRecord };
}

import { useRecordActions } from './useRecordActions';

/** Both actions work offline, resolve after the disk write and reject when that fails. */
export function useMealLogActions() {
  const { saveRecord, deleteRecord } = useRecordActions('mealLog');

  /** `foods` is `[{ foodId, name, level }]`, with a null `foodId` for free text. */
  function saveMealLog({ profileId, date, mealType, calmness, foods, note }, existingMealLog) {
    const fields = {
      profileId,
      date,
      mealType,
      calmness,
      foods,
      note: note?.trim() || null,
      photoId: existingMealLog?.photoId ?? null,
      photoUrl: existingMealLog?.photoUrl ?? null,
    };
    return saveRecord(fields, existingMealLog);
  }

  return { saveMealLog, deleteMealLog: deleteRecord };
}

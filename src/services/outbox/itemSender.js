import { deleteCompletion, saveCompletion } from '../../api/completions.js';
import { saveDiaryEntry } from '../../api/diary.js';
import { createMealLog, deleteMealLog, updateMealLog } from '../../api/mealLogs.js';

function toMealFoodInput({ foodId, name, level }) {
  return foodId ? { foodId, level } : { freeName: name, level };
}

function sendMealLog({ client }, { action, record }) {
  const { id, profileId, date, mealType, calmness, note, photoId, recordedAt } = record;
  const foods = record.foods.map(toMealFoodInput);
  const mealLog = { id, profileId, date, mealType, calmness, foods, note, photoId, recordedAt };
  return action === 'create' ? createMealLog(client, mealLog) : updateMealLog(client, mealLog);
}

function sendCompletion({ client }, { record }) {
  const { id, profileId, stepId, date, state, levelReached, note, recordedAt } = record;
  const completion = { id, profileId, stepId, date, state, levelReached, note, recordedAt };
  return saveCompletion(client, completion);
}

function sendDiaryEntry({ client }, { record }) {
  const { id, profileId, date, score, tags, note, recordedAt } = record;
  return saveDiaryEntry(client, { id, profileId, date, score, tags, note, recordedAt });
}

const SAVE_REQUESTS = {
  mealLog: sendMealLog,
  completion: sendCompletion,
  diaryEntry: sendDiaryEntry,
};

const DELETE_REQUESTS = {
  mealLog: deleteMealLog,
  completion: deleteCompletion,
};

async function sendSave(dependencies, item) {
  const storedRecord = await SAVE_REQUESTS[item.recordType](dependencies, item);
  // A proxy's own 200 page is not an acknowledgement.
  if (!storedRecord?.id) {
    throw new Error(`response for ${item.recordType} ${item.record.id} has no id`);
  }
  return storedRecord;
}

async function sendDelete({ client }, { recordType, record }) {
  await DELETE_REQUESTS[recordType](client, record);
  return record;
}

/**
 * Makes the request for one outbox item. Resolves with the stored record, or for a delete with the
 * deleted one.
 *
 * @param {{ client: import('../../api/client').ApiClient }} dependencies
 * @param {import('./store').OutboxItem} item
 */
export function sendOutboxItem(dependencies, item) {
  return item.action === 'delete' ? sendDelete(dependencies, item) : sendSave(dependencies, item);
}

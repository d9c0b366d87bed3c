import { deleteCompletion, saveCompletion } from '../../api/completions.js';
import { saveDiaryEntry } from '../../api/diary.js';
import { createMealLog, deleteMealLog, updateMealLog } from '../../api/mealLogs.js';
import { createMessage } from '../../api/messages.js';
import { uploadPhoto } from '../../api/photos.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5_000;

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

/** Resolves with undefined when the socket is down, times out or answers with an error. */
async function emitMessage(socket, message) {
  if (!socket.connected) {
    return undefined;
  }
  const acknowledgement = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('message:send', message)
    .catch(() => undefined);
  return acknowledgement?.message;
}

/** The server ignores a repeat, so HTTP can follow any socket failure and classify the error. */
async function sendMessage({ client, socket }, { record }) {
  const { id, profileId, body, photoId, recordedAt } = record;
  const message = { id, profileId, body, photoId, recordedAt };
  return (await emitMessage(socket, message)) ?? createMessage(client, message);
}

const SAVE_REQUESTS = {
  mealLog: sendMealLog,
  completion: sendCompletion,
  diaryEntry: sendDiaryEntry,
  message: sendMessage,
};

const DELETE_REQUESTS = {
  mealLog: deleteMealLog,
  completion: deleteCompletion,
};

/** A photo without a local file was uploaded with an earlier version of its record. */
async function uploadLocalPhoto({ client, photoFiles }, { photoId, profileId }) {
  const file = photoId && (await photoFiles.findUploadPart(photoId));
  if (file) {
    await uploadPhoto(client, { photoId, profileId, file });
  }
}

async function sendSave(dependencies, item) {
  await uploadLocalPhoto(dependencies, item.record);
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
 * @param {object} dependencies
 * @param {import('../../api/client').ApiClient} dependencies.client
 * @param {import('socket.io-client').Socket} [dependencies.socket] Required for a message.
 * @param {object} [dependencies.photoFiles] From `openPhotoFiles`; required for a photo.
 * @param {import('./store').OutboxItem} item
 */
export function sendOutboxItem(dependencies, item) {
  return item.action === 'delete' ? sendDelete(dependencies, item) : sendSave(dependencies, item);
}

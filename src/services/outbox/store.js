import { createMutex } from '../../utils/mutex.js';
import { createObservableValue } from '../../utils/observableValue.js';
import { DecryptionError } from '../encryptedStorage.js';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'outbox/';

/**
 * @typedef {object} OutboxItem
 * @property {number} id The sequence number; items are sent in ascending order.
 * @property {'mealLog' | 'completion' | 'diaryEntry' | 'message'} recordType
 * @property {'create' | 'update' | 'delete'} action
 * @property {object} record The whole record, shaped like the server's row.
 * @property {'pending' | 'rejected'} status
 * @property {string | null} errorCode Why the item was rejected.
 * @property {boolean} [isPhotoRejected] The record's photo was rejected and removed from it.
 */

/** Resolves with null for a corrupt item or an unknown format version; rejects on an I/O error. */
async function readItem(storage, id) {
  try {
    const envelope = JSON.parse(await storage.getItem(KEY_PREFIX + id));
    return envelope?.version === FORMAT_VERSION ? envelope.item : null;
  } catch (error) {
    if (error instanceof DecryptionError || error instanceof SyntaxError) {
      return null;
    }
    throw error;
  }
}

/**
 * Loads one user's queue from `storage`, one key per item. Rejects when the storage fails, because
 * a failed read is not an empty queue. An unreadable item is skipped and stays on disk.
 * Every change is written to disk before it is visible in `getItems()`.
 */
export async function openOutboxStore(storage) {
  const storedIds = (await storage.listKeys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => Number(key.slice(KEY_PREFIX.length)))
    .sort((first, second) => first - second);
  const storedItems = await Promise.all(storedIds.map((id) => readItem(storage, id)));

  const items = createObservableValue(storedItems.filter(Boolean));
  const mutex = createMutex();
  let lastId = storedIds.at(-1) ?? 0;

  function writeItem(item) {
    return storage.setItem(KEY_PREFIX + item.id, JSON.stringify({ version: FORMAT_VERSION, item }));
  }

  return {
    /** @type {() => OutboxItem[]} */
    getItems: items.getValue,
    subscribe: items.subscribe,

    addItem(write) {
      return mutex.runExclusive(async () => {
        lastId += 1;
        const item = { ...write, id: lastId, status: 'pending', errorCode: null };
        await writeItem(item);
        items.setValue([...items.getValue(), item]);
        return item;
      });
    },

    /** Does nothing when item `id` has been removed. */
    updateItem(id, changes) {
      return mutex.runExclusive(async () => {
        const currentItem = items.getValue().find((item) => item.id === id);
        if (!currentItem) {
          return;
        }
        const updatedItem = { ...currentItem, ...changes };
        await writeItem(updatedItem);
        items.setValue(items.getValue().map((item) => (item.id === id ? updatedItem : item)));
      });
    },

    removeItem(id) {
      return mutex.runExclusive(async () => {
        await storage.removeItem(KEY_PREFIX + id);
        items.setValue(items.getValue().filter((item) => item.id !== id));
      });
    },
  };
}

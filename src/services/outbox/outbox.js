// This directory also runs in plain Node, so it and the modules that it imports use no React
// Native API and name file extensions in their imports.
import { createOutboxSender } from './sender.js';
import { openOutboxStore } from './store.js';

/**
 * Opens the queue of unsent writes in `storage`. The other options are `createOutboxSender`'s.
 * Items of an earlier launch wait for the first `flushQueue()`.
 */
export async function openOutbox({ storage, ...senderOptions }) {
  const store = await openOutboxStore(storage);
  const { flushQueue, stopSending } = createOutboxSender({ store, ...senderOptions });

  return {
    getItems: store.getItems,
    subscribe: store.subscribe,
    discardItem: store.removeItem,
    flushQueue,
    stopSending,

    /** Takes `{ recordType, action, record }`, and resolves with the item once it is on disk. */
    async enqueueItem(write) {
      const item = await store.addItem(write);
      flushQueue();
      return item;
    },

    async retryItem(id) {
      await store.updateItem(id, { status: 'pending', errorCode: null });
      flushQueue();
    },
  };
}

import { classifyFailure, getErrorCode } from '../../api/errors.js';
import { isPhotoError } from '../../api/photos.js';
import { getBackoffDelayMs } from './backoff.js';

const MAX_FAILURES_WHILE_HEALTHY = 10;

/**
 * Removes each rejected item whose record was edited or deleted afterwards. No text is lost: the
 * later item holds the whole record, and the server accepts an edit or delete of an unknown id.
 */
async function removeSupersededItems(store) {
  const items = store.getItems();
  for (const item of items.filter(({ status }) => status === 'rejected')) {
    if (items.some(({ id, record }) => id > item.id && record.id === item.record.id)) {
      await store.removeItem(item.id);
    }
  }
}

/** An item whose photo alone is rejected stays pending without it, unless nothing would remain. */
function getRejectionChanges({ recordType, record }, error) {
  const isPhotoOnly = recordType === 'message' && record.body === '';
  if (record.photoId && isPhotoError(error) && !isPhotoOnly) {
    return { record: { ...record, photoId: null }, isPhotoRejected: true };
  }
  return { status: 'rejected', errorCode: getErrorCode(error) };
}

/**
 * Sends the pending items of `store` one at a time, in order.
 *
 * @param {object} options
 * @param {object} options.store From `openOutboxStore`.
 * @param {(item: object) => Promise<object>} options.sendItem Resolves with the stored record.
 * @param {() => Promise<boolean>} options.checkHealth
 * @param {(item: object) => Promise<void>} [options.onAcknowledged] Receives the item with the
 *   stored record, and is awaited before the item is removed.
 * @param {(failureCount: number) => number} [options.getRetryDelayMs]
 */
export function createOutboxSender({
  store,
  sendItem,
  checkHealth,
  onAcknowledged,
  getRetryDelayMs = getBackoffDelayMs,
}) {
  const healthyFailureCountsByItemId = new Map();
  let consecutiveFailureCount = 0;
  let retryTimer;
  let isFlushing = false;
  let isFlushRequested = false;
  let isStopped = false;

  /** An item that keeps failing on a healthy server must not block the queue forever. */
  async function countHealthyFailures(item) {
    const previousCount = healthyFailureCountsByItemId.get(item.id) ?? 0;
    const failureCount = (await checkHealth()) ? previousCount + 1 : 0;
    healthyFailureCountsByItemId.set(item.id, failureCount);
    return failureCount;
  }

  async function isRetryable(item, error) {
    const failureKind = classifyFailure(error);
    if (failureKind === 'transient') {
      return (await countHealthyFailures(item)) < MAX_FAILURES_WHILE_HEALTHY;
    }
    return failureKind === 'unauthenticated';
  }

  async function acknowledgeItem(item, storedRecord) {
    await onAcknowledged?.({ ...item, record: storedRecord });
    await store.removeItem(item.id);
  }

  async function handleSendFailure(item, error) {
    if (await isRetryable(item, error)) {
      throw error;
    }
    await store.updateItem(item.id, getRejectionChanges(item, error));
  }

  /** Rejects on a retryable request failure or a storage failure; the item then stays pending. */
  async function sendPendingItems() {
    while (!isStopped) {
      isFlushRequested = false;
      await removeSupersededItems(store);
      const item = store.getItems().find(({ status }) => status === 'pending');
      if (!item) {
        return;
      }
      await sendItem(item).then(
        (storedRecord) => acknowledgeItem(item, storedRecord),
        (error) => handleSendFailure(item, error),
      );
      healthyFailureCountsByItemId.delete(item.id);
      consecutiveFailureCount = 0;
    }
  }

  function scheduleRetry() {
    consecutiveFailureCount += 1;
    if (!isStopped) {
      retryTimer = setTimeout(flushQueue, getRetryDelayMs(consecutiveFailureCount));
    }
  }

  /** Sends now, skipping any backoff; during a send, right after that attempt. Never rejects. */
  async function flushQueue() {
    isFlushRequested = true;
    if (isFlushing) {
      return;
    }
    isFlushing = true;
    while (isFlushRequested && !isStopped) {
      clearTimeout(retryTimer);
      await sendPendingItems().catch(scheduleRetry);
    }
    isFlushing = false;
  }

  function stopSending() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { flushQueue, stopSending };
}

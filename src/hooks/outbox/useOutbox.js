import { useMemo } from 'react';

import { useUserScope } from '../../context/SessionContext';
import { useOptionalStore } from '../useOptionalStore';

const EMPTY_LIST = [];

/** @returns {import('../../services/outbox/store').OutboxItem[]} The unsent items, oldest first. */
export function useOutboxItems() {
  return useOptionalStore(useUserScope()?.outbox, (outbox) => outbox.getItems()) ?? EMPTY_LIST;
}

/**
 * Returns `enqueueItem({ recordType, action, record })`, `retryItem(id)` and `discardItem(id)`.
 * Each resolves after the disk write and rejects when that fails.
 */
export function useOutbox() {
  const { enqueueItem, retryItem, discardItem } = useUserScope()?.outbox ?? {};
  return { enqueueItem, retryItem, discardItem };
}

/**
 * Returns the writes to `profileId` that a query last fetched at `dataUpdatedAt` may lack, for
 * `mergeRecords`: those acknowledged since then, followed by the unsent ones.
 */
export function useLocalWrites(profileId, dataUpdatedAt) {
  const items = useOutboxItems();
  const acknowledgedWrites =
    useOptionalStore(useUserScope()?.acknowledgedWrites, (store) => store.getWrites()) ??
    EMPTY_LIST;

  return useMemo(() => {
    const recentWrites = acknowledgedWrites.filter(
      (write) => write.acknowledgedAt >= dataUpdatedAt,
    );
    return [...recentWrites, ...items].filter(({ record }) => record.profileId === profileId);
  }, [acknowledgedWrites, items, profileId, dataUpdatedAt]);
}

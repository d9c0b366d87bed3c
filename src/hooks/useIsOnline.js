import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** A hint for notices. It can be wrong in both directions, so never block a request on it. */
export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

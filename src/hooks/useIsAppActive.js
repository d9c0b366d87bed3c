import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Returns true while the app is in the foreground and receives input. */
export function useIsAppActive() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

import { useSyncExternalStore } from 'react';

function subscribeToNothing() {
  return () => {};
}

/** Subscribes to a store of the user scope. Returns undefined while signed out, with no `store`. */
export function useOptionalStore(store, getSnapshot) {
  return useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () =>
    store ? getSnapshot(store) : undefined,
  );
}

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { serializeCache } from './serializeCache';

const STORAGE_KEY = 'cache/queries';
// Increment when a cached response changes shape; the stored cache is then discarded.
const FORMAT_VERSION = '1';

/** Restores `queryClient` from `storage`, then saves its changes at most once a second. */
export async function openPersistedCache({ queryClient, storage }) {
  const persisterOptions = { storage, key: STORAGE_KEY, serialize: serializeCache };
  const throttledPersister = createAsyncStoragePersister(persisterOptions);
  const immediatePersister = createAsyncStoragePersister({ ...persisterOptions, throttleTime: 0 });
  const options = {
    queryClient,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };

  const [stopPersisting, restoration] = persistQueryClient({
    ...options,
    persister: throttledPersister,
  });
  // An unreadable cache is discarded and refetched; unlike the outbox, it holds nothing unique.
  await restoration.catch(() => {});

  return {
    stopPersisting,
    flushCache: () => persistQueryClientSave({ ...options, persister: immediatePersister }),
  };
}

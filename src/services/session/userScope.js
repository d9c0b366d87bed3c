import { focusManager, onlineManager } from '@tanstack/react-query';

import { createApiClient } from '../../api/client';
import { checkHealth } from '../../api/health';
import { openAcknowledgedWrites } from '../cache/acknowledgedWrites';
import { invalidateProfileQueries } from '../cache/invalidation';
import { openPersistedCache } from '../cache/persistedCache';
import { subscribeToProfileEviction } from '../cache/profileEviction';
import { createEncryptedStorage } from '../encryptedStorage';
import { sendOutboxItem } from '../outbox/itemSender';
import { openOutbox } from '../outbox/outbox';
import { startRealtime } from '../realtime';
import { openPreferences } from './preferences';

/**
 * Opens everything that belongs to the signed-in user: API client, socket, encrypted storage,
 * outbox and read cache. Awaits only the disk, never a request.
 */
export async function openUserScope({
  services,
  queryClient,
  session: { token, user },
  encryptionKey,
  onUnauthenticated,
}) {
  const { apiUrl, httpAdapter: adapter } = services;
  const abortController = new AbortController();
  const { signal } = abortController;
  const client = createApiClient({ apiUrl, token, adapter, signal, onUnauthenticated });
  const socket = services.createSocket({ apiUrl, token });
  const storage = createEncryptedStorage({
    storage: services.storage,
    crypto: services.crypto,
    encryptionKey,
    keyPrefix: `users/${user.id}/`,
  });

  const preferences = await openPreferences(storage);
  const acknowledgedWrites = await openAcknowledgedWrites(storage);
  const outbox = await openOutbox({
    storage,
    sendItem: (item) => sendOutboxItem({ client }, item),
    checkHealth: () => checkHealth(client),
    onAcknowledged(item) {
      invalidateProfileQueries(queryClient, item.record.profileId);
      return acknowledgedWrites.addWrite(item);
    },
  });
  queryClient.clear();
  const cache = await openPersistedCache({ queryClient, storage });

  const cleanupFunctions = [
    outbox.stopSending,
    cache.stopPersisting,
    storage.close,
    subscribeToProfileEviction({ queryClient, acknowledgedWrites }),
    startRealtime({ socket, queryClient }),
    onlineManager.subscribe((isOnline) => isOnline && outbox.flushQueue()),
    // The system can suspend or kill a background app before a throttled save runs.
    focusManager.subscribe((isFocused) => (isFocused ? outbox.flushQueue() : cache.flushCache())),
  ];
  socket.on('connect', outbox.flushQueue);
  outbox.flushQueue();

  return {
    token,
    client,
    socket,
    preferences,
    outbox,
    acknowledgedWrites,

    /** After this call, the scope makes no request and writes nothing to disk. */
    close() {
      cleanupFunctions.forEach((cleanUp) => cleanUp());
      abortController.abort();
    },

    eraseAllData: () => storage.eraseKeys(() => true),
    eraseCachedData: () => storage.eraseKeys((key) => key.startsWith('cache/')),
  };
}

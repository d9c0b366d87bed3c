import { focusManager, onlineManager } from '@tanstack/react-query';

import { createApiClient } from '../../api/client';
import { checkHealth } from '../../api/health';
import {
  MESSAGE_DRAFTS_PREFERENCE,
  REJECTED_PHOTOS_PREFERENCE,
} from '../../constants/preferenceNames';
import { openAcknowledgedWrites } from '../cache/acknowledgedWrites';
import { invalidateProfileQueries, invalidateThreadQueries } from '../cache/invalidation';
import { subscribeToPageLimit } from '../cache/pageLimit';
import { openPersistedCache } from '../cache/persistedCache';
import { subscribeToProfileEviction } from '../cache/profileEviction';
import { createEncryptedStorage } from '../encryptedStorage';
import { sendOutboxItem } from '../outbox/itemSender';
import { openOutbox } from '../outbox/outbox';
import { openLocalPhotos } from '../photos/localPhotos';
import { startRealtime } from '../realtime';
import { openPreferences } from './preferences';

function saveRejectedPhotoNotice(preferences, item) {
  const itemsByRecordId = preferences.getPreference(REJECTED_PHOTOS_PREFERENCE);
  return preferences.setPreference(REJECTED_PHOTOS_PREFERENCE, {
    ...itemsByRecordId,
    [item.record.id]: item,
  });
}

function listDraftPhotoIds(preferences) {
  const drafts = Object.values(preferences.getPreference(MESSAGE_DRAFTS_PREFERENCE) ?? {});
  return drafts.map((draft) => draft.photoId);
}

/**
 * Opens everything that belongs to the signed-in user: API client, socket, encrypted storage,
 * outbox, unsent photos and read cache. Awaits only the disk, never a request.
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
  const photoFiles = services.openPhotoFiles(user.id);
  const outbox = await openOutbox({
    storage,
    sendItem: (item) => sendOutboxItem({ client, socket, photoFiles }, item),
    checkHealth: () => checkHealth(client),
    async onAcknowledged(item) {
      const invalidateQueries =
        item.recordType === 'message' ? invalidateThreadQueries : invalidateProfileQueries;
      invalidateQueries(queryClient, item.record.profileId);
      await acknowledgedWrites.addWrite(item);
      if (item.isPhotoRejected) {
        await saveRejectedPhotoNotice(preferences, item);
      }
    },
  });
  const localPhotos = openLocalPhotos({
    photoFiles,
    outbox,
    draftPhotoIds: listDraftPhotoIds(preferences),
    createUuid: services.crypto.createUuid,
  });
  queryClient.clear();
  const cache = await openPersistedCache({ queryClient, storage });

  const cleanupFunctions = [
    outbox.stopSending,
    cache.stopPersisting,
    storage.close,
    subscribeToPageLimit(queryClient),
    subscribeToProfileEviction({ queryClient, acknowledgedWrites, preferences }),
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
    localPhotos,
    acknowledgedWrites,

    /** After this call, the scope makes no request and writes nothing to disk. */
    close() {
      cleanupFunctions.forEach((cleanUp) => cleanUp());
      abortController.abort();
    },

    async eraseAllData() {
      await storage.eraseKeys(() => true);
      localPhotos.removeAllPhotos();
    },

    eraseCachedData: () => storage.eraseKeys((key) => key.startsWith('cache/')),
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import { checkHealth } from '../../src/api/health';
import { createEncryptedStorage } from '../../src/services/encryptedStorage';
import { sendOutboxItem } from '../../src/services/outbox/itemSender';
import { openOutbox } from '../../src/services/outbox/outbox';
import { nodeCrypto } from './nodeCrypto';
import { createFamilyFixture, createTestClient } from './testServer';

export const RETRY_DELAY_MS = 1_000;

/** Returns an encrypted `storage` and the `disk` under it, whose methods a test may replace. */
export async function createTestStorage() {
  const disk = { ...AsyncStorage };
  const encryptionKey = await nodeCrypto.generateKey();
  const options = { storage: disk, crypto: nodeCrypto, encryptionKey, keyPrefix: 'user/' };
  return { disk, storage: createEncryptedStorage(options) };
}

/** Opens a caregiver's outbox, without React, against a new test server. */
export async function openTestOutbox() {
  const { server, user, profile } = createFamilyFixture();
  const { disk, storage } = await createTestStorage();
  const client = createTestClient(server, user);
  const outbox = await openOutbox({
    storage,
    sendItem: (item) => sendOutboxItem({ client }, item),
    checkHealth: () => checkHealth(client),
    getRetryDelayMs: () => RETRY_DELAY_MS,
  });

  function enqueueMeal({ action = 'create', ...fields } = {}) {
    const record = {
      id: nodeCrypto.createUuid(),
      profileId: profile.id,
      date: '2026-03-04',
      mealType: 'lunch',
      calmness: 4,
      foods: [{ foodId: null, name: 'Pear', level: 2 }],
      recordedAt: '2026-03-04T12:00:00.000+01:00',
      ...fields,
    };
    return outbox.enqueueItem({ recordType: 'mealLog', action, record });
  }

  return { server, disk, outbox, enqueueMeal };
}

import { verifyCredentials } from '../../src/api/auth.js';
import { createApiClient } from '../../src/api/client.js';
import { classifyFailure, getErrorStatus } from '../../src/api/errors.js';
import { checkHealth } from '../../src/api/health.js';
import { createEncryptedStorage } from '../../src/services/encryptedStorage.js';
import { getBackoffDelayMs } from '../../src/services/outbox/backoff.js';
import { sendOutboxItem } from '../../src/services/outbox/itemSender.js';
import { openOutbox } from '../../src/services/outbox/outbox.js';
import { createSocket } from '../../src/services/socket.js';
import { createMutex } from '../../src/utils/mutex.js';
import { nodeCrypto } from '../../test/support/nodeCrypto.js';
import { waitUntil } from './polling.js';

const DELAY_DIVISOR = 100;

/** Has AsyncStorage's interface, and is the only state besides the token that survives a restart. */
function createMemoryStorage() {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()].sort(),
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

async function signIn(apiUrl, credentials) {
  function ignoreTransientFailure(error) {
    if (classifyFailure(error) !== 'transient') {
      throw error;
    }
  }

  const { token } = await waitUntil('a successful sign-in', () =>
    verifyCredentials(createApiClient({ apiUrl }), credentials).catch(ignoreTransientFailure),
  );
  return token;
}

/** Connects the app's outbox modules as openUserScope does, with shorter retry delays. */
async function openScope({ apiUrl, token, storageOptions, onUnauthenticated, onFailure }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const client = createApiClient({ apiUrl, token, signal, onUnauthenticated });
  const socket = createSocket({ apiUrl, token });
  socket.io.reconnectionDelay(socket.io.reconnectionDelay() / DELAY_DIVISOR);
  const storage = createEncryptedStorage(storageOptions);

  async function sendItem(item) {
    try {
      return await sendOutboxItem({ client, socket }, item);
    } catch (error) {
      onFailure(error);
      throw error;
    }
  }

  const outbox = await openOutbox({
    storage,
    sendItem,
    checkHealth: () => checkHealth(client),
    getRetryDelayMs: (failureCount) => getBackoffDelayMs(failureCount) / DELAY_DIVISOR,
  });
  socket.connect();
  outbox.flushQueue();

  function close() {
    outbox.stopSending();
    storage.close();
    abortController.abort();
    socket.disconnect();
  }

  return { outbox, close };
}

/** The app without its screens. After a 401 it signs in again, as its user would. */
export async function createApp(credentials) {
  const storageOptions = {
    storage: createMemoryStorage(),
    crypto: nodeCrypto,
    encryptionKey: await nodeCrypto.generateKey(),
    keyPrefix: 'user/',
  };
  // A save that a restart interrupted was never confirmed to the user, so the two do not overlap.
  const mutex = createMutex();
  const failureCounts = {};
  let session;
  let scope;

  function countFailure(error) {
    const outcome = getErrorStatus(error) ?? 'noResponse';
    failureCounts[outcome] = (failureCounts[outcome] ?? 0) + 1;
  }

  function reopenScope(getSession) {
    return mutex.runExclusive(async () => {
      scope?.close();
      session = await getSession();
      scope = await openScope({
        ...session,
        storageOptions,
        onUnauthenticated: () => startSession(session.apiUrl),
        onFailure: countFailure,
      });
    });
  }

  function startSession(apiUrl) {
    return reopenScope(async () => ({ apiUrl, token: await signIn(apiUrl, credentials) }));
  }

  return {
    failureCounts,
    startSession,
    restart: () => reopenScope(() => session),
    close: () => mutex.runExclusive(() => scope?.close()),
    enqueueItem: (write) => mutex.runExclusive(() => scope.outbox.enqueueItem(write)),
    countItems: (status) => scope.outbox.getItems().filter((item) => item.status === status).length,
  };
}

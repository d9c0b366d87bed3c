import { createMutex } from '../utils/mutex.js';

/** The stored value is corrupt or was encrypted with another key, so a retry cannot read it. */
export class DecryptionError extends Error {}

/**
 * A key-value store of encrypted strings under `keyPrefix` in `storage`, which has AsyncStorage's
 * interface. Writes reach the disk in call order.
 */
export function createEncryptedStorage({ storage, crypto, encryptionKey, keyPrefix }) {
  const mutex = createMutex();
  let isClosed = false;

  async function runWrite(key, writeValue) {
    if (isClosed) {
      throw new Error(`cannot write key "${key}": the storage is closed`);
    }
    await mutex.runExclusive(writeValue);
  }

  async function listKeys() {
    const storageKeys = await storage.getAllKeys();
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(keyPrefix))
      .map((storageKey) => storageKey.slice(keyPrefix.length));
  }

  return {
    listKeys,

    /** Resolves with null when `key` is absent. */
    async getItem(key) {
      const ciphertext = await storage.getItem(keyPrefix + key);
      if (ciphertext === null) {
        return null;
      }
      try {
        return await crypto.decryptText(ciphertext, encryptionKey);
      } catch (error) {
        throw new DecryptionError(`cannot decrypt the value of key "${key}"`, { cause: error });
      }
    },

    setItem(key, value) {
      return runWrite(key, async () => {
        await storage.setItem(keyPrefix + key, await crypto.encryptText(value, encryptionKey));
      });
    },

    removeItem(key) {
      return runWrite(key, () => storage.removeItem(keyPrefix + key));
    },

    /** Makes every later `setItem` and `removeItem` reject. */
    close() {
      isClosed = true;
    },

    /** Removes the matching keys after the writes in progress. Also works after `close()`. */
    eraseKeys(isMatchingKey) {
      return mutex.runExclusive(async () => {
        const keys = (await listKeys()).filter(isMatchingKey);
        await Promise.all(keys.map((key) => storage.removeItem(keyPrefix + key)));
      });
    },
  };
}

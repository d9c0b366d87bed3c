import { Buffer } from 'node:buffer';

import { nodeCrypto } from './nodeCrypto';

function createKey(bytes) {
  return { encoded: async (encoding) => bytes.toString(encoding) };
}

function createSealedData(bytes) {
  // Android's native function has the same restriction.
  if (typeof bytes === 'string') {
    throw new TypeError('combined must be a Uint8Array, received a string');
  }
  return { combined: async (encoding) => Buffer.from(bytes).toString(encoding) };
}

/** The factory for `jest.mock('expo-crypto')`, on Node's AES-GCM. */
export function createExpoCryptoMock() {
  return {
    randomUUID: nodeCrypto.createUuid,
    AESEncryptionKey: {
      generate: async () => createKey(Buffer.from(await nodeCrypto.generateKey(), 'base64')),
      import: async (encodedKey, encoding) => createKey(Buffer.from(encodedKey, encoding)),
    },
    AESSealedData: { fromCombined: createSealedData },

    async aesEncryptAsync(plaintext, key) {
      // The library reads a string `plaintext` as base64.
      const text = Buffer.from(plaintext, 'base64').toString();
      const ciphertext = await nodeCrypto.encryptText(text, await key.encoded('base64'));
      return createSealedData(Buffer.from(ciphertext, 'base64'));
    },

    async aesDecryptAsync(sealedData, key) {
      const ciphertext = await sealedData.combined('base64');
      const text = await nodeCrypto.decryptText(ciphertext, await key.encoded('base64'));
      return Uint8Array.from(Buffer.from(text));
    },
  };
}

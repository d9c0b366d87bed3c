import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

function decodeBase64(base64) {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

/** UUIDs and AES-256-GCM. Keys and ciphertexts are base64 strings. */
export const deviceCrypto = {
  createUuid: () => randomUUID(),

  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  async encryptText(plaintext, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
    return sealedData.combined('base64');
  },

  async decryptText(ciphertext, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    // On Android, fromCombined accepts only bytes, although its type also allows base64.
    const sealedData = AESSealedData.fromCombined(decodeBase64(ciphertext));
    return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
  },
};

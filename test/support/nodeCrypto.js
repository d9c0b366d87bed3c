import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The `crypto` service on Node's AES-GCM, because expo-crypto needs its native module. */
export const nodeCrypto = {
  createUuid: () => randomUUID(),
  generateKey: async () => randomBytes(KEY_BYTES).toString('base64'),

  async encryptText(plaintext, encodedKey) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(encodedKey, 'base64'), nonce);
    const parts = [nonce, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },

  async decryptText(ciphertext, encodedKey) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const nonce = bytes.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(encodedKey, 'base64'), nonce);
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const parts = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
    return Buffer.concat(parts).toString('utf8');
  },
};

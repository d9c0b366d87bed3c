const IV_LENGTH_BYTES = 12;

async function decryptText(ciphertext, encodedKey) {
  const bytes = Buffer.from(ciphertext, 'base64');
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(encodedKey, 'base64'),
    'AES-GCM',
    false,
    ['decrypt'],
  );
  const algorithm = { name: 'AES-GCM', iv: bytes.subarray(0, IV_LENGTH_BYTES) };
  const plaintext = await crypto.subtle.decrypt(algorithm, key, bytes.subarray(IV_LENGTH_BYTES));
  return new TextDecoder().decode(plaintext);
}

/** Returns the JSON of the read cache in the storage of `page`, or '' before its first write. */
export async function readPersistedCache(page) {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  const findValue = (pattern) => entries.find(([key]) => pattern.test(key))?.[1];
  const ciphertext = findValue(/cache\/queries$/);
  return ciphertext ? decryptText(ciphertext, findValue(/^secureStore\/encryptionKey/)) : '';
}

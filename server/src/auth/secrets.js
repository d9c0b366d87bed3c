import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode accented characters.
const UNICODE_FORM = 'NFKC';

/** Hashes a password or sign-in code with Argon2id, the library's default algorithm. */
export function hashSecret(secret) {
  return hash(secret.normalize(UNICODE_FORM));
}

/** Does the same work without a `secretHash`, so the response time reveals no account. */
export async function verifySecret(secretHash, secret) {
  if (!secretHash) {
    await hashSecret(secret);
    return false;
  }
  return verify(secretHash, secret.normalize(UNICODE_FORM));
}

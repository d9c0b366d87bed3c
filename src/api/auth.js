/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * Emails a one-time sign-in link and code.
 *
 * @param {ApiClient} client
 * @param {components['schemas']['SignInRequest']} params
 */
export async function requestSignInCode(client, { email }) {
  await client.post('/auth/request', { email });
}

/**
 * @param {ApiClient} client
 * @param {components['schemas']['Credentials']} credentials
 * @returns {Promise<components['schemas']['SignInResult']>}
 */
export async function verifyCredentials(client, credentials) {
  const response = await client.post('/auth/verify', credentials);
  return response.data;
}

/**
 * Revokes the session token of `client`.
 *
 * @param {ApiClient} client
 */
export async function deleteSession(client) {
  await client.delete('/auth/session');
}

/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @returns {Promise<components['schemas']['Account']>}
 */
export async function getMe(client) {
  const response = await client.get('/me');
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {components['schemas']['AccountUpdate']} changes An empty string clears its field.
 * @returns {Promise<components['schemas']['Account']>}
 */
export async function updateMe(client, changes) {
  const response = await client.patch('/me', changes);
  return response.data;
}

/**
 * Also revokes the user's other sessions.
 *
 * @param {ApiClient} client
 * @param {components['schemas']['PasswordUpdate']} passwordUpdate
 */
export async function setPassword(client, passwordUpdate) {
  await client.put('/account/password', passwordUpdate);
}

/** @param {ApiClient} client */
export async function deleteAccount(client) {
  await client.delete('/account');
}

/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @returns {Promise<components['schemas']['PushConfig']>}
 */
export async function getPushConfig(client) {
  const response = await client.get('/push/config');
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {components['schemas']['PushTokenRequest']} device
 */
export async function registerPushToken(client, device) {
  await client.put('/push/token', device);
}

/** @param {ApiClient} client */
export async function deletePushToken(client) {
  await client.delete('/push/token');
}

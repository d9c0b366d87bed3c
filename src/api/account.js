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

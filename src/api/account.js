/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @returns {Promise<{
 *   user: components['schemas']['User'],
 *   profiles: components['schemas']['Profile'][],
 * }>}
 */
export async function getMe(client) {
  const response = await client.get('/me');
  return response.data;
}

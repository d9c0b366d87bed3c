/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {{ profileId: string, date: string }} params
 * @returns {Promise<components['schemas']['Today']>}
 */
export async function getToday(client, { profileId, date }) {
  const response = await client.get('/today', { params: { profileId, date } });
  return response.data;
}

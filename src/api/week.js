/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {{ profileId: string, endDate?: string }} params `endDate` defaults to today in the
 *   profile's time zone.
 * @returns {Promise<components['schemas']['Week']>}
 */
export async function getWeek(client, { profileId, endDate }) {
  const response = await client.get('/week', { params: { profileId, endDate } });
  return response.data;
}

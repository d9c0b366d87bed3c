/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

const PAGE_SIZE_DAYS = 14;

/**
 * @param {ApiClient} client
 * @param {{ profileId: string, cursor?: string | null }} params
 * @returns {Promise<components['schemas']['HistoryPage']>}
 */
export async function listHistory(client, { profileId, cursor }) {
  const params = { profileId, cursor, limit: PAGE_SIZE_DAYS };
  const response = await client.get('/history', { params });
  return response.data;
}

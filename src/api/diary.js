/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * Creates or edits the caller's entry for `date`.
 *
 * @param {ApiClient} client
 * @param {{ date: string } & components['schemas']['DiaryEntryRequest']} params
 * @returns {Promise<components['schemas']['DiaryEntry']>}
 */
export async function saveDiaryEntry(client, { date, ...entry }) {
  const response = await client.put(`/diary/${date}`, entry);
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {{ profileId: string, cursor?: string | null }} params
 * @returns {Promise<components['schemas']['DiaryEntryPage']>}
 */
export async function listDiaryEntries(client, { profileId, cursor }) {
  const response = await client.get('/diary', { params: { profileId, cursor } });
  return response.data;
}

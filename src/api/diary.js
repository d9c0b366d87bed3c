/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * Creates or edits the caller's entry for `date`.
 *
 * @param {ApiClient} client
 * @param {{ date: string } & components['schemas']['DiaryEntryInput']} params
 * @returns {Promise<components['schemas']['DiaryEntry']>}
 */
export async function saveDiaryEntry(client, { date, ...entry }) {
  const response = await client.put(`/diary/${date}`, entry);
  return response.data;
}

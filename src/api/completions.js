/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * Creates the completion, or edits it when `recordedAt` is newer than the stored row's.
 *
 * @param {ApiClient} client
 * @param {components['schemas']['CompletionRequest']} completion
 * @returns {Promise<components['schemas']['Completion']>}
 */
export async function saveCompletion(client, completion) {
  const response = await client.post('/completions', completion);
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {{ id: string }} params
 */
export async function deleteCompletion(client, { id }) {
  await client.delete(`/completions/${id}`);
}

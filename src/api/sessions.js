/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {{ cursor?: string }} params
 * @returns {Promise<components['schemas']['SessionPage']>}
 */
export async function listSessions(client, params) {
  const response = await client.get('/sessions', { params });
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {{ sessionId: string }} params
 */
export async function revokeSession(client, { sessionId }) {
  await client.delete(`/sessions/${sessionId}`);
}

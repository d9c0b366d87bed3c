/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {{ status: string, search?: string, cursor?: string }} params
 * @returns {Promise<components['schemas']['CaseloadPage']>}
 */
export async function listCaseload(client, params) {
  const response = await client.get('/caseload', { params });
  return response.data;
}

/** @import { ApiClient } from './client' */
/** @import { operations } from './schema' */

/**
 * @param {ApiClient} client
 * @param {operations['listProviders']['parameters']['query']} params
 * @returns {Promise<operations['listProviders']['responses'][200]['content']['application/json']>}
 */
export async function listProviders(client, params) {
  const response = await client.get('/providers', { params });
  return response.data;
}

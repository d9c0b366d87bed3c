/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

const BYTE_ORDER_MARK = '\uFEFF';

/**
 * @param {ApiClient} client
 * @param {{ profileId: string, cursor?: string }} params
 * @returns {Promise<components['schemas']['ProfileViewPage']>}
 */
export async function listProfileViews(client, params) {
  const response = await client.get('/profile-views', { params });
  return response.data;
}

/**
 * @param {ApiClient} client
 * @returns {Promise<string>} CSV text that starts with a byte order mark. Decoding a response can
 *   remove the mark, and Excel reads a file as UTF-8 only with it.
 */
export async function exportAccountData(client) {
  const { data: text } = await client.get('/account/export', { responseType: 'text' });
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}

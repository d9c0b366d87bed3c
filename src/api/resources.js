/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * Requests every page, so that one load makes all articles readable offline.
 *
 * @param {ApiClient} client
 * @returns {Promise<components['schemas']['Resource'][]>}
 */
export async function listAllResources(client) {
  const resources = [];
  let cursor;
  do {
    const response = await client.get('/resources', { params: { cursor } });
    resources.push(...response.data.items);
    cursor = response.data.nextCursor;
  } while (cursor);
  return resources;
}

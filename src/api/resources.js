/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

import { listAllItems } from './pagination';

/**
 * Requests every page, so that one load makes all articles readable offline.
 *
 * @param {ApiClient} client
 * @returns {Promise<components['schemas']['Resource'][]>}
 */
export function listResources(client) {
  return listAllItems(client, '/resources');
}

/** @import { ApiClient } from './client' */

import { MAX_PAGE_SIZE } from '../constants/limits';

/**
 * Requests every page of the `{ items, nextCursor }` route at `path`.
 *
 * @param {ApiClient} client
 * @param {string} path
 * @param {object} [params]
 */
export async function listAllItems(client, path, params) {
  const items = [];
  let cursor;
  do {
    const response = await client.get(path, {
      params: { ...params, cursor, limit: MAX_PAGE_SIZE },
    });
    items.push(...response.data.items);
    cursor = response.data.nextCursor;
  } while (cursor);
  return items;
}

/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {components['schemas']['CreateFoodRequest']} request
 * @returns {Promise<components['schemas']['Food']>} The profile's existing food, if `name` matches.
 */
export async function createFood(client, request) {
  const response = await client.post('/foods', request);
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {{ id: string } & components['schemas']['RenameFoodRequest']} params
 * @returns {Promise<components['schemas']['Food']>}
 */
export async function renameFood(client, { id, name }) {
  const response = await client.patch(`/foods/${id}`, { name });
  return response.data;
}

/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

import { listAllItems } from './pagination';

/**
 * Requests every page, because screens group and search the foods on the phone.
 *
 * @param {ApiClient} client
 * @param {{ profileId: string }} params
 * @returns {Promise<components['schemas']['FoodProgress'][]>}
 */
export function listFoodProgress(client, { profileId }) {
  return listAllItems(client, '/food-progress', { profileId });
}

/**
 * @param {ApiClient} client
 * @param {{ profileId: string, foodId: string }} params
 * @returns {Promise<components['schemas']['FoodDetail']>}
 */
export async function getFoodProgress(client, { profileId, foodId }) {
  const response = await client.get(`/food-progress/${foodId}`, { params: { profileId } });
  return response.data;
}

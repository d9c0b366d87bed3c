/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

const PAGE_SIZE = 100;

/**
 * Requests every page, because screens group and search the foods on the phone.
 *
 * @param {ApiClient} client
 * @param {{ profileId: string }} params
 * @returns {Promise<components['schemas']['FoodProgress'][]>}
 */
export async function listFoodProgress(client, { profileId }) {
  const foods = [];
  let cursor;
  do {
    const params = { profileId, cursor, limit: PAGE_SIZE };
    const { data: page } = await client.get('/food-progress', { params });
    foods.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return foods;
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

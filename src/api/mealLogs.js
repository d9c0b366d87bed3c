/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {{ id: string }} params
 * @returns {Promise<components['schemas']['MealLog']>}
 */
export async function getMealLog(client, { id }) {
  const response = await client.get(`/meal-logs/${id}`);
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {components['schemas']['MealLogRequest']} mealLog
 * @returns {Promise<components['schemas']['MealLog']>}
 */
export async function createMealLog(client, mealLog) {
  const response = await client.post('/meal-logs', mealLog);
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {components['schemas']['MealLogRequest']} mealLog
 * @returns {Promise<components['schemas']['MealLog']>}
 */
export async function updateMealLog(client, mealLog) {
  const response = await client.put(`/meal-logs/${mealLog.id}`, mealLog);
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {{ id: string }} params
 */
export async function deleteMealLog(client, { id }) {
  await client.delete(`/meal-logs/${id}`);
}

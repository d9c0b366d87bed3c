/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {{ profileId: string, startDate?: string, endDate?: string }} params
 * @returns {Promise<components['schemas']['VisitReport']>}
 */
export async function getVisitReport(client, params) {
  const response = await client.get('/reports/visit', { params });
  return response.data;
}

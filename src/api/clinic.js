/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {components['schemas']['ClinicUpdate']} changes
 * @returns {Promise<components['schemas']['Clinic']>}
 */
export async function updateClinic(client, changes) {
  const response = await client.patch('/clinic', changes);
  return response.data;
}

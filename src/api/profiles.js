/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {{ profileId: string } & components['schemas']['ProfileUpdate']} params A family
 *   member may change only `timeZone`.
 * @returns {Promise<components['schemas']['Profile']>}
 */
export async function updateProfile(client, { profileId, ...changes }) {
  const response = await client.patch(`/profiles/${profileId}`, changes);
  return response.data;
}

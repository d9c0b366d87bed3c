/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {{ profileId: string }} params
 * @returns {Promise<components['schemas']['ProfileDetail']>}
 */
export async function getProfile(client, { profileId }) {
  const response = await client.get(`/profiles/${profileId}`);
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {components['schemas']['ProfileRequest']} profile
 * @returns {Promise<{ isCreated: boolean }>} False for a repeat, which changes nothing.
 */
export async function createProfile(client, profile) {
  const response = await client.post('/profiles', profile);
  return { isCreated: response.status === 201 };
}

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

/**
 * @param {ApiClient} client
 * @param {{ profileId: string }} params
 */
export async function archiveProfile(client, { profileId }) {
  await client.post(`/profiles/${profileId}/archive`);
}

/**
 * @param {ApiClient} client
 * @param {{ profileId: string }} params
 */
export async function restoreProfile(client, { profileId }) {
  await client.post(`/profiles/${profileId}/restore`);
}

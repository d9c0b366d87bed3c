/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/** @typedef {{ profileId: string, userId: string }} Membership */

/**
 * @param {ApiClient} client
 * @param {{ cursor?: string }} params
 * @returns {Promise<components['schemas']['ClinicianPage']>}
 */
export async function listClinicians(client, params) {
  const response = await client.get('/clinic/clinicians', { params });
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {Membership} membership
 */
export async function addClinician(client, { profileId, userId }) {
  await client.put(`/profiles/${profileId}/clinicians/${userId}`);
}

/**
 * @param {ApiClient} client
 * @param {Membership} membership
 */
export async function removeClinician(client, { profileId, userId }) {
  await client.delete(`/profiles/${profileId}/clinicians/${userId}`);
}

/**
 * @param {ApiClient} client
 * @param {Membership} membership
 */
export async function removeMember(client, { profileId, userId }) {
  await client.delete(`/profiles/${profileId}/members/${userId}`);
}

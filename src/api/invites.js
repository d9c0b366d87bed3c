/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {components['schemas']['RedemptionRequest']} redemption
 * @returns {Promise<components['schemas']['Profile']>}
 */
export async function redeemInvite(client, redemption) {
  const response = await client.post('/invites/redeem', redemption);
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {{ profileId: string, cursor?: string }} params
 * @returns {Promise<components['schemas']['InvitePage']>}
 */
export async function listInvites(client, params) {
  const response = await client.get('/invites', { params });
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {components['schemas']['InviteRequest']} request
 */
export async function createInvite(client, request) {
  await client.post('/invites', request);
}

/**
 * @param {ApiClient} client
 * @param {{ inviteId: string }} params
 */
export async function revokeInvite(client, { inviteId }) {
  await client.post(`/invites/${inviteId}/revoke`);
}

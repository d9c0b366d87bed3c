/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {components['schemas']['Redemption']} redemption
 * @returns {Promise<components['schemas']['Profile']>}
 */
export async function redeemInvite(client, redemption) {
  const response = await client.post('/invites/redeem', redemption);
  return response.data;
}

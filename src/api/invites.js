/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {object} redemption
 * @param {string} redemption.code
 * @param {'self' | 'dependent'} redemption.subjectType
 * @param {string} redemption.timeZone IANA time zone name.
 * @param {boolean} [redemption.isSubjectTypeConfirmed]
 * @returns {Promise<components['schemas']['Profile']>}
 */
export async function redeemInvite(client, redemption) {
  const response = await client.post('/invites/redeem', redemption);
  return response.data;
}

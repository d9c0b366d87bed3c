/** @import { ApiClient } from './client' */

const HEALTH_TIMEOUT_MS = 5_000;

/**
 * @param {ApiClient} client
 * @returns {Promise<boolean>} Whether the server and its database answer. Never rejects.
 */
export async function checkHealth(client) {
  try {
    await client.get('/health', { timeout: HEALTH_TIMEOUT_MS });
    return true;
  } catch {
    return false;
  }
}

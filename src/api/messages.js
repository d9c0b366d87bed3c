/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {components['schemas']['MessageRequest']} message
 * @returns {Promise<components['schemas']['Message']>}
 */
export async function createMessage(client, message) {
  const response = await client.post('/messages', message);
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {{ profileId: string, cursor?: string | null }} params
 * @returns {Promise<components['schemas']['MessagePage'] & { lastReadSequence: number }>}
 */
export async function listMessages(client, params) {
  const response = await client.get('/messages', { params });
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {components['schemas']['MessageReadRequest']} readPosition
 */
export async function markMessagesRead(client, readPosition) {
  await client.post('/messages/read', readPosition);
}

/**
 * @param {ApiClient} client
 * @param {{ cursor?: string | null }} params
 * @returns {Promise<components['schemas']['MessageThreadPage'] & { totalUnreadCount: number }>}
 */
export async function listMessageThreads(client, params) {
  const response = await client.get('/message-threads', { params });
  return response.data;
}

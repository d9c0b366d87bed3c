import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './responses.js';

export function buildMessage(profile, overrides) {
  return {
    id: randomUUID(),
    profileId: profile.id,
    body: 'He touched a carrot today.',
    recordedAt: '2027-01-13T03:30:00-08:00',
    ...overrides,
  };
}

export function sendMessage(client, profile, overrides) {
  return getSuccessBody(client.post('/messages', buildMessage(profile, overrides)));
}

export function markMessageRead(client, message) {
  return client.post('/messages/read', { profileId: message.profileId, lastMessageId: message.id });
}

export async function listMessages(client, profile) {
  const response = await client.get('/messages', { profileId: profile.id });
  return response.body.items;
}

import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';

export function buildMessage(profile, overrides) {
  return {
    id: randomUUID(),
    profileId: profile.id,
    body: 'He touched a carrot today.',
    recordedAt: '2027-01-13T03:30:00-08:00',
    ...overrides,
  };
}

export async function sendMessage(client, profile, overrides) {
  const response = await client.post('/messages', buildMessage(profile, overrides));
  expect(response.status).toBe(201);
  return response.body;
}

export function markMessageRead(client, message) {
  return client.post('/messages/read', { profileId: message.profileId, lastMessageId: message.id });
}

export async function listMessages(client, profile) {
  const response = await client.get('/messages', { profileId: profile.id });
  return response.body.items;
}

/** Returns a sharp instance of a solid image. */
export function buildImage({ width = 40, height = 20, background = 'orange' } = {}) {
  return sharp({ create: { width, height, background, channels: 4 } });
}

/** Resolves to the response. The file is always declared as a JPEG, whatever `bytes` holds. */
export async function uploadPhoto(client, profile, { id = randomUUID(), bytes } = {}) {
  const content = bytes ?? (await buildImage().jpeg().toBuffer());
  const form = new FormData();
  form.set('file', new File([content], 'photo.jpg', { type: 'image/jpeg' }));
  return client.put(`/photos/${id}?profileId=${profile.id}`, form);
}

export async function createPhoto(client, profile, overrides) {
  const response = await uploadPhoto(client, profile, overrides);
  expect(response.status).toBe(201);
  return response.body;
}

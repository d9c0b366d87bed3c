import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { getSuccessBody } from './responses.js';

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

export function createPhoto(client, profile, overrides) {
  return getSuccessBody(uploadPhoto(client, profile, overrides));
}

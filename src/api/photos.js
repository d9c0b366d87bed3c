/** @import { ApiClient } from './client' */
import { getErrorCode, getErrorStatus } from './errors.js';

const PATH_PREFIX = '/photos/';
const UPLOAD_TIMEOUT_MS = 90_000;

/**
 * @param {ApiClient} client
 * @param {{ photoId: string, profileId: string, file: object }} params `file` is a FormData part.
 */
export async function uploadPhoto(client, { photoId, profileId, file }) {
  const form = new FormData();
  form.append('file', file);
  await client.put(PATH_PREFIX + photoId, form, {
    params: { profileId },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

/** Whether `error` concerns only a record's photo. A 403 concerns the whole profile. */
export function isPhotoError(error) {
  const isUploadError = Boolean(error.config?.url.startsWith(PATH_PREFIX));
  return isUploadError ? getErrorStatus(error) !== 403 : getErrorCode(error) === 'unknown_photo';
}

/**
 * Returns the image source that downloads a stored photo.
 *
 * @param {{ apiUrl: string, token: string, photoId: string, size: 'full' | 'thumbnail' }} params
 */
export function getRemotePhotoSource({ apiUrl, token, photoId, size }) {
  return {
    uri: `${apiUrl}${PATH_PREFIX}${photoId}?size=${size}`,
    headers: { Authorization: `Bearer ${token}` },
  };
}

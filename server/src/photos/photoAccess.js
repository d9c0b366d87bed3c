import { ApiError } from '../common/apiError.js';
import { findPhoto, isAttachedToVisibleEntry } from './queries.js';

export async function isOwnPhoto(db, { photoId, profileId, userId }) {
  const photo = await findPhoto(db, photoId);
  return photo?.profileId === profileId && photo.createdBy === userId;
}

/**
 * Throws a 422 ApiError unless `userId` uploaded the photo to `profileId`. Attaching a photo makes
 * it visible to the members, so attaching someone else's would bypass requireVisiblePhoto.
 */
export async function requireOwnPhoto(db, { photoId, profileId, userId }) {
  if (!(await isOwnPhoto(db, { photoId, profileId, userId }))) {
    const message = `photoId ${photoId} is not an upload of the caller to profile ${profileId}`;
    throw new ApiError(422, 'unknown_photo', message);
  }
}

/**
 * Throws a 403 ApiError when `user` is a member who neither uploaded `photo` nor can read a meal
 * or message that has it. `profile` is requireProfileAccess's result.
 */
export async function requireVisiblePhoto(db, { user, profile, photo }) {
  const isVisible =
    user.role === 'clinician' ||
    photo.createdBy === user.id ||
    (await isAttachedToVisibleEntry(db, profile, photo.id));
  if (!isVisible) {
    throw new ApiError(403, 'forbidden', `photo ${photo.id} is not visible to the caller`);
  }
}

/** Returns a path relative to the API address, or null when `photoId` is null. */
export function getPhotoUrl(photoId) {
  return photoId && `/photos/${photoId}`;
}

/**
 * Keeps the file of a photo for as long as a form, a message draft or an outbox item uses it.
 * Opening removes the files that an earlier launch left without a reference.
 *
 * @param {object} options
 * @param {object} options.photoFiles From `openPhotoFiles`.
 * @param {object} options.outbox From `openOutbox`.
 * @param {(string | null)[]} options.draftPhotoIds The photos of the stored message drafts.
 * @param {() => string} options.createUuid
 */
export function openLocalPhotos({ photoFiles, outbox, draftPhotoIds, createUuid }) {
  let queuedPhotoIds = listQueuedPhotoIds();

  function listQueuedPhotoIds() {
    return outbox.getItems().flatMap(({ record }) => record.photoId ?? []);
  }

  /** Removes the file of `photoId`, which may be null, unless an outbox item needs it. */
  function releasePhoto(photoId) {
    if (!photoId || queuedPhotoIds.includes(photoId)) {
      return;
    }
    try {
      photoFiles.removePhoto(photoId);
    } catch {
      // The next launch removes the file; a failed delete must not interrupt the outbox.
    }
  }

  function releaseDequeuedPhotos() {
    const previousPhotoIds = queuedPhotoIds;
    queuedPhotoIds = listQueuedPhotoIds();
    previousPhotoIds.forEach(releasePhoto);
  }

  photoFiles
    .listPhotoIds()
    .filter((photoId) => !draftPhotoIds.includes(photoId))
    .forEach(releasePhoto);
  outbox.subscribe(releaseDequeuedPhotos);

  return {
    findUri: photoFiles.findUri,
    releasePhoto,
    removeAllPhotos: () => photoFiles.listPhotoIds().forEach(photoFiles.removePhoto),

    /** Stores the picker's `sourceUri`, and resolves with the new photo's id. */
    async importPhoto(sourceUri) {
      const photoId = createUuid();
      await photoFiles.addPhoto(photoId, sourceUri);
      return photoId;
    },
  };
}

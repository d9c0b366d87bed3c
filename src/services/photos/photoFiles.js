import { Directory, File, Paths } from 'expo-file-system';

import { convertToJpeg } from './imageConversion';

const FILE_EXTENSION = '.jpg';

/**
 * One user's unsent photos. A photo's id is its file name, and is all that a record stores: iOS
 * changes the directory's path on an upgrade.
 */
export function openPhotoFiles(userId) {
  const directory = new Directory(Paths.document, 'photos', userId);

  function getFile(photoId) {
    return new File(directory, photoId + FILE_EXTENSION);
  }

  function findFile(photoId) {
    const file = getFile(photoId);
    return file.exists ? file : undefined;
  }

  return {
    /** Stores a resized JPEG of the picker's `sourceUri`, and deletes that temporary copy. */
    async addPhoto(photoId, sourceUri) {
      try {
        const jpegFile = new File(await convertToJpeg(sourceUri));
        directory.create({ intermediates: true, idempotent: true });
        await jpegFile.move(getFile(photoId));
      } finally {
        new File(sourceUri).delete();
      }
    },

    findUri: (photoId) => findFile(photoId)?.uri,

    /** Resolves with the photo as a FormData part, or undefined when it has no file. */
    async findUploadPart(photoId) {
      const file = findFile(photoId);
      return file && { uri: file.uri, name: file.name, type: 'image/jpeg' };
    },

    listPhotoIds() {
      const files = directory.exists ? directory.list() : [];
      return files.map((file) => file.name.replace(FILE_EXTENSION, ''));
    },

    removePhoto: (photoId) => findFile(photoId)?.delete(),
  };
}

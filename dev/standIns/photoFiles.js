import { convertToJpeg } from '../../src/services/photos/imageConversion';

async function fetchBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A browser has no file system, so the preview keeps photos as data URLs in localStorage. */
export function openBrowserPhotoFiles(userId) {
  const keyPrefix = `photos/${userId}/`;
  const findUri = (photoId) => localStorage.getItem(keyPrefix + photoId) ?? undefined;

  return {
    async addPhoto(photoId, sourceUri) {
      const jpegBlob = await fetchBlob(await convertToJpeg(sourceUri));
      localStorage.setItem(keyPrefix + photoId, await readDataUrl(jpegBlob));
    },
    findUri,
    findUploadPart: async (photoId) => findUri(photoId) && fetchBlob(findUri(photoId)),
    listPhotoIds: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length)),
    removePhoto: (photoId) => localStorage.removeItem(keyPrefix + photoId),
  };
}

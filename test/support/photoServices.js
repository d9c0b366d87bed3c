/** The photo services of one test device. Its picker returns a photo unless a test changes that. */
export function createTestPhotoServices() {
  const filesByUserId = new Map();

  function openPhotoFiles(userId) {
    const urisByPhotoId = filesByUserId.get(userId) ?? new Map();
    filesByUserId.set(userId, urisByPhotoId);
    return {
      addPhoto: async (photoId, sourceUri) => urisByPhotoId.set(photoId, sourceUri),
      findUri: (photoId) => urisByPhotoId.get(photoId),
      findUploadPart: async (photoId) => urisByPhotoId.get(photoId),
      listPhotoIds: () => [...urisByPhotoId.keys()],
      removePhoto: (photoId) => urisByPhotoId.delete(photoId),
    };
  }

  const photoPicker = {
    isPermissionDenied: jest.fn(async () => false),
    openSettings: jest.fn(),
    pickPhoto: jest.fn(async () => 'file:///cache/picked.jpg'),
    recoverPhoto: jest.fn(async () => undefined),
  };
  return { openPhotoFiles, photoPicker };
}

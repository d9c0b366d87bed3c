import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

import { convertToJpeg } from '../../../src/services/photos/imageConversion';
import { openPhotoFiles } from '../../../src/services/photos/photoFiles';

jest.mock('../../../src/services/photos/imageConversion', () => ({ convertToJpeg: jest.fn() }));

function createCacheFile() {
  const file = new File(Paths.cache, randomUUID());
  file.create();
  return file;
}

async function storePhoto(photoId) {
  const userId = randomUUID();
  const photoFiles = openPhotoFiles(userId);
  const [pickedFile, convertedFile] = [createCacheFile(), createCacheFile()];
  convertToJpeg.mockResolvedValue(convertedFile.uri);
  await photoFiles.addPhoto(photoId, pickedFile.uri);
  return { userId, photoFiles, pickedFile, convertedFile };
}

it("describes a stored photo as React Native's FormData expects", async () => {
  const { userId, photoFiles } = await storePhoto('lunch');

  expect(await photoFiles.findUploadPart('lunch')).toEqual({
    uri: `file:///mock/document/photos/${userId}/lunch.jpg`,
    name: 'lunch.jpg',
    type: 'image/jpeg',
  });
});

it('leaves no copy in the cache directory', async () => {
  const { pickedFile, convertedFile } = await storePhoto('lunch');

  expect([pickedFile.exists, convertedFile.exists]).toEqual([false, false]);
});

it('lists a photo only for its user', async () => {
  const { photoFiles } = await storePhoto('lunch');

  expect(photoFiles.listPhotoIds()).toEqual(['lunch']);
  expect(openPhotoFiles(randomUUID()).listPhotoIds()).toEqual([]);
});

it('removes a photo idempotently', async () => {
  const { photoFiles } = await storePhoto('lunch');

  photoFiles.removePhoto('lunch');
  photoFiles.removePhoto('lunch');

  expect(photoFiles.findUri('lunch')).toBeUndefined();
});

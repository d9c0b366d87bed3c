import * as ImagePicker from 'expo-image-picker';

import { devicePhotoPicker } from '../../../src/services/photos/photoPicker';

jest.mock('expo-image-picker');

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/photo.heic' }] };

beforeEach(() => jest.clearAllMocks());

it.each([
  ['undetermined', 'undetermined', false],
  ['granted', 'undetermined', false],
  ['denied', 'granted', true],
  ['granted', 'denied', true],
])('reports camera %s and library %s as denied: %s', async (camera, library, isDenied) => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: camera });
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: library });

  expect(await devicePhotoPicker.isPermissionDenied()).toBe(isDenied);
});

it('opens the library without a permission request', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  const uri = await devicePhotoPicker.pickPhoto('library');

  expect(uri).toBe('file:///cache/photo.heic');
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [true, 'file:///cache/photo.heic'],
  [false, undefined],
])('resolves a camera request with granted %s as %s', async (granted, expectedUri) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);

  expect(await devicePhotoPicker.pickPhoto('camera')).toBe(expectedUri);
});

it.each([
  [PICKED_RESULT, 'file:///cache/photo.heic'],
  [{ canceled: true, assets: null }, undefined],
  [null, undefined],
])('recovers the pending result %j as %s', async (result, expectedUri) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await devicePhotoPicker.recoverPhoto()).toBe(expectedUri);
});

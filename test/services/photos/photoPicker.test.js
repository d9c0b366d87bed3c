import * as ImagePicker from 'expo-image-picker';

import { createPhotoPicker } from '../../../src/services/photos/photoPicker';

jest.mock('expo-image-picker');

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/photo.heic' }] };
const PERMISSIONS = {
  undetermined: { status: 'undetermined', canAskAgain: true },
  granted: { status: 'granted', canAskAgain: true },
  requestable: { status: 'denied', canAskAgain: true },
  blocked: { status: 'denied', canAskAgain: false },
};

function mockPermissions({ camera, library }) {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue(PERMISSIONS[camera]);
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(PERMISSIONS[library]);
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['undetermined', 'undetermined', false],
  ['requestable', 'granted', false],
  ['blocked', 'granted', true],
  ['granted', 'blocked', true],
])('reports camera %s and library %s as denied: %s', async (camera, library, isDenied) => {
  mockPermissions({ camera, library });

  expect(await createPhotoPicker().isPermissionDenied()).toBe(isDenied);
});

it('reports a requestable permission as denied once its prompt is declined', async () => {
  const photoPicker = createPhotoPicker();
  mockPermissions({ camera: 'requestable', library: 'granted' });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await photoPicker.pickPhoto('camera');

  expect(await photoPicker.isPermissionDenied()).toBe(true);
});

it('opens the library without a permission request', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  const uri = await createPhotoPicker().pickPhoto('library');

  expect(uri).toBe('file:///cache/photo.heic');
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [true, 'file:///cache/photo.heic'],
  [false, undefined],
])('resolves a camera request with granted %s as %s', async (granted, expectedUri) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);

  expect(await createPhotoPicker().pickPhoto('camera')).toBe(expectedUri);
});

it.each([
  [PICKED_RESULT, 'file:///cache/photo.heic'],
  [{ canceled: true, assets: null }, undefined],
  [null, undefined],
])('recovers the pending result %j as %s', async (result, expectedUri) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await createPhotoPicker().recoverPhoto()).toBe(expectedUri);
});

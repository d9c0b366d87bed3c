import { ImageManipulator } from 'expo-image-manipulator';

import { convertToJpeg } from '../../../src/services/photos/imageConversion';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(size) {
  const image = {
    ...size,
    saveAsync: async ({ format }) => ({ uri: `file:///cache/output.${format}` }),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it.each([
  [{ width: 4032, height: 3024 }, { width: 1600 }],
  [{ width: 3024, height: 4032 }, { height: 1600 }],
])('resizes %j to %j', async (size, expectedSize) => {
  const context = mockImage(size);

  await convertToJpeg('file:///cache/photo.heic');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('converts a small image without enlarging it', async () => {
  const context = mockImage({ width: 800, height: 600 });

  const uri = await convertToJpeg('file:///cache/photo.heic');

  expect(uri).toBe('file:///cache/output.jpeg');
  expect(context.resize).not.toHaveBeenCalled();
});

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Writes an upright JPEG copy of `sourceUri` to the cache directory, and resolves with its URI. */
export async function convertToJpeg(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker can report a size of 0 × 0, so the size is read from the decoded image.
  const sourceImage = await context.renderAsync();
  const longerSide = sourceImage.width >= sourceImage.height ? 'width' : 'height';
  if (sourceImage[longerSide] > MAX_SIDE_PIXELS) {
    context.resize({ [longerSide]: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  [context, sourceImage, image].forEach((nativeObject) => nativeObject.release());
  return uri;
}

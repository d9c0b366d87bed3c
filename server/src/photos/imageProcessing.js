import sharp from 'sharp';
import { ApiError } from '../common/apiError.js';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../common/limits.js';

const FULL_SIZE_PIXELS = 2048;
const THUMBNAIL_SIZE_PIXELS = 640;

// libvips selects a decoder by content, and would otherwise also render formats such as SVG.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false);

function throwUnsupportedError(cause) {
  const message = 'file: must be a complete JPEG, PNG or WebP image';
  throw new ApiError(422, 'photo_unsupported', message, { cause });
}

/** sharp writes no EXIF, XMP, IPTC or ICC data unless it is asked to. */
function encodeJpeg(input, maxSidePixels) {
  return sharp(input, { autoOrient: true })
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/**
 * Converts an uploaded File to `{ bytes, thumbnail }`, both upright JPEG without metadata.
 * Throws a 413 or 422 ApiError based on the content; the file's name and type are ignored.
 */
export async function processImage(file) {
  if (file.size > MAX_PHOTO_BYTES) {
    throw new ApiError(413, 'payload_too_large', `file: exceeds ${MAX_PHOTO_BYTES} bytes`);
  }
  const input = Buffer.from(await file.arrayBuffer());
  if (input.length === 0) {
    throwUnsupportedError();
  }

  // Reads only the header, so an oversized image is refused before it is decoded.
  const { width, height } = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedError);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(413, 'payload_too_large', `file: exceeds ${MAX_PHOTO_PIXELS} pixels`);
  }

  const bytes = await encodeJpeg(input, FULL_SIZE_PIXELS).catch(throwUnsupportedError);
  return { bytes, thumbnail: await encodeJpeg(bytes, THUMBNAIL_SIZE_PIXELS) };
}

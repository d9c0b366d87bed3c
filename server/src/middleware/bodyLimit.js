import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../common/apiError.js';
import { MAX_JSON_BODY_BYTES, MAX_PHOTO_BYTES } from '../common/limits.js';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const METHODS_WITH_BODY = new Set(['POST', 'PUT', 'PATCH']);

function createBodyLimit(maxSize, message) {
  return bodyLimit({
    maxSize,
    onError: () => {
      throw new ApiError(413, 'payload_too_large', message);
    },
  });
}

const limitJsonBody = createBodyLimit(
  MAX_JSON_BODY_BYTES,
  `body: exceeds ${MAX_JSON_BODY_BYTES} bytes`,
);
const limitPhotoBody = createBodyLimit(
  MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
  `file: exceeds ${MAX_PHOTO_BYTES} bytes`,
);

export function limitBodySize(context, next) {
  if (!METHODS_WITH_BODY.has(context.req.method)) {
    return next();
  }
  const isPhotoUpload = context.req.path.startsWith('/photos/');
  return isPhotoUpload ? limitPhotoBody(context, next) : limitJsonBody(context, next);
}

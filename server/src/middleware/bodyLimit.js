import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../common/apiError.js';
import { MAX_JSON_BODY_BYTES, MAX_PHOTO_BYTES } from '../common/limits.js';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const JSON_LIMIT = {
  maxSize: MAX_JSON_BODY_BYTES,
  message: `body: exceeds ${MAX_JSON_BODY_BYTES} bytes`,
};
const PHOTO_LIMIT = {
  maxSize: MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
  message: `file: exceeds ${MAX_PHOTO_BYTES} bytes`,
};

/**
 * Hono's bodyLimit opens the body stream, after which the server cannot discard a refused body and
 * drops the connection. So it handles only chunked bodies, whose size is not declared.
 */
export function limitBodySize(context, next) {
  const { maxSize, message } = context.req.path.startsWith('/photos/') ? PHOTO_LIMIT : JSON_LIMIT;

  function rejectBody(headers) {
    throw new ApiError(413, 'payload_too_large', message, { headers });
  }

  if (context.req.header('Transfer-Encoding')) {
    const limitChunkedBody = bodyLimit({
      maxSize,
      onError: () => rejectBody({ Connection: 'close' }),
    });
    return limitChunkedBody(context, next);
  }
  if (Number(context.req.header('Content-Length')) > maxSize) {
    rejectBody();
  }
  return next();
}

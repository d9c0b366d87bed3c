import { HTTPException } from 'hono/http-exception';
import { ApiError, reportError } from '../common/apiError.js';

/** Hono's own errors are plain text, and their messages can quote the request body. */
function convertHttpException(exception) {
  if (exception.status === 415) {
    return new ApiError(415, 'unsupported_media_type', 'Content-Type is not valid for this route');
  }
  if (exception.status === 400) {
    return new ApiError(400, 'validation_failed', 'body: cannot be parsed as its Content-Type');
  }
  return exception;
}

export function createErrorHandler(logger) {
  return function handleError(error, context) {
    const cause = error instanceof HTTPException ? convertHttpException(error) : error;
    const { status, code, message, details, headers } = reportError(logger, cause);
    return context.json({ error: { code, message, ...details } }, status, headers);
  };
}

/**
 * A failure that is reported to the client. The app maps `code` to a sentence; `message` is for
 * programmers, and names fields, ids and limits but never contains users' text. The properties of
 * `details` become further fields of the response's `error`.
 */
export class ApiError extends Error {
  constructor(status, code, message, { details, headers, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
    this.headers = headers;
  }
}

/** Returns the ApiError to send for `error`, and logs `error` when the server is at fault. */
export function reportError(logger, error) {
  const apiError =
    error instanceof ApiError
      ? error
      : new ApiError(500, 'internal_error', 'internal server error');
  if (apiError.status >= 500) {
    logger.error({ error }, 'request failed');
  }
  return apiError;
}

/** Thrown by a route to answer with the API's error format. */
export class ApiError extends Error {
  constructor(status, code) {
    super(`request failed with code ${code}`);
    this.status = status;
    this.code = code;
  }
}

/** Rethrows any other error than an ApiError, so that a bug in a route is not taken for a 4xx. */
export function toErrorResponse(error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  return { status: error.status, body: { error: { code: error.code, message: error.message } } };
}

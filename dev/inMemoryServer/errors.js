/** Thrown by a route to answer with the API's error format. */
export class ApiError extends Error {
  constructor(status, code) {
    super(`request failed with code ${code}`);
    this.status = status;
    this.code = code;
  }
}

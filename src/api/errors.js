import { isAxiosError } from 'axios';

const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** @returns {number | undefined} The HTTP status, or undefined when no response arrived. */
export function getErrorStatus(error) {
  return error?.response?.status;
}

/** @returns {string} The API's `error.code`, else 'network_unavailable' or 'unknown'. */
export function getErrorCode(error) {
  if (!isAxiosError(error)) {
    return 'unknown';
  }
  if (!getErrorStatus(error)) {
    return 'network_unavailable';
  }
  return error.response.data?.error?.code ?? 'unknown';
}

/**
 * - 'unauthenticated': the session is no longer valid.
 * - 'permanent': the server refused this request and would refuse a repeat.
 * - 'transient': a repeat may succeed, and the server may have applied the request.
 *
 * @returns {'unauthenticated' | 'permanent' | 'transient'}
 */
export function classifyFailure(error) {
  const status = getErrorStatus(error);
  // A mistyped password also answers 401, and leaves the session valid.
  if (status === 401 && getErrorCode(error) !== 'invalid_credentials') {
    return 'unauthenticated';
  }
  if (status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)) {
    return 'permanent';
  }
  return 'transient';
}

import { t } from 'i18next';

import { getErrorCode } from '../api/errors';

/** Returns the user's sentence for an API error `code`. */
export function getErrorCodeMessage(code) {
  return t([`errors.${code}`, 'errors.unknown']);
}

/** Returns the user's sentence for a request's `error`, or undefined when there is none. */
export function getErrorMessage(error) {
  return error ? getErrorCodeMessage(getErrorCode(error)) : undefined;
}

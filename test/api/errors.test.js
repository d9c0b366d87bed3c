import { AxiosError } from 'axios';

import { classifyFailure, getErrorCode } from '../../src/api/errors';

function buildResponseError(status, data) {
  return new AxiosError('Request failed', null, null, null, { status, data });
}

it.each([
  [400, 'validation_failed', 'permanent'],
  [401, 'unauthenticated', 'unauthenticated'],
  [401, 'invalid_credentials', 'permanent'],
  [403, 'forbidden', 'permanent'],
  [408, 'request_timeout', 'transient'],
  [422, 'date_in_future', 'permanent'],
  [429, 'rate_limited', 'transient'],
  [503, 'mail_unavailable', 'transient'],
])('classifies %i %s as %s', (status, code, expectedKind) => {
  const error = buildResponseError(status, { error: { code } });

  expect(classifyFailure(error)).toBe(expectedKind);
  expect(getErrorCode(error)).toBe(code);
});

it.each([
  ['a network error', 'network_unavailable', new AxiosError('', AxiosError.ERR_NETWORK)],
  ['a timeout', 'network_unavailable', new AxiosError('', AxiosError.ECONNABORTED)],
  ["a proxy's error page", 'unknown', buildResponseError(502, '<html></html>')],
  ['an error outside axios', 'unknown', new TypeError('undefined is not a function')],
])('classifies %s as transient with code %s', (description, expectedCode, error) => {
  expect(classifyFailure(error)).toBe('transient');
  expect(getErrorCode(error)).toBe(expectedCode);
});

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import messagesByCode from '../../src/locales/en/errors.json';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server/src');
const ERROR_CODE_PATTERN = /new ApiError\(\s*4\d\d,\s*'(\w+)'/g;

/** The app answers these with a dialog, item or field errors or a sign-out, or never displays them. */
const CODES_WITHOUT_MESSAGE = [
  'confirmation_required',
  'food_name_taken',
  'incorrect_code',
  'incorrect_password',
  'plan_invalid',
  'push_not_configured',
  'reauthentication_required',
  'unauthenticated',
  'unsupported_media_type',
];

function listClientErrorCodes() {
  return readdirSync(SERVER_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(SERVER_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(ERROR_CODE_PATTERN)].map((match) => match[1]));
}

it("has a message for each of the server's other 4xx codes", () => {
  const codes = listClientErrorCodes().filter((code) => !(code in messagesByCode));

  expect(new Set(codes)).toEqual(new Set(CODES_WITHOUT_MESSAGE));
});

import { t } from 'i18next';
import { z } from 'zod/v3';

import { SIGN_IN_CODE_LENGTH } from '../constants/limits';

// Schemas translate their messages when their module loads.
import '../locales';

/** Returns zod parameters that report the string `key` when validation fails. */
export function translateIssue(key, options) {
  return { message: t(key, options) };
}

function limitLength(schema, maxLength) {
  return schema.refine(
    (text) => text.length <= maxLength,
    (text) => translateIssue('common.tooLong', { maxLength, count: text.length - maxLength }),
  );
}

/** Trimmed text of at most `maxLength` characters, which may be empty. */
export function createTextSchema(maxLength) {
  return limitLength(z.string().trim(), maxLength);
}

/** Like `createTextSchema`, and reports the string `emptyMessageKey` for empty text. */
export function createRequiredTextSchema(maxLength, emptyMessageKey) {
  return limitLength(z.string().trim().min(1, translateIssue(emptyMessageKey)), maxLength);
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .email(translateIssue('auth.invalidEmail'));

export const signInCodeSchema = z
  .string()
  .length(SIGN_IN_CODE_LENGTH, translateIssue('auth.verify.incompleteCode'));

import { t } from 'i18next';
import { z } from 'zod';

/** Returns zod parameters that translate `key` when validation fails. */
export function translateIssue(key, options) {
  return { error: () => t(key, options) };
}

/** Trimmed text of at most `maxLength` characters, which may be empty. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: ({ input }) => t('common.tooLong', { maxLength, count: input.length - maxLength }),
    });
}

/** Like `createTextSchema`, and reports the string `emptyMessageKey` for empty text. */
export function createRequiredTextSchema(maxLength, emptyMessageKey) {
  return createTextSchema(maxLength).min(1, translateIssue(emptyMessageKey));
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(translateIssue('auth.invalidEmail')));

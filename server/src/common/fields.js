import { z } from '@hono/zod-openapi';
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits.js';
import { normalizeCode } from './text.js';

// ISO 8601 allows any number of fractional digits, and PostgreSQL does not.
const MAX_TIMESTAMP_LENGTH = 35;
const MAX_ENTERED_CODE_LENGTH = 64;
const MIN_YEAR = 1970;
const MAX_YEAR = 2999;
const YEAR_RANGE_MESSAGE = `year must be between ${MIN_YEAR} and ${MAX_YEAR}`;

/** The year in UTC, because that is how a stored timestamp returns in a cursor. */
function hasSupportedYear(isoString) {
  const year = new Date(isoString).getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** PostgreSQL rejects NUL characters, and lone surrogates have no UTF-8 encoding. */
function isStorableText(text) {
  return !text.includes('\0') && text.isWellFormed();
}

function isTimeZoneName(timeZone) {
  try {
    // Node 22 and later also accept offsets such as "+01:00", which ignore daylight saving time.
    return /^[A-Z]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

/**
 * Trimmed text of `minLength` to `maxLength` characters. Longer text skips every later check,
 * because Unicode normalization of a megabyte of combining marks blocks the process for minutes.
 */
export function createTextSchema(maxLength, { minLength = 1 } = {}) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength, { abort: true })
    .refine(isStorableText, 'must not contain NUL characters or lone surrogates');
}

/** Trimmed text that may be absent or null. Blank text parses to null; absent stays absent. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength, { minLength: 0 })
    .nullable()
    .overwrite((text) => text || null)
    .optional();
}

/** For an optional `schema`: a blank form field or query parameter counts as absent. */
export function ignoreEmptyString(schema) {
  return z.preprocess((value) => (value === '' ? undefined : value), schema);
}

/** Lowercased, so that it compares equal to the ids that PostgreSQL returns. */
export const idSchema = z.uuid().toLowerCase();
export const optionalIdSchema = ignoreEmptyString(idSchema.nullish());

export const idParamsSchema = z.object({ id: idSchema });
export const profileQuerySchema = z.object({ profileId: idSchema });

export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const optionalDateSchema = ignoreEmptyString(dateSchema.optional());

export const timestampSchema = z.iso
  .datetime()
  .max(MAX_TIMESTAMP_LENGTH)
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** Device time with its UTC offset; the first ten characters are the device's calendar day. */
export const recordedAtSchema = z.iso
  .datetime({ offset: true })
  .max(MAX_TIMESTAMP_LENGTH)
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .refine((text) => /(Z|[+-](0\d|1[0-4]):\d\d)$/.test(text), 'UTC offset must be under 15 hours');

export const timeZoneSchema = z
  .string()
  .max(MAX_NAME_LENGTH)
  .refine(isTimeZoneName, 'must be an IANA time zone name');

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const enteredCodeSchema = createTextSchema(MAX_ENTERED_CODE_LENGTH).overwrite(normalizeCode);

export const levelSchema = z.int().min(0).max(5);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const optionalNameSchema = createOptionalTextSchema(MAX_NAME_LENGTH);
export const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

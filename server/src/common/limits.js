const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = BYTES_PER_MEGABYTE;
export const MAX_PHOTO_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_PIXELS = 50_000_000;

export const MAX_NAME_LENGTH = 80;
export const MAX_TAG_LENGTH = 30;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_ROUTINE_LENGTH = 4000;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 15;
export const MAX_PASSWORD_LENGTH = 128;

export const MAX_FOODS_PER_MEAL = 30;
export const MAX_FOODS_PER_PLAN = 200;
export const MAX_STEPS_PER_PLAN = 100;

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 100;
export const MAX_REPORT_DAYS = 366;

export const SIGN_IN_CODE_LENGTH = 8;
export const INVITE_CODE_LENGTH = 8;
export const MIN_PASSWORD_LENGTH = 15;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_ROUTINE_LENGTH = 4000;
export const MAX_TAGS_PER_ENTRY = 3;
export const MAX_FOODS_PER_MEAL = 30;
export const MAX_FOODS_PER_PLAN = 200;
export const MAX_STEPS_PER_PLAN = 100;
export const MAX_PAGE_SIZE = 100;
export const MAX_REPORT_DAYS = 366;

/** Meals and practice can be entered for this many days, including today. */
export const ENTRY_WINDOW_DAYS = 7;

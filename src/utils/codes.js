import { INVITE_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from '../constants/limits';

const FORMATTED_INVITE_CODE_PATTERN = /\b[A-Z2-9]{4}-[A-Z2-9]{4}\b/;

/** Extracts the code from typed text or from a pasted invitation message. */
export function normalizeInviteCode(text) {
  const code = text.match(FORMATTED_INVITE_CODE_PATTERN)?.[0] ?? text;
  return code
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, INVITE_CODE_LENGTH);
}

/** "K7PM4XWD" becomes "K7PM-4XWD". */
export function formatInviteCode(code) {
  const middleIndex = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}

export function normalizeSignInCode(text) {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** Returns the code of a `sideplate://sign-in?code=` link, or null for any other `url`. */
export function parseSignInLink(url) {
  return url.match(/\/sign-in\/?\?code=(\d+)/)?.[1] ?? null;
}

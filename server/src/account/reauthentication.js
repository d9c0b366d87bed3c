import { addMinutes } from 'date-fns/addMinutes';
import { authenticateByPassword } from '../auth/credentials.js';
import { consumeSignInCode } from '../auth/signInCodes.js';
import { ApiError } from '../common/apiError.js';

export const RECENT_SIGN_IN_MINUTES = 10;

// These checks answer 403, because the app treats 401 as an ended session.

export async function requireCurrentPassword(db, { email, password }) {
  if (!(await authenticateByPassword(db, { email, password }))) {
    throw new ApiError(403, 'incorrect_password', 'currentPassword is incorrect');
  }
}

export async function requireSignInCode(db, { email, code, now }) {
  if (!(await consumeSignInCode(db, { email, code, now }))) {
    throw new ApiError(403, 'incorrect_code', 'code is incorrect, expired or already used');
  }
}

export function requireRecentSignIn(session, now) {
  if (now > addMinutes(session.createdAt, RECENT_SIGN_IN_MINUTES)) {
    const message = `currentPassword, code or a sign-in in the last ${RECENT_SIGN_IN_MINUTES} minutes is required`;
    throw new ApiError(403, 'reauthentication_required', message);
  }
}

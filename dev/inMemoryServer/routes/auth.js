import { randomInt } from 'node:crypto';

import { createSession, insertUser } from '../accounts';
import { ApiError } from '../errors';

function normalizeEmail(email) {
  return String(email).trim().toLowerCase();
}

function requestSignInCode({ db, body }) {
  db.signInCodesByEmail.set(normalizeEmail(body.email), String(randomInt(1e7, 1e8)));
  return { status: 202 };
}

function verifyCredentials({ db, body }) {
  const email = normalizeEmail(body.email);
  const expectedSecret = (body.code ? db.signInCodesByEmail : db.passwordsByEmail).get(email);
  if (!expectedSecret || expectedSecret !== (body.code ?? body.password)) {
    throw new ApiError(401, 'invalid_credentials');
  }

  db.signInCodesByEmail.delete(email);
  const user = db.users.find((row) => row.email === email) ?? insertUser(db, { email });
  return { status: 200, body: createSession(db, user) };
}

function deleteSession({ db, token }) {
  db.userIdsByToken.delete(token);
  return { status: 204 };
}

export const authRoutes = {
  'POST /auth/request': requestSignInCode,
  'POST /auth/verify': verifyCredentials,
  'DELETE /auth/session': deleteSession,
};

import { findUserByEmail } from '../account/queries.js';
import { ApiError } from '../common/apiError.js';
import { users } from '../db/schema/index.js';
import { verifySecret } from './secrets.js';
import { consumeSignInCode } from './signInCodes.js';

/** The first proof of a mailbox creates its family account. */
async function authenticateByCode(db, { email, code, now }) {
  if (!(await consumeSignInCode(db, { email, code, now }))) {
    return null;
  }
  await db.insert(users).values({ email, role: 'family', createdAt: now }).onConflictDoNothing();
  return findUserByEmail(db, email);
}

/** Returns the `users` row, or null when `password` is not that account's. */
export async function authenticateByPassword(db, { email, password }) {
  const user = await findUserByEmail(db, email);
  return (await verifySecret(user?.passwordHash, password)) ? user : null;
}

/** Returns the enabled user that `code` or `password` proves, or throws a 401 ApiError. */
export async function authenticateUser(db, { email, code, password, now }) {
  const user = code
    ? await authenticateByCode(db, { email, code, now })
    : await authenticateByPassword(db, { email, password });
  if (!user) {
    throw new ApiError(401, 'invalid_credentials', 'the code or password is not valid for email');
  }
  if (user.disabledAt) {
    throw new ApiError(401, 'account_disabled', 'the operator has disabled this account');
  }
  return user;
}

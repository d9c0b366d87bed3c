import { lte } from 'drizzle-orm';
import { rateLimits, sessions, signInCodes } from './schema/index.js';

export async function deleteExpiredRows(db, now) {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  // rate-limiter-flexible sets `expire` from the system time.
  await db.delete(rateLimits).where(lte(rateLimits.expire, new Date()));
}

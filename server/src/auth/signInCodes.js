import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { enteredCodeSchema, ignoreEmptyString } from '../common/fields.js';
import { signInCodes } from '../db/schema/index.js';
import { hashSecret, verifySecret } from './secrets.js';

const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export const signInCodeSchema = enteredCodeSchema.refine(
  (code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code),
  `must have ${SIGN_IN_CODE_LENGTH} digits`,
);

export const optionalSignInCodeSchema = ignoreEmptyString(signInCodeSchema.nullish());

/** Returns a new code for `email`, which replaces any earlier one. */
export async function issueSignInCode(db, { email, now }) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const values = {
    codeHash: await hashSecret(code),
    attemptCount: 0,
    expiresAt: addMinutes(now, SIGN_IN_CODE_TTL_MINUTES),
  };
  await db
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
  return code;
}

/** Counts one attempt. Resolves to true at most once per code, even for concurrent calls. */
export async function consumeSignInCode(db, { email, code, now }) {
  const [row] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning({ codeHash: signInCodes.codeHash });
  if (!(await verifySecret(row?.codeHash, code))) {
    return false;
  }

  const { rowCount } = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, row.codeHash)));
  return rowCount === 1;
}

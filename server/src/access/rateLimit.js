import { RateLimiterDrizzle, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../common/apiError.js';
import { computeSha256 } from '../common/digest.js';
import { rateLimits } from '../db/schema/index.js';
import { getClientAddress } from './clientAddress.js';

const ACCOUNT_LIMIT = { attemptCount: 10, windowSeconds: 15 * 60 };
// Allows a clinic's shared network 60 sign-ins an hour, each with one retry.
const ADDRESS_LIMIT = { attemptCount: 120, windowSeconds: 60 * 60 };

function createLimiter(db, keyPrefix, { attemptCount, windowSeconds }) {
  return new RateLimiterDrizzle({
    storeClient: db,
    schema: rateLimits,
    keyPrefix,
    points: attemptCount,
    duration: windowSeconds,
    clearExpiredByTimeout: false, // deleteExpiredRows covers every limiter.
  });
}

async function consumePoint(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const message = `${limiter.keyPrefix} exceeds ${limiter.points} attempts in ${limiter.duration} seconds`;
    const headers = { 'Retry-After': String(Math.ceil(rejection.msBeforeNext / 1000)) };
    throw new ApiError(429, 'rate_limited', message, { headers });
  }
}

/** Limits the operation `name` per account and per IP address, across all instances. */
export function createRateLimit({ db, trustedProxyCount }, name) {
  const addressLimiter = createLimiter(db, `${name}.address`, ADDRESS_LIMIT);
  const accountLimiter = createLimiter(db, `${name}.account`, ACCOUNT_LIMIT);

  /** Counts one attempt by `account` (an email address or user id), or throws a 429 ApiError. */
  async function consumeAttempt(context, account) {
    // Hashed, so that the table holds no email address.
    const accountKey = computeSha256(account);
    const addressKey = computeSha256(getClientAddress(context, trustedProxyCount));
    await consumePoint(addressLimiter, addressKey);
    await consumePoint(accountLimiter, accountKey);
    return {
      refundAddressAttempt: () => addressLimiter.reward(addressKey),
      refundAccountAttempt: () => accountLimiter.reward(accountKey),
    };
  }

  /**
   * Resolves to the result of `runAttempt`, which counts only when it throws. The attempt is
   * counted first and refunded on success, or parallel requests could exceed the limit.
   */
  async function limitFailures(context, account, runAttempt) {
    const { refundAddressAttempt, refundAccountAttempt } = await consumeAttempt(context, account);
    const result = await runAttempt();
    await Promise.all([refundAddressAttempt(), refundAccountAttempt()]);
    return result;
  }

  return { consumeAttempt, limitFailures };
}

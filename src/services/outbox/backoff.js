const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/**
 * Returns the delay after `failureCount` consecutive failures: exponential, capped, and jittered
 * over its upper half so that phones do not all retry together after an outage.
 */
export function getBackoffDelayMs(failureCount, randomFraction = Math.random()) {
  const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.round((maxDelayMs * (1 + randomFraction)) / 2);
}

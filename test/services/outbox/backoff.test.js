import { getBackoffDelayMs } from '../../../src/services/outbox/backoff';

it.each([
  [1, 500, 1_000],
  [3, 2_000, 4_000],
  [7, 30_000, 60_000],
  [5_000, 30_000, 60_000],
])('after %i failures waits between %i and %i ms', (failureCount, minDelayMs, maxDelayMs) => {
  expect(getBackoffDelayMs(failureCount, 0)).toBe(minDelayMs);
  expect(getBackoffDelayMs(failureCount, 1)).toBe(maxDelayMs);
});

import { milliseconds } from 'date-fns/milliseconds';

/** A Wednesday. */
export const DEFAULT_TEST_TIME = '2027-01-13T12:00:00Z';

/** A clock that moves only through `setTime(isoString)` and `advanceBy({ days, minutes })`. */
export function createTestClock() {
  let timeMs = Date.parse(DEFAULT_TEST_TIME);
  return {
    now: () => new Date(timeMs),
    setTime(time) {
      timeMs = new Date(time).getTime();
    },
    advanceBy(duration) {
      timeMs += milliseconds(duration);
    },
  };
}

import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate, getLocalDate } from '../../src/common/dates.js';

/** Converts "days ago" to dates and instants in the developer's time zone. */
export function createCalendar(clock) {
  const now = clock.now();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = getLocalDate(now, timeZone);

  function getDate(daysAgo) {
    return addDaysToDate(today, -daysAgo);
  }

  /** `time` is HH:mm. The result is never later than now. */
  function getInstant(daysAgo, time) {
    const instant = parseISO(`${getDate(daysAgo)}T${time}`, { in: tz(timeZone) });
    return new Date(Math.min(instant, now));
  }

  return { now, timeZone, getDate, getInstant };
}

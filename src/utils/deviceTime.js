import { formatRFC3339 } from 'date-fns/formatRFC3339';

import { toCalendarDate } from './calendarDates';

/** Returns the device's calendar day as YYYY-MM-DD. */
export function getDeviceDate() {
  return toCalendarDate(new Date());
}

/** Returns the device's IANA time zone name. */
export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/**
 * Returns the device time with its UTC offset. The server ignores an edit that is not newer than
 * the stored row, so the result is later than `previousRecordedAt` whatever the clock says.
 */
export function createRecordedAt(previousRecordedAt) {
  const minimumTimeMs = previousRecordedAt ? Date.parse(previousRecordedAt) + 1 : 0;
  return formatRFC3339(Math.max(Date.now(), minimumTimeMs), { fractionDigits: 3 });
}

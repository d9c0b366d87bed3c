import { lightFormat } from 'date-fns/lightFormat';
import { formatRFC3339 } from 'date-fns/formatRFC3339';

/** Returns the device's calendar day as YYYY-MM-DD. */
export function getDeviceDate() {
  return lightFormat(new Date(), 'yyyy-MM-dd');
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

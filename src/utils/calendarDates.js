import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { ENTRY_WINDOW_DAYS } from '../constants/limits';

/** Returns the local day of the Date `time` as YYYY-MM-DD. */
export function toCalendarDate(time) {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the calendar date `dayCount` days after `date`. */
export function shiftDate(date, dayCount) {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns the dates for which meals and practice can be entered, newest first. */
export function listEntryDates(currentDate) {
  return Array.from({ length: ENTRY_WINDOW_DAYS }, (_, index) => shiftDate(currentDate, -index));
}

/** Returns `{ date, items }` for each `date` among `items`, in order of first occurrence. */
export function groupByDate(items) {
  const dates = [...new Set(items.map((item) => item.date))];
  return dates.map((date) => ({ date, items: items.filter((item) => item.date === date) }));
}

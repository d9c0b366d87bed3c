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

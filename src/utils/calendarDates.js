import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { ENTRY_WINDOW_DAYS } from '../constants/limits';

/** Returns the calendar date `dayCount` days after `date`. */
export function shiftDate(date, dayCount) {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Returns the dates for which meals and practice can be entered, newest first. */
export function listEntryDates(currentDate) {
  return Array.from({ length: ENTRY_WINDOW_DAYS }, (_, index) => shiftDate(currentDate, -index));
}

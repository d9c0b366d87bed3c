import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

// Each `date` parameter is an ISO 8601 string: a calendar date or a timestamp.

/** "Wednesday, January 13" */
export function formatFullDate(date) {
  return format(parseISO(date), 'EEEE, MMMM d');
}

/** "January 13" */
export function formatMonthDay(date) {
  return format(parseISO(date), 'MMMM d');
}

/** "6:42 PM", in the device's time zone. */
export function formatTime(timestamp) {
  return format(parseISO(timestamp), 'p');
}

/** "Today", "Yesterday", a weekday within the last week, else the date. */
export function formatRelativeDate(date, currentDate) {
  const day = parseISO(date);
  const today = parseISO(currentDate);
  const dayCount = differenceInCalendarDays(today, day);

  if (dayCount === 0) {
    return t('common.today');
  }
  if (dayCount === 1) {
    return t('common.yesterday');
  }
  if (dayCount > 1 && dayCount < 7) {
    return format(day, 'EEEE');
  }
  return format(day, day.getFullYear() === today.getFullYear() ? 'MMMM d' : 'MMMM d, yyyy');
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';
import { t } from 'i18next';

// Each `date` parameter is an ISO 8601 string: a calendar date or a timestamp.

/** "January 13" */
export function formatMonthDay(date) {
  return format(parseISO(date), 'MMMM d');
}

/** "Jan 13" */
export function formatShortMonthDay(date) {
  return format(parseISO(date), 'MMM d');
}

const WEEKDAY_PATTERNS = { long: 'EEEE', short: 'EEE', narrow: 'EEEEEE', initial: 'EEEEE' };

/** "Wednesday", "Wed", "We" or "W", for a `width` of `long`, `short`, `narrow` or `initial`. */
export function formatWeekday(date, width = 'long') {
  return format(parseISO(date), WEEKDAY_PATTERNS[width]);
}

/** Like `formatWeekday`, for an ISO `weekday`: Monday is 1. */
export function formatIsoWeekday(weekday, width) {
  return format(setISODay(new Date(), weekday), WEEKDAY_PATTERNS[width]);
}

/** "January 13", with the year unless it is the current one. */
export function formatCalendarDate(date) {
  const day = parseISO(date);
  return isThisYear(day) ? formatMonthDay(date) : format(day, 'MMMM d, yyyy');
}

/** "Wednesday, January 13", with the year unless it is the current one. */
export function formatFullDate(date) {
  return `${formatWeekday(date)}, ${formatCalendarDate(date)}`;
}

/** "January 7 – 13" or "Dec 31 – Jan 6", with the year unless `endDate` is in the current one. */
export function formatWeekRange(startDate, endDate) {
  const endDay = parseISO(endDate);
  const range = isSameMonth(parseISO(startDate), endDay)
    ? `${formatMonthDay(startDate)} – ${endDay.getDate()}`
    : `${formatShortMonthDay(startDate)} – ${formatShortMonthDay(endDate)}`;
  return isThisYear(endDay) ? range : `${range}, ${endDay.getFullYear()}`;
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
    return formatWeekday(date);
  }
  return format(day, day.getFullYear() === today.getFullYear() ? 'MMMM d' : 'MMMM d, yyyy');
}

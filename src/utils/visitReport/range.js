import { MAX_REPORT_DAYS } from '../../constants/limits';
import { shiftDate } from '../calendarDates';

function clampDate(date, minDate, maxDate) {
  if (date < minDate) {
    return minDate;
  }
  return date > maxDate ? maxDate : date;
}

/** Returns the range of `dayCount` days that ends on `endDate`. */
export function buildRange(endDate, dayCount) {
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

/**
 * Sets the `boundary` ('startDate' or 'endDate') of `range` to `date`, and moves the other one as
 * far as needed to keep 1 to MAX_REPORT_DAYS days.
 */
export function setRangeBoundary(range, boundary, date) {
  if (boundary === 'startDate') {
    const maxEndDate = shiftDate(date, MAX_REPORT_DAYS - 1);
    return { startDate: date, endDate: clampDate(range.endDate, date, maxEndDate) };
  }
  const minStartDate = shiftDate(date, 1 - MAX_REPORT_DAYS);
  return { startDate: clampDate(range.startDate, minStartDate, date), endDate: date };
}

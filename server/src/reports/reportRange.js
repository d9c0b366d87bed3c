import { ApiError } from '../common/apiError.js';
import { addDaysToDate } from '../common/dates.js';
import { MAX_REPORT_DAYS } from '../common/limits.js';

function getMinStartDate(endDate) {
  return addDaysToDate(endDate, 1 - MAX_REPORT_DAYS);
}

/** Returns the day of the last publish, else of the activation, clamped to a valid range. */
export function getDefaultStartDate({ profile, planVersions, endDate }) {
  const startDate = planVersions.at(-1)?.effectiveDate ?? profile.activatedDate;
  if (startDate === null || startDate > endDate) {
    return endDate;
  }
  const minStartDate = getMinStartDate(endDate);
  return startDate < minStartDate ? minStartDate : startDate;
}

/** Throws a 400 ApiError unless the range has 1 to MAX_REPORT_DAYS days. */
export function requireValidRange({ startDate, endDate }) {
  if (startDate > endDate) {
    throw new ApiError(400, 'validation_failed', `startDate: must not be after endDate ${endDate}`);
  }
  if (startDate < getMinStartDate(endDate)) {
    throw new ApiError(
      400,
      'validation_failed',
      `startDate: the range to endDate ${endDate} must have at most ${MAX_REPORT_DAYS} days`,
    );
  }
}

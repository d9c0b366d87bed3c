import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import {
  buildCalmnessTile,
  buildDiaryTile,
  buildPracticeTile,
  formatAverage,
} from '../progress/summaryTiles';
import { normalizeName } from '../text';

/** "Jan 13, 2027". A report is filed in a record, so its dates always have the year. */
export function formatReportDate(date) {
  return format(parseISO(date), 'PP');
}

export function formatReportPeriod({ startDate, endDate, dayCount }) {
  return t('report.period', {
    startDate: formatReportDate(startDate),
    endDate: formatReportDate(endDate),
    count: dayCount,
  });
}

export function buildReportTiles({ practice, calmness, diary }) {
  return [buildPracticeTile(practice), buildCalmnessTile(calmness), buildDiaryTile(diary)];
}

/** "9 of 12 done, 2 skipped, 1 not recorded". A count of zero is left out. */
export function formatPracticeCounts({
  doneCount,
  scheduledCount,
  skippedCount,
  notRecordedCount,
}) {
  return [
    t('report.practice.doneCount', { doneCount, scheduledCount }),
    skippedCount > 0 && t('report.practice.skippedCount', { count: skippedCount }),
    notRecordedCount > 0 && t('report.practice.notRecordedCount', { count: notRecordedCount }),
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeCalmness({ average, mealCount }) {
  if (average === null) {
    return t('report.calmness.empty');
  }
  return t('report.calmness.summary', { average: formatAverage(average), count: mealCount });
}

export function describeDiary({ kind, average, entryCount }) {
  if (average === null) {
    return t('report.diary.empty');
  }
  return t(`report.diary.${kind}`, { average: formatAverage(average), count: entryCount });
}

/** Keeps only ASCII letters and digits of the patient's name, so any file system accepts it. */
export function buildReportFileName({ profile, startDate, endDate }) {
  const nameWords = normalizeName(profile.displayName).match(/[a-z0-9]+/g) ?? [];
  return `${['visit-report', ...nameWords, startDate, endDate].join('_')}.pdf`;
}

import { t } from 'i18next';

import { formatRelativeDate } from '../dateLabels';
import { joinDetails, normalizeName } from '../text';

function buildGroupRows(group, patients) {
  return patients.map((patient, index) => ({
    id: patient.id,
    patient,
    group,
    isFirst: index === 0,
    isLast: index === patients.length - 1,
  }));
}

/**
 * Returns one list row per patient of `pages` whose name contains `search`. Its `group` is
 * 'review', 'others', or null when no patient has a review reason.
 */
export function buildCaseloadRows(pages, search) {
  // A patient whose reasons change between two page requests is on both pages.
  const patientsById = new Map(pages.flatMap(({ items }) => items.map((item) => [item.id, item])));
  const patients = [...patientsById.values()].filter(({ displayName }) =>
    normalizeName(displayName).includes(normalizeName(search)),
  );
  const reviewPatients = patients.filter(({ reviewReasons }) => reviewReasons.length > 0);
  const otherPatients = patients.filter(({ reviewReasons }) => reviewReasons.length === 0);

  return [
    ...buildGroupRows('review', reviewPatients),
    ...buildGroupRows(reviewPatients.length > 0 ? 'others' : null, otherPatients),
  ];
}

export function formatReviewReason({ type, count, dayCount, foods }) {
  return t(`caseload.reasons.${type}`, {
    count: count ?? dayCount,
    foodNames: foods?.map((food) => food.name).join(', '),
  });
}

function formatProgress({ status, practice, lastLogDate, today }) {
  if (status === 'invited') {
    return t('caseload.notConnected');
  }
  if (status === 'archived') {
    return lastLogDate && t('caseload.lastLog', { date: formatRelativeDate(lastLogDate, today) });
  }
  return practice.percent === null ? null : t('caseload.practice', { percent: practice.percent });
}

/** "Child · practice 75%" */
export function formatPatientSummary(patient) {
  return joinDetails(t(`patient.ageBands.${patient.ageBand}`), formatProgress(patient));
}

/** Everything that the patient's row shows, including the activity strip, for a screen reader. */
export function describePatient(patient) {
  const logDayCount = patient.activity.filter((day) => day.hasLog).length;
  return [
    patient.displayName,
    formatPatientSummary(patient),
    ...patient.reviewReasons.map(formatReviewReason),
    ...(patient.status === 'active' ? [t('caseload.activity', { count: logDayCount })] : []),
  ].join(', ');
}

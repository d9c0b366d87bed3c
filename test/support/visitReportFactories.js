import { randomUUID } from 'node:crypto';

export function buildReportFood(fields) {
  return {
    foodId: randomUUID(),
    name: 'Carrot',
    category: 'explore',
    targetLevel: 3,
    offerCount: 4,
    firstLevel: 1,
    bestLevel: 3,
    lastLevel: 2,
    ...fields,
  };
}

export function buildReportNote(fields) {
  return {
    source: 'meal',
    date: '2027-01-12',
    text: 'Stayed at the table.',
    authorName: 'Jordan',
    mealType: 'lunch',
    stepTitle: null,
    ...fields,
  };
}

export function buildReportPractice(stepFields) {
  const counts = {
    doneCount: 3,
    scheduledCount: 4,
    percent: 75,
    skippedCount: 1,
    notRecordedCount: 0,
  };
  const step = { seriesId: randomUUID(), title: 'Build a tower', foodName: 'Carrot', ...counts };
  return { ...counts, steps: [{ ...step, ...stepFields }] };
}

/** A response of GET /reports/visit. */
export function buildVisitReport(fields) {
  return {
    profile: { id: randomUUID(), displayName: 'Maya', ageBand: 'child' },
    startDate: '2027-01-07',
    endDate: '2027-01-13',
    dayCount: 7,
    planVersions: [{ version: 2, effectiveDate: '2027-01-07' }],
    practice: buildReportPractice(),
    calmness: { average: 4, mealCount: 9, mealDayCount: 6 },
    diary: { kind: 'caregiverStress', average: 2.4, entryCount: 5, authors: [] },
    foods: [buildReportFood()],
    newSafeFoods: [],
    notes: [buildReportNote()],
    noteCount: 1,
    ...fields,
  };
}

export function buildEmptyVisitReport() {
  return buildVisitReport({
    planVersions: [],
    practice: {
      doneCount: 0,
      scheduledCount: 0,
      percent: null,
      skippedCount: 0,
      notRecordedCount: 0,
      steps: [],
    },
    calmness: { average: null, mealCount: 0, mealDayCount: 0 },
    diary: { kind: null, average: null, entryCount: 0, authors: [] },
    foods: [],
    notes: [],
    noteCount: 0,
  });
}

import { getIsoWeekday, listDates } from '../common/dates.js';
import { groupRows } from './aggregates.js';

/** `plans` are published, and in version order. */
export function findPlanInEffect(plans, date) {
  return plans.findLast(({ effectiveDate }) => effectiveDate <= date);
}

function listPlannedSteps({ activatedDate, plans }, date) {
  if (activatedDate === null || date < activatedDate) {
    return [];
  }
  const weekday = getIsoWeekday(date);
  const plan = findPlanInEffect(plans, date);
  return plan?.steps.filter((step) => step.weekdays.includes(weekday)) ?? [];
}

function getState(completions) {
  if (completions.length === 0) {
    return 'notRecorded';
  }
  return completions.some(({ state }) => state === 'done') ? 'done' : 'skipped';
}

/**
 * Lists one item per practice series and day, oldest first: the steps of the plan version in effect
 * for that weekday, plus any other series with a completion. An item is done if any member did it.
 *
 * `plans` are in version order. Their `steps`, and `completions`, are of kind practice only.
 */
export function listScheduledPractice({ startDate, endDate, activatedDate, plans, completions }) {
  const getCompletions = groupRows(completions, 'date');

  return listDates(startDate, endDate).flatMap((date) => {
    const dayCompletions = getCompletions(date);
    const steps = [
      ...listPlannedSteps({ activatedDate, plans }, date),
      ...dayCompletions.map(({ step }) => step),
    ];
    const stepsBySeriesId = new Map(steps.map((step) => [step.seriesId, step]));

    return [...stepsBySeriesId.values()].map(({ seriesId, title, foodId, foodName }) => ({
      date,
      seriesId,
      title,
      foodId,
      foodName,
      state: getState(dayCompletions.filter(({ step }) => step.seriesId === seriesId)),
    }));
  });
}

export function countPractice(scheduledPractice, state) {
  return scheduledPractice.filter((item) => item.state === state).length;
}

export function summarizePractice(scheduledPractice) {
  const doneCount = countPractice(scheduledPractice, 'done');
  const scheduledCount = scheduledPractice.length;
  const percent = scheduledCount === 0 ? null : Math.round((doneCount * 100) / scheduledCount);
  return { doneCount, scheduledCount, percent };
}

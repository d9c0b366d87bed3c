import { listDates } from '../common/dates.js';
import { summarizeAuthor, summarizeDiary } from '../diary/summaries.js';
import { computeAverageCalmness, getMaxLevel, listGroups } from '../progress/aggregates.js';
import {
  countPractice,
  findPlanInEffect,
  summarizePractice,
} from '../progress/scheduledPractice.js';

function countPracticeStates(scheduledPractice) {
  return {
    ...summarizePractice(scheduledPractice),
    skippedCount: countPractice(scheduledPractice, 'skipped'),
    notRecordedCount: countPractice(scheduledPractice, 'notRecorded'),
  };
}

function summarizeStep(scheduledPractice) {
  const { seriesId, title, foodName } = scheduledPractice.at(-1);
  return { seriesId, title, foodName, ...countPracticeStates(scheduledPractice) };
}

function summarizeFood({ offers, ...food }) {
  return {
    ...food,
    offerCount: offers.length,
    firstLevel: offers.at(0).level,
    bestLevel: getMaxLevel(offers),
    lastLevel: offers.at(-1).level,
  };
}

/**
 * A food became safe in the version after the last one that lists it as explore or chain. A version
 * that was replaced on its own effectiveDate is a correction, and is ignored.
 */
function listNewSafeFoods({ foodCategories, planVersions, startDate }) {
  const categoriesInEffect = foodCategories.filter(
    ({ version, date }) => findPlanInEffect(planVersions, date)?.version === version,
  );
  return listGroups(categoriesInEffect, 'foodId').flatMap((versions) => {
    const lastExploredIndex = versions.findLastIndex(({ category }) => category !== 'safe');
    if (lastExploredIndex === -1 || lastExploredIndex === versions.length - 1) {
      return [];
    }
    const { foodId, name, date } = versions[lastExploredIndex + 1];
    return date >= startDate ? { foodId, name, date } : [];
  });
}

export function buildVisitReport({
  profile,
  startDate,
  endDate,
  planVersions,
  foodCategories,
  records,
}) {
  const { scheduledPractice, meals, foods, diary } = records;
  const dates = listDates(startDate, endDate);
  const plansInEffect = new Set(dates.map((date) => findPlanInEffect(planVersions, date)));

  return {
    profile: { id: profile.id, displayName: profile.displayName, ageBand: profile.ageBand },
    startDate,
    endDate,
    dayCount: dates.length,
    planVersions: planVersions.filter((plan) => plansInEffect.has(plan)),
    practice: {
      ...countPracticeStates(scheduledPractice),
      steps: listGroups(scheduledPractice, 'seriesId').map(summarizeStep),
    },
    calmness: {
      average: computeAverageCalmness(meals),
      mealCount: meals.length,
      mealDayCount: listGroups(meals, 'date').length,
    },
    diary: {
      ...summarizeDiary(diary),
      authors: listGroups(diary.entries, 'createdBy').map(summarizeAuthor),
    },
    foods: foods.map(summarizeFood),
    newSafeFoods: listNewSafeFoods({ foodCategories, planVersions, startDate }),
  };
}

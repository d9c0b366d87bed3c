import { t } from 'i18next';

import { sortReportFoods } from './foods';
import {
  describeCalmness,
  describeDiary,
  formatPracticeCounts,
  formatReportPeriod,
} from './labels';

const MAX_FOOD_COUNT = 5;

function describePractice(practice) {
  if (practice.percent === null) {
    return t('report.practice.empty');
  }
  const counts = formatPracticeCounts(practice);
  return t('report.paragraph.practice', { percent: practice.percent, counts });
}

/** "5 offers, first: looked, best: touched" */
function formatFoodProgress({ offerCount, firstLevel, bestLevel }) {
  return t('report.foods.progress', {
    count: offerCount,
    firstLevel: t(`levels.inline.${firstLevel}`),
    bestLevel: t(`levels.inline.${bestLevel}`),
  });
}

function describeExploredFoods(foods) {
  const exploredFoods = sortReportFoods(foods).filter(({ category }) => category !== 'safe');
  if (exploredFoods.length === 0) {
    return null;
  }
  const list = exploredFoods
    .slice(0, MAX_FOOD_COUNT)
    .map((food) => `${food.name} (${formatFoodProgress(food)})`)
    .join('; ');
  const omittedCount = exploredFoods.length - MAX_FOOD_COUNT;
  return omittedCount > 0
    ? t('report.paragraph.truncatedFoods', { list, count: omittedCount })
    : t('report.paragraph.foods', { list });
}

function describeNewSafeFoods(foods) {
  const list = foods.map((food) => food.name).join(', ');
  return foods.length > 0 ? t('report.paragraph.newSafeFoods', { list }) : null;
}

/** Summarizes the response of GET /reports/visit for a progress note. */
export function buildReportParagraph(report) {
  return [
    t('report.paragraph.introduction', {
      name: report.profile.displayName,
      period: formatReportPeriod(report),
    }),
    describePractice(report.practice),
    describeExploredFoods(report.foods),
    describeNewSafeFoods(report.newSafeFoods),
    describeCalmness(report.calmness),
    describeDiary(report.diary),
  ]
    .filter(Boolean)
    .join(' ');
}

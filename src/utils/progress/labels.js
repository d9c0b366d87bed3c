import { t } from 'i18next';

import { formatCalendarDate, formatWeekday } from '../dateLabels';

/** The text equivalent of `values`, one per day of `week` and null on a day without data. */
export function describeDailyValues(week, values) {
  return week.dailySummaries
    .map(({ date }, index) =>
      t('week.chart.day', {
        day: formatWeekday(date),
        value: values[index] ?? t('week.chart.noValue'),
      }),
    )
    .join(' ');
}

export function describeLevelIncrease({ previousMaxLevel, maxLevel }) {
  const level = t(`levels.inline.${maxLevel}`);
  if (previousMaxLevel === 0) {
    return t('week.levelIncreases.changeFromNone', { level });
  }
  const previousLevel = t(`levels.inline.${previousMaxLevel}`);
  return t('week.levelIncreases.change', { previousLevel, level });
}

function describeDailyLevel({ date, level }) {
  return t('foods.detail.chartPoint', {
    level: t(`levels.inline.${level}`),
    date: formatCalendarDate(date),
  });
}

/** The text equivalent of a food's chart. `dailyLevels` is not empty, and is oldest first. */
export function describeDailyLevels(dailyLevels) {
  const bestLevel = Math.max(...dailyLevels.map(({ level }) => level));
  return t('foods.detail.chartDescription', {
    dayCount: dailyLevels.length,
    first: describeDailyLevel(dailyLevels[0]),
    best: describeDailyLevel(dailyLevels.find(({ level }) => level === bestLevel)),
    latest: describeDailyLevel(dailyLevels.at(-1)),
  });
}

/** The best level of a food and its number of offers. */
export function describeFoodProgress({ bestLevel, offerCount }, subjectType) {
  if (offerCount === 0) {
    return t(`foods.offers.${subjectType}.none`);
  }
  return t(`foods.offers.${subjectType}.progress`, {
    level: t(`levels.full.${bestLevel}`),
    count: offerCount,
  });
}

/** The subtitle of a food's page. */
export function describeFoodStatus({ category, firstOfferDate }, subjectType) {
  if (category === 'safe') {
    return t('foods.safeFood');
  }
  if (!firstOfferDate) {
    return t('foods.detail.inPlan');
  }
  const date = formatCalendarDate(firstOfferDate);
  return category
    ? t('foods.detail.exploringSince', { date })
    : t(`foods.offers.${subjectType}.first`, { date });
}

/** The target level in the wording of `role`, or null for a safe food and one outside the plan. */
export function describeFoodTarget({ category, targetLevel }, role) {
  if (category === 'safe' || targetLevel === null) {
    return null;
  }
  return role === 'clinician'
    ? t('foods.target', { level: t(`levels.inline.${targetLevel}`) })
    : t(`levels.exploring.${targetLevel}`);
}

import { t } from 'i18next';

import { WEEKDAYS } from '../../constants/plans';
import { formatIsoWeekday } from '../dateLabels';
import { joinDetails } from '../text';
import { findFood } from './content';

/** "Mon, Wed", "Every day" or "No days". */
export function formatWeekdays(weekdays) {
  if (weekdays.length === WEEKDAYS.length) {
    return t('plan.everyDay');
  }
  return (
    weekdays.map((weekday) => formatIsoWeekday(weekday, 'short')).join(', ') || t('plan.noDays')
  );
}

export function formatItemCounts({ foodCount, stepCount }) {
  return joinDetails(
    t('plan.foodCount', { count: foodCount }),
    t('plan.stepCount', { count: stepCount }),
  );
}

export function getStepTitle(step) {
  return step.title || t('plan.steps.untitled');
}

/** Returns null for a safe food, which has no level to work toward. */
export function formatTarget(food) {
  if (food.category === 'safe') {
    return null;
  }
  return t('plan.foods.target', { level: t(`levels.inline.${food.targetLevel}`) });
}

/** "Chain from Crackers · Target: touched" */
export function describeFood(food, foods) {
  const source = findFood(foods, food.chainFromFoodId);
  const category = source
    ? t('plan.foods.chainFrom', { name: source.name })
    : t(`plan.categories.${food.category}`);
  return joinDetails(category, formatTarget(food));
}

/** "Practice · Carrot sticks · Mon, Wed" */
export function describeStep(step, foods) {
  return joinDetails(
    t(`plan.kinds.${step.kind}`),
    findFood(foods, step.foodId)?.name,
    formatWeekdays(step.weekdays),
  );
}

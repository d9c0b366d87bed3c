import { t } from 'i18next';

import { FOOD_CATEGORY_STYLES } from '../../constants/plans';
import { STEP_KIND_STYLES } from '../../constants/steps';
import { findFood } from './content';
import { describeFood, describeStep, formatWeekdays, getStepTitle } from './labels';

function formatFoodName(foodId, foods) {
  return findFood(foods, foodId)?.name ?? t('plan.changes.noFood');
}

const FOOD_FIELD_FORMATTERS = {
  category: (category) => t(`plan.categories.${category}`),
  chainFromFoodId: formatFoodName,
  targetLevel: (level) => t(`levels.inline.${level}`),
};

const STEP_FIELD_FORMATTERS = {
  title: String,
  kind: (kind) => t(`plan.kinds.${kind}`),
  foodId: formatFoodName,
  weekdays: formatWeekdays,
  instructions: (instructions) => instructions || t('plan.changes.noInstructions'),
};

function describeChangedFields({ previous, current }, formattersByField, foods) {
  return Object.entries(formattersByField).flatMap(([field, formatValue]) => {
    const from = formatValue(previous[field], foods);
    const to = formatValue(current[field], foods);
    return from === to ? [] : t(`plan.changes.fields.${field}`, { from, to });
  });
}

function describeFoodChange(change, foods) {
  const food = change.current ?? change.previous;
  const details =
    change.changeType === 'changed'
      ? describeChangedFields(change, FOOD_FIELD_FORMATTERS, foods)
      : [describeFood(food, foods)];
  return { ...FOOD_CATEGORY_STYLES[food.category], title: food.name, details };
}

function describeStepChange(change, foods) {
  const step = change.current ?? change.previous;
  const details =
    change.changeType === 'changed'
      ? describeChangedFields(change, STEP_FIELD_FORMATTERS, foods)
      : [describeStep(step, foods), change.current?.instructions].filter(Boolean);
  return { ...STEP_KIND_STYLES[step.kind], title: getStepTitle(step), details };
}

/**
 * Returns `{ icon, tone, title, details }` for a result of `listChanges`. `foods` must contain the
 * foods of both compared contents.
 */
export function describeChange(change, foods) {
  switch (change.itemType) {
    case 'food':
      return describeFoodChange(change, foods);
    case 'step':
      return describeStepChange(change, foods);
    case 'order':
      return {
        ...STEP_KIND_STYLES[change.id],
        icon: 'swap-vert',
        title: t(`today.stepKinds.${change.id}`),
        details: [t('plan.changes.reordered')],
      };
    default:
      return {
        ...STEP_KIND_STYLES.routine,
        title: t('plan.routine.title'),
        details: [change.current || change.previous],
      };
  }
}

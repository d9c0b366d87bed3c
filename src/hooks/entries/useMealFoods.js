import { useCallback } from 'react';

import {
  appendFoods,
  deduplicateFoods,
  isSameFood,
  parseTypedFoods,
} from '../../utils/entries/meals';
import { useCurrentDate } from '../useCurrentDate';
import { useToday } from './useToday';

function updateFoods(form, getNextFoods) {
  form.setValue('foods', getNextFoods(form.getValues('foods')), {
    shouldDirty: true,
    shouldValidate: form.getFieldState('foods').invalid,
  });
}

/** The foods that the meal `form` suggests, and the operations on its `foods` field. */
export function useMealFoods(form, profileId) {
  const { data: day } = useToday(profileId, useCurrentDate());
  const suggestedFoods = deduplicateFoods([
    ...(day?.plan?.foods ?? []),
    ...(day?.mealLogs.flatMap((mealLog) => mealLog.foods) ?? []),
    ...(day?.recentFoods ?? []),
  ]);

  function addFoods(addedFoods) {
    updateFoods(form, (foods) => appendFoods(foods, addedFoods));
  }

  function addTypedFoods() {
    const typedFoods = parseTypedFoods(form.getValues('typedFoodText'), suggestedFoods);
    if (typedFoods.length > 0) {
      addFoods(typedFoods);
      form.setValue('typedFoodText', '', { shouldDirty: true });
    }
  }

  function removeFood(removedFood) {
    updateFoods(form, (foods) => foods.filter((food) => !isSameFood(food, removedFood)));
  }

  const setFoodLevel = useCallback(
    (changedIndex, level) => {
      updateFoods(form, (foods) =>
        foods.map((food, index) => (index === changedIndex ? { ...food, level } : food)),
      );
    },
    [form],
  );

  return {
    suggestedFoods,
    lastMeals: day?.lastMeals ?? [],
    addFoods,
    addTypedFoods,
    removeFood,
    setFoodLevel,
  };
}

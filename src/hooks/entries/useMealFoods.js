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

/** Moves the foods in the meal `form`'s `typedFoodText` to its `foods`. */
export function addTypedFoods(form, knownFoods = []) {
  const typedFoods = parseTypedFoods(form.getValues('typedFoodText'), knownFoods);
  if (typedFoods.length > 0) {
    updateFoods(form, (foods) => appendFoods(foods, typedFoods));
    form.setValue('typedFoodText', '', { shouldDirty: true });
  }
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
    addTypedFoods: () => addTypedFoods(form, suggestedFoods),
    removeFood,
    setFoodLevel,
  };
}

import {
  appendFoods,
  deduplicateFoods,
  isSameFood,
  parseTypedFoods,
} from '../../utils/entries/meals';
import { useCurrentDate } from '../useCurrentDate';
import { useToday } from './useToday';

/** The foods that the meal `form` suggests, and the operations on its `foods` field. */
export function useMealFoods(form, profileId) {
  const { data: day } = useToday(profileId, useCurrentDate());
  const suggestedFoods = deduplicateFoods([
    ...(day?.plan?.foods ?? []),
    ...(day?.mealLogs.flatMap((mealLog) => mealLog.foods) ?? []),
    ...(day?.recentFoods ?? []),
  ]);

  function updateFoods(getNextFoods) {
    form.setValue('foods', getNextFoods(form.getValues('foods')), {
      shouldDirty: true,
      shouldValidate: form.getFieldState('foods').invalid,
    });
  }

  function addFoods(addedFoods) {
    updateFoods((foods) => appendFoods(foods, addedFoods));
  }

  function addTypedFoods() {
    addFoods(parseTypedFoods(form.getValues('typedFoodText'), suggestedFoods));
    form.setValue('typedFoodText', '', { shouldDirty: true });
  }

  function removeFood(removedFood) {
    updateFoods((foods) => foods.filter((food) => !isSameFood(food, removedFood)));
  }

  function setFoodLevel(changedFood, level) {
    updateFoods((foods) =>
      foods.map((food) => (isSameFood(food, changedFood) ? { ...food, level } : food)),
    );
  }

  return {
    suggestedFoods,
    lastMeals: day?.lastMeals ?? [],
    addFoods,
    addTypedFoods,
    removeFood,
    setFoodLevel,
  };
}

import { z } from 'zod';

import { MAX_MEAL_FOOD_COUNT, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import { MEAL_TYPES } from '../../constants/meals';
import { inferMealType } from '../../utils/meals';
import { createTextSchema, translateIssue } from '../../utils/validation';

const mealFoodSchema = z.object({
  foodId: z.string().nullable(),
  name: createTextSchema(MAX_NAME_LENGTH),
  level: z.number(translateIssue('meals.errors.emptyLevel')),
});

export const mealSchema = z.object({
  date: z.string(),
  mealType: z.enum(MEAL_TYPES),
  foods: z
    .array(mealFoodSchema)
    .min(1, translateIssue('meals.errors.emptyFoods'))
    .max(
      MAX_MEAL_FOOD_COUNT,
      translateIssue('meals.errors.tooManyFoods', { maxCount: MAX_MEAL_FOOD_COUNT }),
    ),
  calmness: z.number(translateIssue('meals.errors.emptyCalmness')),
  photoId: z.string().nullable(),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

/** Returns the form values of `mealLog`, or of a new meal on `date`. */
export function getMealFormValues({ date, mealLog }) {
  return {
    date: mealLog?.date ?? date,
    mealType: mealLog?.mealType ?? inferMealType(new Date()),
    foods: mealLog?.foods ?? [],
    typedFoodText: '',
    calmness: mealLog?.calmness ?? null,
    photoId: mealLog?.photoId ?? null,
    note: mealLog?.note ?? '',
  };
}

import { z } from 'zod/v3';

import { MAX_FOODS_PER_MEAL, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import { MEAL_TYPES } from '../../constants/meals';
import { createTextSchema, translateIssue } from '../../utils/validation';
import { inferMealType } from './meals';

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
      MAX_FOODS_PER_MEAL,
      translateIssue('meals.errors.tooManyFoods', { maxCount: MAX_FOODS_PER_MEAL }),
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

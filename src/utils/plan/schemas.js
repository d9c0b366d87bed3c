import { t } from 'i18next';
import { z } from 'zod/v3';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_ROUTINE_LENGTH } from '../../constants/limits';
import { EDITOR_FOOD_CATEGORIES, EDITOR_STEP_KINDS } from '../../constants/plans';
import { collapseWhitespace, normalizeName } from '../text';
import { createRequiredTextSchema, createTextSchema, translateIssue } from '../validation';
import { findFoodByName } from './content';

export const routineTextSchema = createTextSchema(MAX_ROUTINE_LENGTH);

const foodNameSchema = z.preprocess(
  collapseWhitespace,
  createRequiredTextSchema(MAX_NAME_LENGTH, 'plan.foodForm.emptyName'),
);

const stepTextSchema = z.object({
  title: createRequiredTextSchema(MAX_NAME_LENGTH, 'plan.problems.step_title_missing'),
  instructions: createTextSchema(MAX_NOTE_LENGTH),
});

export function createFoodSchema(otherFoods) {
  return z
    .object({
      name: foodNameSchema.refine(
        (name) => !findFoodByName(otherFoods, name),
        translateIssue('plan.foodForm.duplicateName'),
      ),
      category: z.enum(EDITOR_FOOD_CATEGORIES),
      targetLevel: z
        .number()
        .nullable()
        .refine((level) => level !== null, translateIssue('plan.foodForm.emptyTarget')),
      chainFromFoodId: z.string().nullable(),
    })
    .refine((food) => food.category !== 'chain' || food.chainFromFoodId !== null, {
      path: ['chainFromFoodId'],
      ...translateIssue('plan.problems.chain_source_missing'),
    });
}

export const stepSchema = stepTextSchema
  .extend({
    kind: z.enum(EDITOR_STEP_KINDS),
    foodId: z.string().nullable(),
    weekdays: z.array(z.number()).min(1, translateIssue('plan.problems.step_weekdays_missing')),
  })
  .refine((step) => step.kind !== 'practice' || step.foodId !== null, {
    path: ['foodId'],
    ...translateIssue('plan.problems.step_food_missing'),
  });

function reportDuplicateNames(foods, context) {
  const names = foods.map((food) => normalizeName(food.name));
  names.forEach((name, index) => {
    if (names.indexOf(name) !== index) {
      const message = t('plan.foodForm.duplicateName');
      context.addIssue({ code: 'custom', path: [index, 'name'], message });
    }
  });
}

/** The text of a template. `foods` and `steps` are in the order of the source content. */
export const templateTextSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'plan.templateForm.emptyName'),
  routineText: routineTextSchema,
  foods: z.array(z.object({ name: foodNameSchema })).superRefine(reportDuplicateNames),
  steps: z.array(stepTextSchema),
});

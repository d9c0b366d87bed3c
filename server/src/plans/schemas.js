import { z } from '@hono/zod-openapi';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  levelSchema,
  noteSchema,
  optionalIdSchema,
  timestampSchema,
} from '../common/fields.js';
import {
  MAX_FOODS_PER_PLAN,
  MAX_NAME_LENGTH,
  MAX_ROUTINE_LENGTH,
  MAX_STEPS_PER_PLAN,
} from '../common/limits.js';
import { createPageQuerySchema, createPageSchema } from '../common/pagination.js';
import { foodCategoryEnum, planStatusEnum, stepKindEnum } from '../db/schema/index.js';
import { PROBLEM_CODES } from './problems.js';

const DAYS_PER_WEEK = 7;
const MAX_REVISION = 2 ** 31 - 1;

// Not z.int32(), which openapi.json would describe as any number.
export const revisionSchema = z.int().min(0).max(MAX_REVISION);
export const routineTextSchema = createOptionalTextSchema(MAX_ROUTINE_LENGTH);
export const foodCategorySchema = z.enum(foodCategoryEnum.enumValues);
export const stepKindSchema = z.enum(stepKindEnum.enumValues);

const weekdaysSchema = z
  .array(z.int().min(1).max(DAYS_PER_WEEK))
  .max(DAYS_PER_WEEK)
  .overwrite((weekdays) => [...new Set(weekdays)].sort());

export function hasUniqueValues(values) {
  return new Set(values).size === values.length;
}

/** The fields of a step that refer to no profile. A draft may leave title and weekdays empty. */
export const stepContentRequestSchema = z.object({
  kind: stepKindSchema,
  title: createTextSchema(MAX_NAME_LENGTH, { minLength: 0 }),
  instructions: noteSchema,
  weekdays: weekdaysSchema,
});

export const stepContentSchema = stepContentRequestSchema.extend({ instructions: z.string() });

const draftFoodSchema = z.object({
  foodId: idSchema,
  category: foodCategorySchema,
  targetLevel: levelSchema,
  chainFromFoodId: optionalIdSchema,
});

const draftStepSchema = stepContentRequestSchema.extend({
  seriesId: idSchema,
  foodId: optionalIdSchema,
});

export const saveDraftRequestSchema = z
  .object({
    profileId: idSchema,
    revision: revisionSchema,
    routineText: routineTextSchema,
    foods: z
      .array(draftFoodSchema)
      .max(MAX_FOODS_PER_PLAN)
      .refine(
        (foods) => hasUniqueValues(foods.map((food) => food.foodId)),
        'foodId must be unique',
      ),
    steps: z
      .array(draftStepSchema)
      .max(MAX_STEPS_PER_PLAN)
      .refine(
        (steps) => hasUniqueValues(steps.map((step) => step.seriesId)),
        'seriesId must be unique',
      ),
  })
  .openapi('SaveDraftRequest');

export const publishPlanRequestSchema = z
  .object({ profileId: idSchema, revision: revisionSchema })
  .openapi('PublishPlanRequest');

export const discardDraftQuerySchema = z.object({
  profileId: idSchema,
  revision: z.string().regex(/^\d+$/).transform(Number).pipe(revisionSchema),
});

const planFoodSchema = draftFoodSchema
  .extend({ id: idSchema, name: z.string(), chainFromFoodId: idSchema.nullable() })
  .openapi('PlanFood');

const planStepSchema = stepContentSchema
  .extend({ id: idSchema, seriesId: idSchema, foodId: idSchema.nullable(), order: z.int() })
  .openapi('PlanStep');

export const planSchema = z
  .object({
    id: idSchema,
    profileId: idSchema,
    version: z.int(),
    revision: revisionSchema,
    status: z.enum(planStatusEnum.enumValues),
    routineText: z.string(),
    effectiveDate: dateSchema.nullable(),
    updatedAt: timestampSchema,
    foods: z.array(planFoodSchema),
    steps: z.array(planStepSchema),
  })
  .openapi('Plan');

export const planDraftSchema = z
  .object({
    ...planSchema.shape,
    id: idSchema.nullable(),
    updatedAt: timestampSchema.nullable(),
    activePlan: z.union([planSchema, z.null()]),
  })
  .openapi('PlanDraft', { description: 'id and updatedAt are null until the draft is saved.' });

const planVersionSchema = z
  .object({
    id: idSchema,
    version: z.int(),
    status: z.enum(['active', 'superseded']),
    effectiveDate: dateSchema,
    updatedAt: timestampSchema,
    authorName: z.string().nullable(),
    foodCount: z.int(),
    stepCount: z.int(),
  })
  .openapi('PlanVersion');

export const planVersionPageSchema = createPageSchema(planVersionSchema, 'PlanVersionPage');

export const planPageQuerySchema = createPageQuerySchema(z.int32().min(1)).extend({
  profileId: idSchema,
});

const planProblemSchema = z
  .object({
    code: z.enum(PROBLEM_CODES),
    foodId: idSchema.nullable(),
    seriesId: idSchema.nullable(),
  })
  .openapi('PlanProblem', { description: 'foodId identifies a plan food, or seriesId a step.' });

export const publishErrorSchema = z
  .object({
    error: z.object({
      code: z.literal('plan_invalid'),
      message: z.string(),
      problems: z.array(planProblemSchema),
    }),
  })
  .openapi('PublishError');

import { z } from '@hono/zod-openapi';
import { idSchema, levelSchema, nameSchema, timestampSchema } from '../common/fields.js';
import { MAX_FOODS_PER_PLAN, MAX_STEPS_PER_PLAN } from '../common/limits.js';
import { createPageSchema } from '../common/pagination.js';
import { normalizeText } from '../common/text.js';
import { foodNameSchema, optionalFoodNameSchema } from '../foods/schemas.js';
import {
  foodCategorySchema,
  hasUniqueValues,
  revisionSchema,
  routineTextSchema,
  stepContentRequestSchema,
  stepContentSchema,
} from '../plans/schemas.js';

const templateFoodRequestSchema = z.object({
  name: foodNameSchema,
  category: foodCategorySchema,
  targetLevel: levelSchema,
  chainFromName: optionalFoodNameSchema,
});

export const createTemplateRequestSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    routineText: routineTextSchema,
    foods: z
      .array(templateFoodRequestSchema)
      .max(MAX_FOODS_PER_PLAN)
      .refine(
        (foods) => hasUniqueValues(foods.map((food) => normalizeText(food.name))),
        'name must be unique, ignoring case, accents and extra spaces',
      ),
    steps: z
      .array(stepContentRequestSchema.extend({ foodName: optionalFoodNameSchema }))
      .max(MAX_STEPS_PER_PLAN),
  })
  .openapi('CreatePlanTemplateRequest');

const templateFoodSchema = templateFoodRequestSchema
  .extend({ chainFromName: z.string().nullable() })
  .openapi('PlanTemplateFood');

const templateStepSchema = stepContentSchema
  .extend({ foodName: z.string().nullable() })
  .openapi('PlanTemplateStep');

export const templateSchema = z
  .object({
    id: idSchema,
    clinicId: idSchema,
    name: z.string(),
    routineText: z.string(),
    foods: z.array(templateFoodSchema),
    steps: z.array(templateStepSchema),
    authorName: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .openapi('PlanTemplate');

export const templatePageSchema = createPageSchema(templateSchema, 'PlanTemplatePage');

export const applyTemplateRequestSchema = z
  .object({ profileId: idSchema, revision: revisionSchema })
  .openapi('ApplyPlanTemplateRequest');

import { z } from '@hono/zod-openapi';
import {
  dateSchema,
  idSchema,
  levelSchema,
  optionalIdSchema,
  timestampSchema,
} from '../common/fields.js';
import { MAX_FOODS_PER_MEAL } from '../common/limits.js';
import { createPageQuerySchema, createPageSchema } from '../common/pagination.js';
import { mealTypeEnum } from '../db/schema/index.js';
import { entryRequestSchema, entrySchema } from '../entries/schemas.js';
import { optionalFoodNameSchema } from '../foods/schemas.js';

export const mealTypeSchema = z.enum(mealTypeEnum.enumValues);
const calmnessSchema = z.int().min(1).max(5);

const mealFoodRequestSchema = z
  .object({ foodId: optionalIdSchema, freeName: optionalFoodNameSchema, level: levelSchema })
  .refine((food) => Boolean(food.foodId ?? food.freeName), 'must have foodId or freeName');

export const mealLogRequestSchema = entryRequestSchema
  .extend({
    mealType: mealTypeSchema,
    calmness: calmnessSchema,
    foods: z.array(mealFoodRequestSchema).max(MAX_FOODS_PER_MEAL),
    photoId: optionalIdSchema,
  })
  .openapi('MealLogRequest');

export const mealLogSchema = entrySchema
  .extend({
    mealType: mealTypeSchema,
    calmness: calmnessSchema,
    foods: z.array(z.object({ foodId: idSchema, name: z.string(), level: levelSchema })),
    photoId: idSchema.nullable(),
    photoUrl: z.string().nullable(),
  })
  .openapi('MealLog');

export const mealLogPageSchema = createPageSchema(mealLogSchema, 'MealLogPage');

export const mealLogPageQuerySchema = createPageQuerySchema(
  z.object({ date: dateSchema, recordedAt: timestampSchema.pipe(z.coerce.date()), id: idSchema }),
).extend({ profileId: idSchema });

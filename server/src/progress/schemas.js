import { z } from '@hono/zod-openapi';
import { idSchema, levelSchema } from '../common/fields.js';
import { diaryKindEnum } from '../db/schema/index.js';
import { foodCategorySchema } from '../plans/schemas.js';

export const countSchema = z.int().min(0);

/** A mean of scores from 1 to 5, to one decimal. */
export const averageSchema = z.number().min(1).max(5).nullable();

export const practiceSummarySchema = z
  .object({
    doneCount: countSchema,
    scheduledCount: countSchema,
    percent: z.int().min(0).max(100).nullable().describe('Null when nothing was scheduled'),
  })
  .openapi('PracticeSummary');

export const diarySummarySchema = z
  .object({
    kind: z.enum(diaryKindEnum.enumValues).nullable().describe('Null before the first redemption'),
    average: averageSchema,
    entryCount: countSchema,
  })
  .openapi('DiarySummary');

export const diaryAuthorSchema = z.object({
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  average: averageSchema,
  entryCount: countSchema,
});

export const foodReferenceSchema = z.object({ foodId: idSchema, name: z.string() });

export const categorizedFoodSchema = foodReferenceSchema.extend({
  category: foodCategorySchema.nullable().describe('Null outside the plan'),
  targetLevel: levelSchema.nullable(),
});

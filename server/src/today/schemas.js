import { z } from '@hono/zod-openapi';
import {
  dateSchema,
  idSchema,
  levelSchema,
  optionalDateSchema,
  profileQuerySchema,
} from '../common/fields.js';
import { completionSchema } from '../completions/schemas.js';
import { diaryEntrySchema } from '../diary/schemas.js';
import { mealLogSchema, mealTypeSchema } from '../mealLogs/schemas.js';
import { planSchema } from '../plans/schemas.js';
import { foodReferenceSchema } from '../progress/schemas.js';

export const todayQuerySchema = profileQuerySchema.extend({
  date: optionalDateSchema.describe("Defaults to today in the profile's time zone"),
});

const suggestedFoodsSchema = z.array(foodReferenceSchema);

export const todaySchema = z
  .object({
    date: dateSchema,
    plan: z.union([planSchema, z.null()]),
    completions: z.array(completionSchema),
    mealLogs: z.array(mealLogSchema),
    diaryEntry: z.union([diaryEntrySchema, z.null()]),
    recentFoods: suggestedFoodsSchema,
    lastMeals: z.array(
      z.object({ mealType: mealTypeSchema, date: dateSchema, foods: suggestedFoodsSchema }),
    ),
    lastPracticeResults: z.array(
      z.object({ seriesId: idSchema, date: dateSchema, levelReached: levelSchema.nullable() }),
    ),
  })
  .openapi('Today');

import { z } from '@hono/zod-openapi';
import {
  dateSchema,
  levelSchema,
  optionalDateSchema,
  profileQuerySchema,
} from '../common/fields.js';
import {
  averageSchema,
  categorizedFoodSchema,
  countSchema,
  diaryAuthorSchema,
  diarySummarySchema,
  foodReferenceSchema,
  practiceSummarySchema,
} from '../progress/schemas.js';

export const weekQuerySchema = profileQuerySchema.extend({
  endDate: optionalDateSchema.describe("Defaults to today in the profile's time zone"),
});

const dailySummarySchema = z
  .object({
    date: dateSchema,
    mealCount: countSchema,
    averageCalmness: averageSchema,
    practice: practiceSummarySchema,
    averageDiaryScore: averageSchema,
  })
  .openapi('DailySummary');

const foodLevelsSchema = categorizedFoodSchema
  .extend({
    dailyMaxLevels: z
      .array(levelSchema.nullable())
      .describe('One item per day, oldest first; null when the food was not offered'),
  })
  .openapi('WeekFoodLevels');

const weekDiaryAuthorSchema = diaryAuthorSchema
  .extend({
    dailyScores: z
      .array(averageSchema)
      .describe('One item per day, oldest first; null on a day without an entry'),
  })
  .openapi('WeekDiaryAuthor');

export const weekSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema,
    practice: practiceSummarySchema,
    calmness: z.object({ average: averageSchema, previousAverage: averageSchema }),
    diary: diarySummarySchema,
    diaryAuthors: z
      .array(weekDiaryAuthorSchema)
      .describe('Ordered by name. Deleted accounts form one author, whose authorId is null'),
    levelIncreases: z
      .array(foodReferenceSchema.extend({ previousMaxLevel: levelSchema, maxLevel: levelSchema }))
      .describe("Foods whose best level is above the previous week's"),
    foodsWithoutBaseline: z
      .array(foodReferenceSchema.extend({ maxLevel: levelSchema }))
      .describe('Foods with no level in the previous week, except safe foods'),
    foodLevels: z.array(foodLevelsSchema),
    dailySummaries: z.array(dailySummarySchema).describe('Seven days, oldest first'),
  })
  .openapi('Week');

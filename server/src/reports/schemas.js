import { z } from '@hono/zod-openapi';
import {
  dateSchema,
  idSchema,
  levelSchema,
  optionalDateSchema,
  profileQuerySchema,
} from '../common/fields.js';
import { MAX_REPORT_DAYS } from '../common/limits.js';
import { mealTypeSchema } from '../mealLogs/schemas.js';
import { ageBandSchema } from '../profiles/schemas.js';
import {
  averageSchema,
  categorizedFoodSchema,
  countSchema,
  diaryAuthorSchema,
  diarySummarySchema,
  foodReferenceSchema,
  practiceSummarySchema,
} from '../progress/schemas.js';

export const MAX_REPORT_NOTES = 500;

export const visitReportQuerySchema = profileQuerySchema.extend({
  startDate: optionalDateSchema.describe(
    `Defaults to the last publish on or before endDate, else to activatedDate, within ${MAX_REPORT_DAYS} days`,
  ),
  endDate: optionalDateSchema.describe("Defaults to today in the profile's time zone"),
});

const practiceCountsShape = {
  ...practiceSummarySchema.shape,
  skippedCount: countSchema,
  notRecordedCount: countSchema,
};

const reportStepSchema = z
  .object({ seriesId: idSchema, title: z.string(), foodName: z.string(), ...practiceCountsShape })
  .openapi('ReportStep');

const reportFoodSchema = categorizedFoodSchema
  .extend({
    offerCount: countSchema,
    firstLevel: levelSchema,
    bestLevel: levelSchema,
    lastLevel: levelSchema,
  })
  .openapi('ReportFood');

const reportNoteSchema = z
  .object({
    source: z.enum(['meal', 'completion', 'diary']),
    date: dateSchema,
    text: z.string(),
    authorName: z.string().nullable(),
    mealType: mealTypeSchema.nullable(),
    stepTitle: z.string().nullable(),
  })
  .openapi('ReportNote');

export const visitReportSchema = z
  .object({
    profile: z.object({
      id: idSchema,
      displayName: z.string(),
      ageBand: ageBandSchema,
    }),
    startDate: dateSchema,
    endDate: dateSchema,
    dayCount: countSchema,
    planVersions: z
      .array(z.object({ version: z.int(), effectiveDate: dateSchema }))
      .describe('The versions in effect on a day of the range, oldest first'),
    practice: z.object({ ...practiceCountsShape, steps: z.array(reportStepSchema) }),
    calmness: z.object({
      average: averageSchema,
      mealCount: countSchema,
      mealDayCount: countSchema.describe('Days with at least one meal'),
    }),
    diary: z.object({ ...diarySummarySchema.shape, authors: z.array(diaryAuthorSchema) }),
    foods: z.array(reportFoodSchema).describe('The foods offered in the range'),
    newSafeFoods: z
      .array(foodReferenceSchema.extend({ date: dateSchema }))
      .describe('Explore or chain foods that became safe in the range and were not moved back'),
    notes: z.array(reportNoteSchema).describe(`The latest ${MAX_REPORT_NOTES} notes, oldest first`),
    noteCount: countSchema.describe('All notes of the range'),
  })
  .openapi('VisitReport');

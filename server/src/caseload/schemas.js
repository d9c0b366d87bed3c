import { z } from '@hono/zod-openapi';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  ignoreEmptyString,
  levelSchema,
} from '../common/fields.js';
import { MAX_NAME_LENGTH } from '../common/limits.js';
import { createPageQuerySchema } from '../common/pagination.js';
import { ageBandSchema, profileStatusSchema, subjectTypeSchema } from '../profiles/schemas.js';
import { countSchema, foodReferenceSchema, practiceSummarySchema } from '../progress/schemas.js';

const cursorSchema = z.object({
  id: idSchema,
  hasReviewReason: z.boolean(),
  hasMessageOrDiaryReason: z.boolean(),
});

export const caseloadPageQuerySchema = createPageQuerySchema(cursorSchema).extend({
  status: ignoreEmptyString(profileStatusSchema.optional()).describe(
    'Defaults to active and invited profiles',
  ),
  search: createTextSchema(MAX_NAME_LENGTH, { minLength: 0 })
    .default('')
    .describe('Part of displayName; case and accents are ignored'),
});

const reviewReasonSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('unreadMessages'), count: countSchema }),
    z.object({ type: z.literal('noActivePlan') }),
    z.object({
      type: z.literal('noRecentLog'),
      dayCount: countSchema.describe('Days since lastLogDate, else since activatedDate'),
    }),
    z.object({
      type: z.literal('highStress'),
      dayCount: countSchema.describe(
        "Of the last 7 days, those with one member's stress at 4 or 5",
      ),
    }),
    z.object({
      type: z.literal('lowMood'),
      dayCount: countSchema.describe('Of the last 7 days, those with a mood of 1 or 2'),
    }),
    z.object({
      type: z.literal('targetReached'),
      foods: z.array(foodReferenceSchema.extend({ targetLevel: levelSchema })),
    }),
  ])
  .openapi('ReviewReason');

const caseloadItemSchema = z
  .object({
    id: idSchema.describe("The profile's id"),
    displayName: z.string(),
    ageBand: ageBandSchema,
    subjectType: subjectTypeSchema.nullable(),
    status: profileStatusSchema,
    timeZone: z.string(),
    activatedDate: dateSchema.nullable(),
    today: dateSchema.describe("In the profile's time zone"),
    activePlanVersion: z.int().nullable(),
    lastLogDate: dateSchema.nullable().describe('Of the latest meal or completion'),
    unreadCount: countSchema,
    reviewReasons: z.array(reviewReasonSchema),
    practice: practiceSummarySchema,
    activity: z
      .array(z.object({ date: dateSchema, hasLog: z.boolean() }))
      .describe('The last 7 days, oldest first'),
  })
  .openapi('CaseloadItem');

export const caseloadPageSchema = z
  .object({
    items: z.array(caseloadItemSchema),
    nextCursor: z.string().nullable(),
    totalCount: countSchema.describe('Profiles that match status and search, on all pages'),
    reviewCount: countSchema.describe('Of those, the profiles with a review reason'),
  })
  .openapi('CaseloadPage');

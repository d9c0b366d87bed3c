import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema } from '../common/fields.js';
import { createPageQuerySchema, createPageSchema } from '../common/pagination.js';
import { completionSchema } from '../completions/schemas.js';
import { diaryEntrySchema } from '../diary/schemas.js';
import { mealLogSchema } from '../mealLogs/schemas.js';

export const historyPageQuerySchema = createPageQuerySchema(dateSchema).extend({
  profileId: idSchema,
});

const scheduledPracticeSchema = z
  .object({
    date: dateSchema,
    seriesId: idSchema,
    title: z.string(),
    foodId: idSchema,
    foodName: z.string(),
    state: z.enum(['done', 'skipped', 'notRecorded']).describe('done if any member did it'),
  })
  .openapi('ScheduledPractice');

const historyDaySchema = z
  .object({
    date: dateSchema,
    mealLogs: z.array(mealLogSchema),
    completions: z.array(completionSchema).describe("Every member's, of every step kind"),
    scheduledPractice: z.array(scheduledPracticeSchema),
    diaryEntry: z.union([diaryEntrySchema, z.null()]).describe("The caller's own"),
  })
  .openapi('HistoryDay');

export const historyPageSchema = createPageSchema(historyDaySchema, 'HistoryPage');

import { z } from '@hono/zod-openapi';
import { createTextSchema, dateSchema, idSchema } from '../common/fields.js';
import { MAX_TAG_LENGTH } from '../common/limits.js';
import { createPageQuerySchema, createPageSchema } from '../common/pagination.js';
import { diaryKindEnum } from '../db/schema/index.js';
import { entryRequestSchema, entrySchema } from '../entries/schemas.js';

const MAX_TAGS_PER_ENTRY = 3;

const scoreSchema = z.int().min(1).max(5).describe('Stress 5 is most stressed; mood 5 is best');

export const diaryEntrySchema = entrySchema
  .extend({ kind: z.enum(diaryKindEnum.enumValues), score: scoreSchema, tags: z.array(z.string()) })
  .openapi('DiaryEntry');

export const diaryEntryRequestSchema = entryRequestSchema
  .omit({ date: true })
  .extend({
    score: scoreSchema,
    tags: z
      .array(createTextSchema(MAX_TAG_LENGTH))
      .max(MAX_TAGS_PER_ENTRY)
      .overwrite((tags) => [...new Set(tags)])
      .nullish(),
  })
  .openapi('DiaryEntryRequest');

export const diaryParamsSchema = z.object({ date: dateSchema });

export const diaryPageQuerySchema = createPageQuerySchema(
  z.object({ date: dateSchema, id: idSchema }),
).extend({ profileId: idSchema });

export const diaryPageSchema = createPageSchema(diaryEntrySchema, 'DiaryEntryPage');

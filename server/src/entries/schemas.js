import { z } from '@hono/zod-openapi';
import {
  dateSchema,
  idSchema,
  noteSchema,
  recordedAtSchema,
  timestampSchema,
} from '../common/fields.js';

/** The request fields that the family's dated entries have in common. */
export const entryRequestSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  date: dateSchema,
  note: noteSchema,
  recordedAt: recordedAtSchema,
});

/** The response fields that the family's dated entries have in common. */
export const entrySchema = z.object({
  id: idSchema,
  profileId: idSchema,
  date: dateSchema,
  note: z.string().nullable(),
  createdBy: idSchema.nullable(),
  authorName: z.string().nullable(),
  recordedAt: timestampSchema,
});

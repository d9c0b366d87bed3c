import { z } from '@hono/zod-openapi';
import { idSchema, timestampSchema } from '../common/fields.js';
import { createPageSchema } from '../common/pagination.js';

const sessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string().nullable(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema,
    isCurrent: z.boolean(),
  })
  .openapi('Session');

export const sessionPageSchema = createPageSchema(sessionSchema, 'SessionPage');

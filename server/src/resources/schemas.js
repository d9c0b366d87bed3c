import { z } from '@hono/zod-openapi';
import { createTextSchema, idSchema, timestampSchema } from '../common/fields.js';
import { createPageQuerySchema, createPageSchema } from '../common/pagination.js';

const MAX_FILE_NAME_LENGTH = 255;

const resourceSchema = z
  .object({
    id: idSchema,
    slug: z.string().describe("The imported file's name without its extension"),
    title: z.string(),
    topic: z.string(),
    minutes: z.int().describe('Reading time'),
    body: z.string().describe('Markdown, without the title'),
    publishedAt: timestampSchema,
  })
  .openapi('Resource');

export const resourcePageSchema = createPageSchema(resourceSchema, 'ResourcePage');

export const resourcePageQuerySchema = createPageQuerySchema(
  z.object({ publishedAt: timestampSchema, slug: createTextSchema(MAX_FILE_NAME_LENGTH) }),
);

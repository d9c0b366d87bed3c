import { z } from '@hono/zod-openapi';
import { createTextSchema, idSchema, ignoreEmptyString, nameSchema } from '../common/fields.js';
import { MAX_NAME_LENGTH } from '../common/limits.js';
import { createPageQuerySchema, createPageSchema } from '../common/pagination.js';

const providerSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    specialties: z.array(z.string()),
    region: z.string(),
    telehealth: z.boolean(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    website: z.string().nullable(),
  })
  .openapi('Provider');

export const providerPageSchema = createPageSchema(providerSchema, 'ProviderPage').extend({
  totalCount: z.int().describe('The number of matching providers on all pages'),
  specialties: z.array(z.string()).describe('Every specialty in the unfiltered directory'),
  regions: z.array(z.string()).describe('Every region in the unfiltered directory'),
});

/** A blank filter matches every provider. */
const filterSchema = createTextSchema(MAX_NAME_LENGTH, { minLength: 0 }).default('');

export const providerPageQuerySchema = createPageQuerySchema(
  z.object({ name: nameSchema, id: idSchema }),
).extend({
  search: filterSchema.describe('Words that the name must contain, ignoring case and accents'),
  specialty: filterSchema,
  region: filterSchema,
  telehealth: ignoreEmptyString(
    z
      .enum(['true', 'false'])
      .transform((text) => text === 'true')
      .optional(),
  ),
});

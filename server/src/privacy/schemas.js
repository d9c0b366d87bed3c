import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema, timestampSchema } from '../common/fields.js';
import { createPageQuerySchema, createPageSchema } from '../common/pagination.js';
import { roleEnum } from '../db/schema/index.js';

const profileViewSchema = z
  .object({
    date: dateSchema.describe("The day in the profile's time zone"),
    viewerId: idSchema.nullable().describe('Null for deleted accounts, which share one row a day'),
    viewerName: z.string().nullable(),
    viewerTitle: z.string().nullable(),
    viewerRole: z.enum(roleEnum.enumValues),
    lastViewedAt: timestampSchema,
  })
  .openapi('ProfileView');

export const profileViewPageSchema = createPageSchema(profileViewSchema, 'ProfileViewPage');

export const profileViewPageQuerySchema = createPageQuerySchema(
  z.object({ lastViewedAt: timestampSchema, viewerKey: idSchema }),
).extend({ profileId: idSchema });

import { z } from '@hono/zod-openapi';
import { enteredCodeSchema, idSchema, timestampSchema, timeZoneSchema } from '../common/fields.js';
import { createPageSchema, creationPageQuerySchema } from '../common/pagination.js';
import { inviteStatusEnum } from '../db/schema/index.js';
import { subjectTypeSchema } from '../profiles/schemas.js';

export const inviteSchema = z
  .object({
    id: idSchema,
    profileId: idSchema,
    code: z.string(),
    status: z.enum(inviteStatusEnum.enumValues),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
    redeemedAt: timestampSchema.nullable(),
    redeemedBy: idSchema.nullable(),
  })
  .openapi('Invite');

export const inviteRequestSchema = z.object({ profileId: idSchema }).openapi('InviteRequest');

export const invitePageSchema = createPageSchema(inviteSchema, 'InvitePage');
export const invitePageQuerySchema = creationPageQuerySchema.extend({ profileId: idSchema });

export const redemptionRequestSchema = z
  .object({
    // A code of the wrong format passes validation, so that it is "not recognised" like any other.
    code: enteredCodeSchema,
    subjectType: subjectTypeSchema,
    timeZone: timeZoneSchema,
    isSubjectTypeConfirmed: z.boolean().nullish(),
  })
  .openapi('RedemptionRequest');

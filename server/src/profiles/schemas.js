import { z } from '@hono/zod-openapi';
import { clinicianSchema, clinicSchema } from '../clinics/schemas.js';
import {
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  timestampSchema,
  timeZoneSchema,
} from '../common/fields.js';
import { ageBandEnum, profileStatusEnum, subjectTypeEnum } from '../db/schema/index.js';

export const subjectTypeSchema = z.enum(subjectTypeEnum.enumValues);
export const ageBandSchema = z.enum(ageBandEnum.enumValues);

export const profileStatusSchema = z.enum(profileStatusEnum.enumValues);

const memberSchema = z
  .object({
    id: idSchema,
    name: z.string().nullable(),
    email: z.string().nullable().describe('Null unless the caller is a clinician'),
    joinedAt: timestampSchema,
  })
  .openapi('Member');

export const profileSchema = z
  .object({
    id: idSchema,
    clinicId: idSchema,
    displayName: z.string(),
    subjectType: subjectTypeSchema.nullable(),
    ageBand: ageBandSchema,
    status: profileStatusSchema,
    ownerUserId: idSchema.nullable(),
    clinicianIds: z.array(idSchema),
    timeZone: z.string(),
    activatedDate: dateSchema.nullable(),
    clinic: clinicSchema,
    clinicians: z.array(clinicianSchema),
    safetyNote: z.string().nullable(),
    members: z.array(memberSchema),
  })
  .openapi('Profile');

export const profileDetailSchema = z
  .object({
    ...profileSchema.shape,
    activePlanVersion: z.int().nullable(),
    unreadCount: z.int().min(0).describe("The caller's unread messages"),
  })
  .openapi('ProfileDetail');

export const profileRequestSchema = z
  .object({
    id: idSchema,
    displayName: nameSchema,
    ageBand: ageBandSchema,
    timeZone: timeZoneSchema,
    subjectType: subjectTypeSchema.nullish().describe('The first redemption overwrites it'),
    safetyNote: noteSchema,
  })
  .openapi('ProfileRequest');

/** For a field that cannot be cleared, null means unchanged. */
function ignoreNull(schema) {
  return schema.nullish().overwrite((value) => value ?? undefined);
}

export const profileUpdateSchema = z
  .object({
    displayName: ignoreNull(nameSchema),
    ageBand: ignoreNull(ageBandSchema),
    timeZone: ignoreNull(timeZoneSchema),
    subjectType: ignoreNull(subjectTypeSchema),
    safetyNote: noteSchema,
  })
  .openapi('ProfileUpdate');

export const profileUserParamsSchema = z.object({ id: idSchema, userId: idSchema });

import { z } from '@hono/zod-openapi';
import { optionalSignInCodeSchema } from '../auth/signInCodes.js';
import { clinicSchema } from '../clinics/schemas.js';
import { idSchema, optionalNameSchema } from '../common/fields.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../common/limits.js';
import { roleEnum } from '../db/schema/index.js';
import { profileSchema } from '../profiles/schemas.js';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    role: z.enum(roleEnum.enumValues),
    name: z.string().nullable(),
    title: z.string().nullable(),
    hasPassword: z.boolean(),
    clinic: z.union([clinicSchema, z.null()]),
  })
  .openapi('User');

export const accountSchema = z
  .object({
    user: userSchema,
    profiles: z.array(profileSchema),
    careTeamProfileIds: z.array(idSchema).describe("A clinician's profiles, of every status"),
  })
  .openapi('Account');

export const accountUpdateSchema = z
  .object({ name: optionalNameSchema, title: optionalNameSchema })
  .openapi('AccountUpdate');

export const optionalPasswordSchema = z.string().max(MAX_PASSWORD_LENGTH).nullish();

export const passwordUpdateSchema = z
  .object({
    password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
    currentPassword: optionalPasswordSchema,
    code: optionalSignInCodeSchema.describe('From POST /auth/request; counts as a new sign-in'),
  })
  .openapi('PasswordUpdate');

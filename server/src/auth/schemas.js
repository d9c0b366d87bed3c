import { z } from '@hono/zod-openapi';
import { enteredPasswordSchema, userSchema } from '../account/schemas.js';
import { emailSchema, optionalNameSchema } from '../common/fields.js';
import { signInCodeSchema } from './signInCodes.js';

export const signInRequestSchema = z.object({ email: emailSchema }).openapi('SignInRequest');

export const credentialsSchema = z
  .object({
    email: emailSchema,
    code: signInCodeSchema.nullish(),
    password: enteredPasswordSchema.nullish(),
    deviceName: optionalNameSchema,
  })
  .refine(
    ({ code, password }) => Boolean(code) !== Boolean(password),
    'must have exactly one of code and password',
  )
  .openapi('Credentials');

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .openapi('SignInResult');

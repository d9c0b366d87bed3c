import { z } from '@hono/zod-openapi';
import { optionalPasswordSchema, userSchema } from '../account/schemas.js';
import { emailSchema, optionalNameSchema } from '../common/fields.js';
import { optionalSignInCodeSchema } from './signInCodes.js';

export const signInRequestSchema = z.object({ email: emailSchema }).openapi('SignInRequest');

export const credentialsSchema = z
  .object({
    email: emailSchema,
    code: optionalSignInCodeSchema,
    password: optionalPasswordSchema,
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

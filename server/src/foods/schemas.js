import { z } from '@hono/zod-openapi';
import { idSchema, ignoreEmptyString, nameSchema } from '../common/fields.js';
import { normalizeText } from '../common/text.js';

export const foodNameSchema = nameSchema.refine(
  (name) => normalizeText(name) !== '',
  'must contain a character other than an accent or a space',
);

export const optionalFoodNameSchema = ignoreEmptyString(foodNameSchema.nullish());

export const foodSchema = z
  .object({ id: idSchema, profileId: idSchema, name: z.string() })
  .openapi('Food');

export const createFoodRequestSchema = z
  .object({ profileId: idSchema, name: foodNameSchema })
  .openapi('CreateFoodRequest');

export const renameFoodRequestSchema = z
  .object({ name: foodNameSchema })
  .openapi('RenameFoodRequest');

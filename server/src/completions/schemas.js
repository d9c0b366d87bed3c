import { z } from '@hono/zod-openapi';
import { idSchema, ignoreEmptyString, levelSchema } from '../common/fields.js';
import { completionStateEnum } from '../db/schema/index.js';
import { entryRequestSchema, entrySchema } from '../entries/schemas.js';
import { stepKindSchema } from '../plans/schemas.js';

const stateSchema = z.enum(completionStateEnum.enumValues);

export const completionRequestSchema = entryRequestSchema
  .extend({
    stepId: idSchema,
    state: stateSchema,
    levelReached: ignoreEmptyString(levelSchema.nullish()),
  })
  .openapi('CompletionRequest');

export const completionSchema = entrySchema
  .extend({
    stepId: idSchema,
    seriesId: idSchema,
    state: stateSchema,
    levelReached: levelSchema.nullable(),
    stepKind: stepKindSchema,
    stepTitle: z.string(),
    foodId: idSchema.nullable(),
    foodName: z.string().nullable(),
  })
  .openapi('Completion');

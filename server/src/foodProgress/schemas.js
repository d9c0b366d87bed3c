import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema, levelSchema } from '../common/fields.js';
import { createPageQuerySchema, createPageSchema } from '../common/pagination.js';
import { mealTypeSchema } from '../mealLogs/schemas.js';
import { categorizedFoodSchema, countSchema } from '../progress/schemas.js';

export const RECENT_PERIOD_DAYS = 14;
export const MAX_CHART_DAYS = 366;
export const RECENT_OFFER_COUNT = 20;

export const foodProgressPageQuerySchema = createPageQuerySchema(idSchema).extend({
  profileId: idSchema,
});

const foodProgressShape = {
  ...categorizedFoodSchema.shape,
  chainFromFoodId: idSchema.nullable(),
  offerCount: countSchema,
  bestLevel: levelSchema.nullable(),
  bestRecentLevel: levelSchema.nullable().describe(`Over the last ${RECENT_PERIOD_DAYS} days`),
  firstOfferDate: dateSchema.nullable(),
  lastOfferDate: dateSchema.nullable(),
};

const foodProgressSchema = z.object(foodProgressShape).openapi('FoodProgress');

export const foodProgressPageSchema = createPageSchema(foodProgressSchema, 'FoodProgressPage');

const foodOfferSchema = z
  .object({
    source: z.enum(['meal', 'practice']),
    entryId: idSchema.describe('The id of the meal log or the completion'),
    date: dateSchema,
    level: levelSchema,
    mealType: mealTypeSchema.nullable(),
    stepTitle: z.string().nullable(),
    note: z.string().nullable(),
  })
  .openapi('FoodOffer');

export const foodDetailSchema = z
  .object({
    ...foodProgressShape,
    dailyLevels: z
      .array(z.object({ date: dateSchema, level: levelSchema }))
      .describe(`The best level on the latest ${MAX_CHART_DAYS} days with an offer, oldest first`),
    chain: z
      .array(foodProgressSchema)
      .describe('Its sources, the food and the foods chained from it; empty outside a chain'),
    recentOffers: z
      .array(foodOfferSchema)
      .describe(`The latest ${RECENT_OFFER_COUNT} offers, newest first`),
  })
  .openapi('FoodDetail');

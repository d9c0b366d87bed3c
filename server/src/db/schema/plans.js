import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { clinics } from './accounts.js';
import { checkRange, timestamptz } from './columns.js';
import { profiles } from './profiles.js';
import { referenceAuthor } from './references.js';

export const planStatusEnum = pgEnum('plan_status', ['draft', 'active', 'superseded']);
export const foodCategoryEnum = pgEnum('food_category', ['safe', 'explore', 'chain']);
export const stepKindEnum = pgEnum('step_kind', ['routine', 'practice', 'safe', 'note']);

/** A food belongs to the profile, so its history spans plan versions. */
export const foods = pgTable(
  'foods',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    profileId: uuid('profile_id')
      .notNull()
      .references(() => profiles.id),
    name: text('name').notNull(),
    normalizedName: text('normalized_name').notNull(),
  },
  (table) => [unique('foods_name_unique').on(table.profileId, table.normalizedName)],
);

export const plans = pgTable(
  'plans',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    profileId: uuid('profile_id')
      .notNull()
      .references(() => profiles.id),
    version: integer('version').notNull(),
    // The value of profiles.planRevision after the last save or the publish.
    revision: integer('revision').notNull(),
    status: planStatusEnum('status').notNull(),
    routineText: text('routine_text').notNull().default(''),
    effectiveDate: date('effective_date'),
    // Identifies the request that produced revision, to tell its retry from a conflict.
    requestHash: text('request_hash'),
    // In a published version: who published it, and when.
    updatedBy: referenceAuthor('updated_by'),
    updatedAt: timestamptz('updated_at').notNull(),
  },
  (table) => [
    unique('plans_version_unique').on(table.profileId, table.version),
    uniqueIndex('plans_draft_unique')
      .on(table.profileId)
      .where(sql`${table.status} = 'draft'`),
    uniqueIndex('plans_active_unique')
      .on(table.profileId)
      .where(sql`${table.status} = 'active'`),
    check(
      'plans_published_has_effective_date',
      sql`(${table.status} = 'draft') = (${table.effectiveDate} is null)`,
    ),
  ],
);

export const planFoods = pgTable(
  'plan_foods',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    planId: uuid('plan_id')
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    foodId: uuid('food_id')
      .notNull()
      .references(() => foods.id),
    category: foodCategoryEnum('category').notNull(),
    targetLevel: smallint('target_level').notNull(),
    chainFromFoodId: uuid('chain_from_food_id').references(() => foods.id),
    order: smallint('sort_order').notNull(),
  },
  (table) => [
    unique('plan_foods_food_unique').on(table.planId, table.foodId),
    checkRange('plan_foods_target_level_range', table.targetLevel, 0, 5),
  ],
);

export const planSteps = pgTable(
  'plan_steps',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    planId: uuid('plan_id')
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    // Shared by the versions of one step. Clients choose it, so it is unique only within a profile.
    seriesId: uuid('series_id').notNull(),
    kind: stepKindEnum('kind').notNull(),
    title: text('title').notNull(),
    instructions: text('instructions').notNull().default(''),
    foodId: uuid('food_id').references(() => foods.id),
    // ISO weekdays: Monday is 1.
    weekdays: smallint('weekdays').array().notNull(),
    order: smallint('sort_order').notNull(),
  },
  (table) => [
    unique('plan_steps_series_unique').on(table.planId, table.seriesId),
    index('plan_steps_food_index').on(table.foodId),
    check('plan_steps_weekdays_range', sql`${table.weekdays} <@ '{1,2,3,4,5,6,7}'`),
  ],
);

/** foods and steps refer to foods by name, so a template holds no id of any profile. */
export const planTemplates = pgTable(
  'plan_templates',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    clinicId: uuid('clinic_id')
      .notNull()
      .references(() => clinics.id),
    name: text('name').notNull(),
    routineText: text('routine_text').notNull().default(''),
    foods: jsonb('foods').notNull(),
    steps: jsonb('steps').notNull(),
    createdBy: referenceAuthor('created_by'),
    createdAt: timestamptz('created_at').notNull().defaultNow(),
  },
  (table) => [index('plan_templates_clinic_index').on(table.clinicId, table.createdAt, table.id)],
);

import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';

export const resources = pgTable(
  'resources',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    // Identifies the article across repeated imports.
    slug: text('slug').notNull().unique(),
    title: text('title').notNull(),
    topic: text('topic').notNull(),
    minutes: integer('minutes').notNull(),
    body: text('body').notNull(),
    publishedAt: timestamptz('published_at').notNull(),
  },
  (table) => [check('resources_minutes_positive', sql`${table.minutes} > 0`)],
);

export const providers = pgTable(
  'providers',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    name: text('name').notNull(),
    normalizedName: text('normalized_name').notNull(),
    specialties: text('specialties').array().notNull(),
    region: text('region').notNull(),
    telehealth: boolean('telehealth').notNull(),
    phone: text('phone'),
    email: text('email'),
    website: text('website'),
  },
  // Identifies the practice across repeated imports.
  (table) => [unique('providers_name_region_unique').on(table.normalizedName, table.region)],
);

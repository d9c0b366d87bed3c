import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';

export const roleEnum = pgEnum('user_role', ['family', 'clinician']);
export const pushPlatformEnum = pgEnum('push_platform', ['ios', 'android']);

export const clinics = pgTable(
  'clinics',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    name: text('name').notNull(),
    region: text('region').notNull(),
    replyHours: text('reply_hours'),
    createdAt: timestamptz('created_at').notNull().defaultNow(),
  },
  // Operator commands identify a clinic by name.
  (table) => [uniqueIndex('clinics_name_unique').on(sql`lower(${table.name})`)],
);

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    // Trimmed and in lower case.
    email: text('email').notNull().unique(),
    role: roleEnum('role').notNull().default('family'),
    name: text('name'),
    title: text('title'),
    clinicId: uuid('clinic_id').references(() => clinics.id),
    passwordHash: text('password_hash'),
    disabledAt: timestamptz('disabled_at'),
    createdAt: timestamptz('created_at').notNull().defaultNow(),
  },
  (table) => [
    index('users_clinic_index').on(table.clinicId),
    check(
      'users_clinic_matches_role',
      sql`(${table.role} = 'clinician') = (${table.clinicId} is not null)`,
    ),
  ],
);

/** Keyed by address because the account may not exist yet. A new code replaces the previous one. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text('email').primaryKey(),
    codeHash: text('code_hash').notNull(),
    attemptCount: integer('attempt_count').notNull().default(0),
    expiresAt: timestamptz('expires_at').notNull(),
  },
  (table) => [index('sign_in_codes_expiry_index').on(table.expiresAt)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text('token_hash').notNull().unique(),
    deviceName: text('device_name'),
    createdAt: timestamptz('created_at').notNull(),
    lastUsedAt: timestamptz('last_used_at').notNull(),
    expiresAt: timestamptz('expires_at').notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

/** A token belongs to one session, so signing out removes it. */
export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid('session_id')
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text('token').notNull().unique(),
  platform: pushPlatformEnum('platform').notNull(),
  // The APNs topic; only the iOS app sends it.
  bundleId: text('bundle_id'),
  createdAt: timestamptz('created_at').notNull().defaultNow(),
});

import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { clinics } from './accounts.js';
import { timestamptz } from './columns.js';
import { referenceAuthor, referenceOwner } from './references.js';

export const subjectTypeEnum = pgEnum('subject_type', ['self', 'dependent']);
export const ageBandEnum = pgEnum('age_band', ['child', 'teen', 'adult']);
export const profileStatusEnum = pgEnum('profile_status', ['invited', 'active', 'archived']);
export const inviteStatusEnum = pgEnum('invite_status', ['open', 'redeemed', 'expired', 'revoked']);

export const profiles = pgTable(
  'profiles',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    clinicId: uuid('clinic_id')
      .notNull()
      .references(() => clinics.id),
    displayName: text('display_name').notNull(),
    subjectType: subjectTypeEnum('subject_type'),
    ageBand: ageBandEnum('age_band').notNull(),
    status: profileStatusEnum('status').notNull().default('invited'),
    timeZone: text('time_zone').notNull(),
    activatedDate: date('activated_date'),
    safetyNote: text('safety_note'),
    // Incremented by every change to the profile's plans, and never reset.
    planRevision: integer('plan_revision').notNull().default(0),
    createdAt: timestamptz('created_at').notNull().defaultNow(),
  },
  (table) => [
    index('profiles_clinic_index').on(table.clinicId),
    check(
      'profiles_active_is_redeemed',
      sql`${table.status} <> 'active' or (${table.subjectType} is not null and ${table.activatedDate} is not null)`,
    ),
  ],
);

export const profileMembers = pgTable(
  'profile_members',
  {
    profileId: uuid('profile_id')
      .notNull()
      .references(() => profiles.id),
    userId: referenceOwner('user_id'),
    // Join order, which stays total when two joinedAt values are equal.
    sequence: bigint('sequence', { mode: 'number' }).generatedAlwaysAsIdentity(),
    joinedAt: timestamptz('joined_at').notNull(),
    // The member reads the messages with a greater sequence. It is 0 for the first member.
    visibleAfterSequence: bigint('visible_after_sequence', { mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.profileId, table.userId] }),
    index('profile_members_user_index').on(table.userId),
  ],
);

export const profileClinicians = pgTable(
  'profile_clinicians',
  {
    profileId: uuid('profile_id')
      .notNull()
      .references(() => profiles.id),
    userId: referenceOwner('user_id'),
    createdAt: timestamptz('created_at').notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.profileId, table.userId] }),
    index('profile_clinicians_user_index').on(table.userId),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    code: text('code').notNull().unique(),
    profileId: uuid('profile_id')
      .notNull()
      .references(() => profiles.id),
    // An open invite past expiresAt is expired; no job rewrites the column.
    status: inviteStatusEnum('status').notNull().default('open'),
    expiresAt: timestamptz('expires_at').notNull(),
    createdBy: referenceAuthor('created_by'),
    createdAt: timestamptz('created_at').notNull().defaultNow(),
    redeemedBy: referenceAuthor('redeemed_by'),
    redeemedAt: timestamptz('redeemed_at'),
  },
  (table) => [
    index('invites_profile_index').on(table.profileId, table.createdAt, table.id),
    check('invites_code_format', sql`${table.code} ~ '^[2-9A-HJ-NP-Z]{8}$'`),
  ],
);

import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { roleEnum } from './accounts.js';
import { timestamptz } from './columns.js';
import { referenceAuthor } from './references.js';

export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint('id', { mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    userId: referenceAuthor('user_id'),
    userRole: roleEnum('user_role').notNull(),
    // No foreign key: a refused request can name a profile that does not exist.
    profileId: uuid('profile_id').notNull(),
    action: text('action').notNull(),
    isWrite: boolean('is_write').notNull(),
    isAllowed: boolean('is_allowed').notNull(),
    occurredAt: timestamptz('occurred_at').notNull(),
  },
  (table) => [
    index('audit_events_profile_index').on(table.profileId, table.occurredAt, table.id),
    index('audit_events_user_index').on(table.userId),
  ],
);

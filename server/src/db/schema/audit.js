import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { roleEnum } from './accounts.js';
import { timestamptz } from './columns.js';
import { referenceAuthor } from './references.js';

/** `userId`, or the nil UUID for a deleted account, so that an index scan can match it with `=`. */
export function buildViewerKey(userId) {
  return sql`coalesce(${userId}, '00000000-0000-0000-0000-000000000000')`;
}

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
    index('audit_events_viewer_index')
      .on(table.profileId, buildViewerKey(table.userId), table.occurredAt)
      .where(sql`${table.isAllowed}`),
    index('audit_events_user_index').on(table.userId),
  ],
);

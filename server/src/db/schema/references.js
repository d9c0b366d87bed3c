import { uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';

/** Becomes null when the account is deleted: the record stays with the clinic. */
export function referenceAuthor(columnName) {
  return uuid(columnName).references(() => users.id, { onDelete: 'set null' });
}

/** The row is deleted together with the account. */
export function referenceOwner(columnName) {
  return uuid(columnName)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

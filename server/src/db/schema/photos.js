import { index, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from './columns.js';
import { profiles } from './profiles.js';
import { referenceAuthor } from './references.js';

export const photos = pgTable(
  'photos',
  {
    id: uuid('id').primaryKey(),
    profileId: uuid('profile_id')
      .notNull()
      .references(() => profiles.id),
    // Both are JPEG without metadata.
    bytes: bytea('bytes').notNull(),
    thumbnail: bytea('thumbnail').notNull(),
    createdBy: referenceAuthor('created_by'),
    createdAt: timestamptz('created_at').notNull().defaultNow(),
  },
  (table) => [
    // The target of the foreign keys that keep a photo within its profile.
    unique('photos_profile_unique').on(table.profileId, table.id),
    index('photos_author_index').on(table.createdBy),
  ],
);

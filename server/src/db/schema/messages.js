import { isNotNull, isNull } from 'drizzle-orm';
import {
  bigint,
  foreignKey,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { roleEnum } from './accounts.js';
import { timestamptz } from './columns.js';
import { photos } from './photos.js';
import { profiles } from './profiles.js';
import { referenceAuthor, referenceOwner } from './references.js';

export const messages = pgTable(
  'messages',
  {
    id: uuid('id').primaryKey(),
    // Arrival order.
    sequence: bigint('sequence', { mode: 'number' }).generatedAlwaysAsIdentity(),
    profileId: uuid('profile_id')
      .notNull()
      .references(() => profiles.id),
    senderId: referenceAuthor('sender_id'),
    // Keeps the message on its side of the thread after the sender's account is deleted.
    senderRole: roleEnum('sender_role').notNull(),
    body: text('body').notNull(),
    photoId: uuid('photo_id'),
    // Device time of writing.
    recordedAt: timestamptz('recorded_at').notNull(),
    // Server time of arrival.
    sentAt: timestamptz('sent_at').notNull(),
    // When the other side first read the message.
    readAt: timestamptz('read_at'),
  },
  (table) => [
    unique('messages_sequence_unique').on(table.profileId, table.sequence),
    index('messages_unread_index').on(table.profileId, table.sequence).where(isNull(table.readAt)),
    index('messages_sender_index').on(table.senderId),
    index('messages_photo_index').on(table.photoId).where(isNotNull(table.photoId)),
    foreignKey({
      name: 'messages_photo_fk',
      columns: [table.profileId, table.photoId],
      foreignColumns: [photos.profileId, photos.id],
    }),
  ],
);

export const messageReadPositions = pgTable(
  'message_read_positions',
  {
    userId: referenceOwner('user_id'),
    profileId: uuid('profile_id')
      .notNull()
      .references(() => profiles.id),
    lastReadSequence: bigint('last_read_sequence', { mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.profileId] })],
);

import { bigserial, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from './columns.js';

/** RateLimiterDrizzle of rate-limiter-flexible requires these property names. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull(),
  expire: timestamptz('expire'),
});

/** The Socket.IO PostgreSQL adapter stores here the payloads that exceed the NOTIFY limit. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial('id', { mode: 'number' }).primaryKey(),
  createdAt: timestamptz('created_at').defaultNow(),
  payload: bytea('payload'),
});

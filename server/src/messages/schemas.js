import { z } from '@hono/zod-openapi';
import {
  createOptionalTextSchema,
  idSchema,
  optionalIdSchema,
  recordedAtSchema,
  timestampSchema,
} from '../common/fields.js';
import { MAX_MESSAGE_LENGTH } from '../common/limits.js';
import { createPageQuerySchema, createPageSchema } from '../common/pagination.js';
import { roleEnum } from '../db/schema/index.js';
import { profileStatusSchema } from '../profiles/schemas.js';

const sequenceSchema = z.int().min(0);

export const messageRequestSchema = z
  .object({
    id: idSchema,
    profileId: idSchema,
    body: createOptionalTextSchema(MAX_MESSAGE_LENGTH),
    photoId: optionalIdSchema,
    recordedAt: recordedAtSchema,
  })
  .refine(({ body, photoId }) => Boolean(body || photoId), {
    path: ['body'],
    message: 'must not be empty unless photoId is set',
  })
  .openapi('MessageRequest');

export const messageSchema = z
  .object({
    id: idSchema,
    profileId: idSchema,
    sequence: sequenceSchema.describe('Arrival order. It increases, but is not consecutive.'),
    senderId: idSchema.nullable().describe('Null once the account is deleted'),
    senderName: z.string().nullable(),
    senderTitle: z.string().nullable(),
    senderRole: z.enum(roleEnum.enumValues),
    body: z.string(),
    photoId: idSchema.nullable(),
    photoUrl: z.string().nullable(),
    recordedAt: timestampSchema.describe('When the message was written'),
    sentAt: timestampSchema.describe('When the message arrived'),
    readAt: timestampSchema.nullable().describe('When the other side first read the message'),
  })
  .openapi('Message');

export const messagePageQuerySchema = createPageQuerySchema(sequenceSchema.min(1)).extend({
  profileId: idSchema,
});

export const messagePageSchema = createPageSchema(messageSchema, 'MessagePage').extend({
  lastReadSequence: sequenceSchema.describe(
    "Other users' messages with a greater sequence are unread for the caller",
  ),
});

export const messageReadRequestSchema = z
  .object({ profileId: idSchema, lastMessageId: idSchema })
  .openapi('MessageReadRequest');

const threadSchema = z
  .object({
    profileId: idSchema,
    displayName: z.string(),
    profileStatus: profileStatusSchema,
    lastMessage: z.union([messageSchema, z.null()]),
    unreadCount: z.int(),
  })
  .openapi('MessageThread');

export const threadPageQuerySchema = createPageQuerySchema(
  z.object({ lastSequence: sequenceSchema, profileId: idSchema }),
);

export const threadPageSchema = createPageSchema(threadSchema, 'MessageThreadPage').extend({
  totalUnreadCount: z.int().describe('The sum of unreadCount over all pages'),
});

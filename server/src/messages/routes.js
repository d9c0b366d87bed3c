import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from '../common/apiError.js';
import {
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  describeProfileErrors,
} from '../common/openApi.js';
import { createMessage } from './createMessage.js';
import {
  advanceReadPosition,
  findVisibleSequence,
  getLastReadSequence,
  listMessages,
} from './queries.js';
import {
  messageRequestSchema,
  messagePageQuerySchema,
  messagePageSchema,
  messageReadRequestSchema,
  messageSchema,
  threadPageQuerySchema,
  threadPageSchema,
} from './schemas.js';
import { listThreads } from './threadQueries.js';

const createMessageRoute = createRoute({
  operationId: 'createMessage',
  summary: "Send a message to a profile's thread",
  description:
    'The socket event `message:send` takes the same body, and is acknowledged with `{ message }` ' +
    'or `{ error: { status, code, message } }`. Every socket of the thread, including the ' +
    "sender's, receives a new Message as `message:new`. An edit sends `profile:changed`.",
  method: 'post',
  path: '/messages',
  request: { body: describeJsonBody(messageRequestSchema) },
  responses: {
    200: describeJsonResponse(messageSchema, 'The stored message, after a repeat or an edit'),
    201: describeJsonResponse(messageSchema, 'The new message'),
    ...describeProfileErrors({ 422: 'unknown_photo' }),
  },
});

const listMessagesRoute = createRoute({
  operationId: 'listMessages',
  summary: "List a thread's messages; a later member sees those that arrived after joining",
  method: 'get',
  path: '/messages',
  request: { query: messagePageQuerySchema },
  responses: {
    200: describeJsonResponse(messagePageSchema, 'Messages, latest arrival first'),
    ...describeProfileErrors(),
  },
});

const markMessagesReadRoute = createRoute({
  operationId: 'markMessagesRead',
  summary: 'Mark a thread as read up to and including lastMessageId',
  description:
    'When the read position advances, every socket of the thread receives `message:read` with ' +
    '`{ profileId, lastMessageId, lastReadSequence, readerId, readerRole, readAt }`.',
  method: 'post',
  path: '/messages/read',
  request: { body: describeJsonBody(messageReadRequestSchema) },
  responses: {
    204: { description: 'The messages are read' },
    ...describeProfileErrors({ 404: 'not_found' }),
  },
});

const listMessageThreadsRoute = createRoute({
  operationId: 'listMessageThreads',
  summary: "List the caller's threads with their unread counts",
  method: 'get',
  path: '/message-threads',
  request: { query: threadPageQuerySchema },
  responses: {
    200: describeJsonResponse(
      threadPageSchema,
      'Threads, latest message first, then the empty threads of active profiles',
    ),
    ...describeErrors(),
  },
});

export function createMessageRoutes(dependencies) {
  const { db, clock, realtime, requireProfileAccess } = dependencies;
  const routes = new OpenAPIHono();

  routes.openapi(createMessageRoute, async (context) => {
    const { user } = context.var;
    const request = context.req.valid('json');

    const { message, isCreated } = await createMessage(dependencies, user, request);
    return context.json(message, isCreated ? 201 : 200);
  });

  routes.openapi(listMessagesRoute, async (context) => {
    const { user } = context.var;
    const { profileId, cursor, limit } = context.req.valid('query');
    const profile = await requireProfileAccess({ user, profileId, action: 'listMessages' });

    const page = await listMessages(db, { profile, cursor, limit });
    const lastReadSequence = await getLastReadSequence(db, { userId: user.id, profileId });
    return context.json({ ...page, lastReadSequence }, 200);
  });

  routes.openapi(markMessagesReadRoute, async (context) => {
    const { user } = context.var;
    const { profileId, lastMessageId } = context.req.valid('json');
    // Checked as a read, so that a clinician can clear the unread count of an archived profile.
    const profile = await requireProfileAccess({ user, profileId, action: 'markMessagesRead' });

    const lastReadSequence = await findVisibleSequence(db, profile, lastMessageId);
    if (lastReadSequence === undefined) {
      throw new ApiError(404, 'not_found', `lastMessageId ${lastMessageId} is not in the thread`);
    }
    const readAt = clock.now();
    const hasAdvanced = await advanceReadPosition(db, { user, profile, lastReadSequence, readAt });
    if (hasAdvanced) {
      await realtime.publishProfileEvent(profileId, 'message:read', {
        profileId,
        lastMessageId,
        lastReadSequence,
        readerId: user.id,
        readerRole: user.role,
        readAt,
      });
    }
    return context.body(null, 204);
  });

  routes.openapi(listMessageThreadsRoute, async (context) => {
    const { user } = context.var;
    const { cursor, limit } = context.req.valid('query');

    return context.json(await listThreads(db, { user, cursor, limit }), 200);
  });

  return routes;
}

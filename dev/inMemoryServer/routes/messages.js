import { listUnreadMessages } from '../../../src/utils/messages/thread';
import { hasProfileAccess, requireProfileAccess } from '../access';
import { insertMessage } from '../messages';
import { getPage } from '../pagination';

function listNewestMessages(db, profileId) {
  return db.messages.filter((message) => message.profileId === profileId).reverse();
}

function getReadPositionKey(user, profileId) {
  return `${user.id}/${profileId}`;
}

function getLastReadSequence(db, user, profileId) {
  return db.messageReadPositions.get(getReadPositionKey(user, profileId)) ?? 0;
}

function createMessage(request) {
  const { db, user, body } = request;
  requireProfileAccess(db, user, body.profileId);
  const storedMessage = db.messages.find(({ id }) => id === body.id);
  if (storedMessage) {
    return { status: 200, body: storedMessage };
  }
  return { status: 201, body: insertMessage(request, user, body) };
}

function listMessages({ db, user, query }) {
  requireProfileAccess(db, user, query.profileId);
  const page = getPage(listNewestMessages(db, query.profileId), query);
  const lastReadSequence = getLastReadSequence(db, user, query.profileId);
  return { status: 200, body: { ...page, lastReadSequence } };
}

function markMessagesRead({ db, user, body: { profileId, lastMessageId }, publishEvent }) {
  requireProfileAccess(db, user, profileId);
  const messages = listNewestMessages(db, profileId);
  const lastReadSequence = messages.find(({ id }) => id === lastMessageId).sequence;

  db.messageReadPositions.set(getReadPositionKey(user, profileId), lastReadSequence);
  for (const message of messages) {
    if (message.sequence <= lastReadSequence && message.senderRole !== user.role) {
      message.readAt ??= new Date().toISOString();
    }
  }
  publishEvent(profileId, 'message:read', {
    profileId,
    lastMessageId,
    lastReadSequence,
    readerId: user.id,
    readerRole: user.role,
  });
  return { status: 204 };
}

function toThread(db, user, profile) {
  const messages = listNewestMessages(db, profile.id);
  const lastReadSequence = getLastReadSequence(db, user, profile.id);
  return {
    profileId: profile.id,
    displayName: profile.displayName,
    profileStatus: profile.status,
    lastMessage: messages[0] ?? null,
    unreadCount: listUnreadMessages(messages, { userId: user.id, lastReadSequence }).length,
  };
}

function listMessageThreads({ db, user, query }) {
  const threads = db.profiles
    .filter((profile) => hasProfileAccess(user, profile))
    .map((profile) => toThread(db, user, profile));
  const totalUnreadCount = threads.reduce((sum, thread) => sum + thread.unreadCount, 0);
  return { status: 200, body: { ...getPage(threads, query), totalUnreadCount } };
}

export const messageRoutes = {
  'GET /messages': listMessages,
  'POST /messages': createMessage,
  'POST /messages/read': markMessagesRead,
  'GET /message-threads': listMessageThreads,
};

export const messageSocketHandlers = {
  'message:send': (request) => ({ message: createMessage(request).body }),
};

import { isSameDay } from 'date-fns/isSameDay';

import { mergeRecords } from '../outbox/mergeRecords';

/**
 * Returns a thread oldest first: the loaded `pages`, then this phone's later messages. An
 * acknowledged message is kept until the pages reach its `sequence`. The query's `dataUpdatedAt`
 * cannot decide that, because loading an older page also advances it.
 */
export function mergeMessages(pages, localWrites) {
  const serverMessages = pages.flatMap((page) => page.items).reverse();
  const lastSequence = serverMessages.at(-1)?.sequence ?? 0;
  const laterWrites = localWrites.filter(
    ({ status, record }) => status !== 'acknowledged' || record.sequence > lastSequence,
  );
  return mergeRecords(serverMessages, laterWrites, 'message');
}

export function listUnreadMessages(messages, { userId, lastReadSequence }) {
  return messages.filter(
    ({ senderId, sequence }) => senderId !== userId && sequence > lastReadSequence,
  );
}

/** Turns `messages`, oldest first, into the rows of an inverted list. */
export function buildMessageRows(messages, firstUnreadId) {
  const rows = messages.map((message, index) => {
    const previous = messages[index - 1];
    const isFirstOfDay = !previous || !isSameDay(previous.recordedAt, message.recordedAt);
    const isFirstUnread = message.id === firstUnreadId;
    const isNewSender =
      previous?.senderId !== message.senderId || previous.senderRole !== message.senderRole;
    return {
      id: message.id,
      message,
      isFirstOfDay,
      isFirstUnread,
      hasSenderLabel: isFirstOfDay || isFirstUnread || isNewSender,
    };
  });
  return rows.reverse();
}

/** Sorts the threads without a message by name. The server lists them last, by profile id. */
export function sortThreads(threads) {
  const emptyThreads = threads
    .filter(({ lastMessage }) => !lastMessage)
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
  return [...threads.filter(({ lastMessage }) => lastMessage), ...emptyThreads];
}

import {
  buildMessageRows,
  listUnreadMessages,
  mergeMessages,
  sortThreads,
} from '../../../src/utils/messages/thread';

function buildMessage(sequence, fields) {
  const recordedAt = '2027-01-13T09:00:00';
  return { id: `message${sequence}`, sequence, senderId: 'dana', recordedAt, ...fields };
}

function buildAcknowledgedWrite(sequence) {
  const record = buildMessage(sequence);
  return { recordType: 'message', action: 'create', status: 'acknowledged', record };
}

describe('mergeMessages', () => {
  const pages = [{ items: [buildMessage(8), buildMessage(7)] }, { items: [buildMessage(5)] }];

  it.each([
    ['appends an acknowledged message that the pages predate', 9, [5, 7, 8, 9]],
    ['lists an acknowledged message once when a page has it', 7, [5, 7, 8]],
    ['omits an acknowledged message of a page that is not loaded', 2, [5, 7, 8]],
  ])('%s', (description, sequence, expectedSequences) => {
    const messages = mergeMessages(pages, [buildAcknowledgedWrite(sequence)]);

    expect(messages.map((message) => message.sequence)).toEqual(expectedSequences);
  });

  it('orders an unsent message last, whatever its recordedAt', () => {
    const record = { id: 'unsent', recordedAt: '2027-01-01T09:00:00' };
    const write = { id: 1, recordType: 'message', action: 'create', status: 'pending', record };

    const messages = mergeMessages(pages, [write]);

    expect(messages.at(-1)).toMatchObject({ id: 'unsent', syncStatus: 'pending' });
  });
});

describe('listUnreadMessages', () => {
  it("excludes read messages and the user's own", () => {
    const messages = [buildMessage(1), buildMessage(2, { senderId: 'sam' }), buildMessage(3)];

    const unreadMessages = listUnreadMessages(messages, { userId: 'sam', lastReadSequence: 1 });

    expect(unreadMessages).toMatchObject([{ sequence: 3 }]);
  });
});

describe('buildMessageRows', () => {
  it.each([
    ['the same sender and day', {}, { isFirstOfDay: false, hasSenderLabel: false }],
    ['another sender', { senderId: 'amir' }, { isFirstOfDay: false, hasSenderLabel: true }],
    [
      'another day',
      { recordedAt: '2027-01-14T00:00:00' },
      { isFirstOfDay: true, hasSenderLabel: true },
    ],
  ])('labels a following message of %s', (description, fields, expectedRow) => {
    const [newestRow] = buildMessageRows([buildMessage(1), buildMessage(2, fields)], null);

    expect(newestRow).toMatchObject(expectedRow);
  });
});

it('sorts only the threads without a message by name', () => {
  const threads = [
    { displayName: 'Theo', lastMessage: { body: 'Latest' } },
    { displayName: 'Milo', lastMessage: { body: 'Earlier' } },
    { displayName: 'Wren', lastMessage: null },
    { displayName: 'Ada', lastMessage: null },
  ];

  expect(sortThreads(threads).map((thread) => thread.displayName)).toEqual([
    'Theo',
    'Milo',
    'Ada',
    'Wren',
  ]);
});

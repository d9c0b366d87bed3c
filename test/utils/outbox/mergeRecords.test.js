import { mergeRecords } from '../../../src/utils/outbox/mergeRecords';

const NOON = '2026-03-04T12:00:00.000Z';
const EVENING = '2026-03-04T10:00:00.000-08:00';
const SERVER_RECORDS = [
  { id: 'first', note: 'Stored', recordedAt: NOON },
  { id: 'second', note: 'Other', recordedAt: NOON },
];

function buildWrite({ action = 'update', status = 'pending', recordType = 'mealLog', ...fields }) {
  const record = { id: 'first', note: 'Local', recordedAt: EVENING, ...fields };
  return { id: 7, recordType, action, status, errorCode: null, record };
}

it.each([
  ['appends a pending create', { action: 'create', id: 'third' }, ['Stored', 'Other', 'Local']],
  ['shows a pending create once when the server has it', { action: 'create' }, ['Local', 'Other']],
  ['applies a pending edit at the same index', {}, ['Local', 'Other']],
  ['applies a pending delete', { action: 'delete' }, ['Other']],
  ['applies an acknowledged delete', { action: 'delete', status: 'acknowledged' }, ['Other']],
  ['applies a newer acknowledged edit', { status: 'acknowledged' }, ['Local', 'Other']],
  [
    "prefers the server's row to an acknowledged write that is not newer",
    { status: 'acknowledged', recordedAt: NOON },
    ['Stored', 'Other'],
  ],
  ['ignores another record type', { recordType: 'message' }, ['Stored', 'Other']],
])('%s', (description, writeFields, expectedNotes) => {
  const records = mergeRecords(SERVER_RECORDS, [buildWrite(writeFields)], 'mealLog');

  expect(records.map((record) => record.note)).toEqual(expectedNotes);
});

it.each([
  ['pending', 'pending'],
  ['rejected', 'rejected'],
  ['acknowledged', undefined],
])('maps write status %s to syncStatus %s', (status, expectedSyncStatus) => {
  const [record] = mergeRecords([], [buildWrite({ status })], 'mealLog');

  expect(record.syncStatus).toBe(expectedSyncStatus);
});

it('keeps a row whose delete was rejected, with its outbox item', () => {
  const write = {
    ...buildWrite({ action: 'delete', status: 'rejected' }),
    errorCode: 'forbidden',
  };

  const [record] = mergeRecords(SERVER_RECORDS, [write], 'mealLog');

  expect(record).toMatchObject({ id: 'first', outboxItemId: 7, errorCode: 'forbidden' });
});

it.each(['completion', 'diaryEntry'])("replaces only the same author's %s", (recordType) => {
  const day = { seriesId: 'series', date: '2026-03-04' };
  const serverRecords = [
    { ...day, id: 'otherDevice', createdBy: 'author' },
    { ...day, id: 'otherMember', createdBy: 'partner' },
  ];
  const write = buildWrite({ ...day, recordType, id: 'thisDevice', createdBy: 'author' });

  const records = mergeRecords(serverRecords, [write], recordType);

  expect(records.map((record) => record.id)).toEqual(['thisDevice', 'otherMember']);
});

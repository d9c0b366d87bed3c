import { countDefects } from '../../scripts/faultInjection/verification';

const CREATION = { id: 'meal', note: 'write 0' };
const EDIT = { id: 'meal', note: 'write 1' };
const MESSAGE = { id: 'message', body: 'write 2' };
const DELETION = { ...EDIT, deleted_at: '2027-01-13T12:00:00Z' };
const WRITES = [
  { action: 'create', record: CREATION },
  { action: 'update', record: EDIT },
  { action: 'create', record: MESSAGE },
  { action: 'delete', record: EDIT },
];
const LIVE_MESSAGE = { id: 'message', fields: { body: 'write 2' } };
const CORRECT_DATA = {
  rowVersions: [CREATION, EDIT, MESSAGE, DELETION],
  liveRecords: [LIVE_MESSAGE],
};
const NO_DEFECTS = { lost: 0, duplicated: 0, outOfOrder: 0, incorrectFinalRecords: 0 };

it.each([
  ['no defect in correct data', {}, {}],
  ['a missing edit', { rowVersions: [CREATION, MESSAGE, DELETION] }, { lost: 1 }],
  [
    'a copy with another id',
    { rowVersions: [CREATION, EDIT, MESSAGE, { ...MESSAGE, id: 'copy' }, DELETION] },
    { duplicated: 1 },
  ],
  ['two swapped writes', { rowVersions: [CREATION, MESSAGE, EDIT, DELETION] }, { outOfOrder: 1 }],
  ['a missing final row', { liveRecords: [] }, { incorrectFinalRecords: 1 }],
  [
    'a changed final row',
    { liveRecords: [{ id: 'message', fields: { body: 'other' } }] },
    { incorrectFinalRecords: 1 },
  ],
  [
    'a deleted row that is live',
    { liveRecords: [LIVE_MESSAGE, { id: 'meal', fields: { note: 'write 1' } }] },
    { incorrectFinalRecords: 1 },
  ],
])('counts %s', (description, storedData, expectedDefects) => {
  const defects = countDefects(WRITES, { ...CORRECT_DATA, ...storedData });

  expect(defects).toEqual({ ...NO_DEFECTS, ...expectedDefects });
});

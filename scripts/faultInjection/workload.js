import { getSeedId, pickItem } from '../../server/dev/seed/random.js';
import { addDaysToDate, getLocalDate, listDates } from '../../server/src/common/dates.js';

const DAY_COUNT = 120;
const SCORES = [1, 2, 3, 4, 5];
const FOOD_NAMES = ['Apple', 'Carrot', 'Pasta', 'Pear', 'Rice', 'Toast'];
// A repeated item is more likely.
const WRITE_TYPES = [
  ['mealLog', 'create'],
  ['mealLog', 'create'],
  ['mealLog', 'update'],
  ['mealLog', 'delete'],
  ['completion', 'create'],
  ['completion', 'create'],
  ['completion', 'update'],
  ['completion', 'delete'],
  ['diaryEntry', 'create'],
  ['diaryEntry', 'update'],
  ['message', 'create'],
  ['message', 'create'],
];
// Edits and deletes target the latest records, whose earlier writes are often still in the queue.
const RECENT_RECORD_COUNT = 3;

/** `text` is unique to one write, and identifies the row version that it produces. */
const FIELD_BUILDERS = {
  mealLog: ({ text, pickValue }) => ({
    note: text,
    mealType: 'lunch',
    calmness: pickValue('calmness', SCORES),
    foods: [
      { foodId: null, name: pickValue('food', FOOD_NAMES), level: pickValue('level', SCORES) },
    ],
  }),
  completion: ({ text, pickValue, stepId }) => ({
    note: text,
    stepId,
    state: 'done',
    levelReached: pickValue('level', SCORES),
  }),
  diaryEntry: ({ text, pickValue }) => ({
    note: text,
    score: pickValue('score', SCORES),
    tags: [],
  }),
  message: ({ text }) => ({ body: text }),
};

/** Returns the record of `records` that the write changes, or undefined for a new record. */
function findTarget(records, { recordType, action, date, pickValue }) {
  if (action !== 'create') {
    return pickValue('target', records.slice(-RECENT_RECORD_COUNT));
  }
  const isUniquePerDate = recordType === 'completion' || recordType === 'diaryEntry';
  return isUniquePerDate ? records.find((record) => record.date === date) : undefined;
}

/** Returns `writeCount` seeded outbox writes, `{ recordType, action, record }`, in user order. */
export function generateWrites({ seed, writeCount, profileId, stepId }) {
  const today = getLocalDate(new Date(), 'UTC');
  const dates = listDates(addDaysToDate(today, 1 - DAY_COUNT), today);
  const recordsByType = { mealLog: [], completion: [], diaryEntry: [], message: [] };

  return Array.from({ length: writeCount }, (_, index) => {
    const pickValue = (key, values) => pickItem(values, seed, index, key);
    const [recordType, action] = pickValue('type', WRITE_TYPES);
    const newDate = pickValue('date', dates);
    const records = recordsByType[recordType];
    const target = findTarget(records, { recordType, action, date: newDate, pickValue });
    recordsByType[recordType] = records.filter((record) => record !== target);
    if (target && action === 'delete') {
      return { recordType, action, record: target };
    }

    const { id = getSeedId(seed, index), date = newDate } = target ?? {};
    const fields = FIELD_BUILDERS[recordType]({ text: `write ${index}`, pickValue, stepId });
    // On `date`, as a diary edit must be, and later than every earlier write of the record.
    const recordedAt = new Date(Date.parse(date) + index).toISOString();
    const record = { ...fields, id, profileId, date, recordedAt };
    recordsByType[recordType].push(record);
    return { recordType, action: target ? 'update' : 'create', record };
  });
}

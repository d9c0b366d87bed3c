import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { CSV_EXPORT_OPTIONS } from '../common/csv.js';
import { getLocalDate } from '../common/dates.js';
import {
  listOwnCompletions,
  listOwnDiaryEntries,
  listOwnMealFoods,
  listOwnMessages,
} from './exportQueries.js';

const CSV_BATCH_ROWS = 500;
const COLUMN_HEADERS = {
  type: 'Type',
  profileName: 'Profile',
  date: 'Date',
  title: 'Title',
  status: 'Status',
  foodName: 'Food',
  level: 'Level',
  levelLabel: 'Level name',
  calmness: 'Calmness (5 is calmest)',
  caregiverStress: 'Stress (5 is most stressed)',
  selfMood: 'Mood (5 is best)',
  tagList: 'Tags',
  text: 'Text',
  photo: 'Photo',
  recordedAt: 'Written at (UTC)',
  id: 'ID',
};
const LEVEL_LABELS = [
  "Didn't interact",
  'Tolerated nearby',
  'Looked or smelled',
  'Touched',
  'Licked or kissed',
  'Tasted',
];
const MEAL_LABELS = { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snack' };
const STATE_LABELS = { done: 'Done', skipped: 'Not today' };

function compareChronologically(first, second) {
  return first.date.localeCompare(second.date) || first.recordedAt - second.recordedAt;
}

/** Lists what `userId` wrote on `profile` as rows for formatExportCsv, oldest first. */
export async function listExportRows(db, { profile, userId }) {
  const author = { profileId: profile.id, userId };
  const mealFoods = await listOwnMealFoods(db, author);
  const completions = await listOwnCompletions(db, author);
  const diaryEntries = await listOwnDiaryEntries(db, author);
  const messages = await listOwnMessages(db, author);

  // The spreads come last: on Node.js 20, a property after a spread makes each copy much slower.
  function buildRow(row, typeFields) {
    return {
      profileName: profile.displayName,
      levelLabel: LEVEL_LABELS[row.level],
      tagList: row.tags?.join(', '),
      photo: row.photoId && 'Yes',
      ...typeFields,
      ...row,
    };
  }

  const rows = [
    ...mealFoods.map((row) => buildRow(row, { type: 'Meal', title: MEAL_LABELS[row.mealType] })),
    ...completions.map((row) => buildRow(row, { type: 'Step', status: STATE_LABELS[row.state] })),
    ...diaryEntries.map((row) => buildRow(row, { type: 'Diary', [row.kind]: row.score })),
    ...messages.map((row) =>
      buildRow(row, { type: 'Message', date: getLocalDate(row.recordedAt, profile.timeZone) }),
    ),
  ];
  return rows.sort(compareChronologically);
}

/** Formats in batches, so that years of entries do not block the process's other requests. */
export async function formatExportCsv(user, rows) {
  const options = { ...CSV_EXPORT_OPTIONS, columns: COLUMN_HEADERS };
  const accountRow = { type: 'Account', title: user.name, text: user.email, id: user.id };
  const chunks = [stringify([accountRow], options)];
  for (let startIndex = 0; startIndex < rows.length; startIndex += CSV_BATCH_ROWS) {
    await yieldToEventLoop();
    const batch = rows.slice(startIndex, startIndex + CSV_BATCH_ROWS);
    chunks.push(stringify(batch, { ...options, header: false, bom: false }));
  }
  return chunks.join('');
}

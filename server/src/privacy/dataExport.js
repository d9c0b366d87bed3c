import { stringify } from 'csv-stringify/sync';
import { CSV_EXPORT_OPTIONS } from '../common/csv.js';
import { getLocalDate } from '../common/dates.js';
import {
  listOwnCompletions,
  listOwnDiaryEntries,
  listOwnMealFoods,
  listOwnMessages,
} from './exportQueries.js';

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
  tags: 'Tags',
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

  const rows = [
    ...mealFoods.map((row) => ({ ...row, type: 'Meal', title: MEAL_LABELS[row.mealType] })),
    ...completions.map((row) => ({ ...row, type: 'Step', status: STATE_LABELS[row.state] })),
    ...diaryEntries.map((row) => ({ ...row, type: 'Diary', [row.kind]: row.score })),
    ...messages.map((row) => ({
      ...row,
      type: 'Message',
      date: getLocalDate(row.recordedAt, profile.timeZone),
    })),
  ];
  return rows.sort(compareChronologically).map((row) => ({
    ...row,
    profileName: profile.displayName,
    levelLabel: LEVEL_LABELS[row.level],
    tags: row.tags?.join(', '),
    photo: row.photoId && 'Yes',
  }));
}

export function formatExportCsv(user, rows) {
  const accountRow = { type: 'Account', title: user.name, text: user.email, id: user.id };
  return stringify([accountRow, ...rows], { ...CSV_EXPORT_OPTIONS, columns: COLUMN_HEADERS });
}

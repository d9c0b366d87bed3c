import { EVERY_DAY } from './weekdays.js';

/** Review reasons: no active plan and an unread message. */
export const theo = {
  displayName: 'Theo',
  ageBand: 'child',
  subjectType: 'dependent',
  clinicians: ['dana'],
  members: ['maria'],
  activatedDaysAgo: 2,
  foods: [{ name: 'Waffles' }, { name: 'Strawberries' }],
  meals: [
    {
      daysAgo: 1,
      author: 'maria',
      mealType: 'breakfast',
      calmness: 3,
      levelByFood: { Waffles: 5, Strawberries: 1 },
    },
  ],
  messages: [[1, '09:40', 'maria', 'We are all set up. Should we log meals before our visit?']],
  unreadCountByUser: { dana: 1 },
};

/** Invited only. The plan is published, so Today has steps right after a redemption. */
export const noor = {
  displayName: 'Noor',
  ageBand: 'child',
  status: 'invited',
  clinicians: ['dana', 'amir'],
  invites: [
    { code: 'R3TH9QZB', createdDaysAgo: 23, expiresInDays: -9 },
    { code: 'K7PM4XWD', createdDaysAgo: 0, expiresInDays: 14 },
  ],
  publishedDaysAgo: [1],
  routineText: 'Meals at the table at about the same times, with water in between.',
  foods: [
    { name: 'Pita bread', category: 'safe' },
    { name: 'Plain rice', category: 'safe' },
    { name: 'Pita chips', category: 'chain', chainFrom: 'Pita bread', targetLevel: 4 },
    { name: 'Cucumber', category: 'explore', targetLevel: 3 },
  ],
  steps: [
    {
      kind: 'routine',
      title: 'Five-minute heads-up',
      instructions: 'Tell Noor that the meal is coming',
      weekdays: EVERY_DAY,
    },
    {
      kind: 'safe',
      title: 'One safe food at every meal',
      instructions: 'Pita bread or plain rice',
      weekdays: EVERY_DAY,
    },
    {
      kind: 'practice',
      title: 'Cucumber wheels',
      instructions: 'Roll slices across the table to each other. Watching counts too.',
      food: 'Cucumber',
      weekdays: EVERY_DAY,
    },
    {
      kind: 'note',
      title: 'This week is for settling in',
      instructions: 'Log what you can, when you can.',
      weekdays: EVERY_DAY,
    },
  ],
};

export const oscar = {
  displayName: 'Oscar',
  ageBand: 'child',
  subjectType: 'dependent',
  status: 'archived',
  clinicians: ['dana'],
  members: ['chris'],
  activatedDaysAgo: 56,
  publishedDaysAgo: [56, 20],
  routineText: 'Family meals, with every dish in the middle of the table.',
  foods: [
    { name: 'Fish fingers', category: 'safe', mealTypes: ['dinner'] },
    {
      name: 'Baked salmon',
      category: 'chain',
      chainFrom: 'Fish fingers',
      targetLevel: 5,
      safeFromVersion: 2,
      mealTypes: ['dinner'],
      levelByDaysAgo: { 56: 2, 47: 3, 38: 4, 29: 5 },
    },
  ],
  steps: [
    {
      kind: 'routine',
      title: 'Oscar passes the dishes',
      instructions: 'He chooses what goes on his plate',
      weekdays: EVERY_DAY,
    },
    {
      kind: 'practice',
      title: 'Kitchen helper',
      instructions: 'Roll cooked salmon pieces in breadcrumbs together.',
      food: 'Baked salmon',
      weekdays: [2, 4, 7],
      lastVersion: 1,
    },
  ],
  history: {
    lastDaysAgo: 15,
    gapDaysAgo: [33, 34],
    logProbability: 0.75,
    calmnessTrend: [3, 4.8],
    diaryTrend: [3, 1.2],
    mealNotes: ['He asked what we were having.'],
    practiceNotes: ['He wore the apron.'],
    diaryNotes: ['Dinner feels ordinary again.'],
  },
  messages: [[15, '16:00', 'dana', 'It has been a joy to work with Oscar. Call us any time.']],
};

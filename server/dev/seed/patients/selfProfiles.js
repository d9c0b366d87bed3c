import { EVERY_DAY } from './weekdays.js';

/** Review reason: no recent log. */
export const jonah = {
  displayName: 'Jonah',
  ageBand: 'teen',
  subjectType: 'self',
  clinicians: ['dana'],
  members: ['jonah'],
  activatedDaysAgo: 41,
  publishedDaysAgo: [41, 20],
  routineText: 'Breakfast before school, and a safe food in your bag for the afternoon.',
  foods: [
    { name: 'Plain bagel', category: 'safe', mealTypes: ['lunch'] },
    { name: 'Chicken nuggets', category: 'safe', mealTypes: ['dinner'] },
    {
      name: 'Chicken strips',
      category: 'chain',
      chainFrom: 'Chicken nuggets',
      targetLevel: 5,
      mealTypes: ['dinner'],
      levelByDaysAgo: { 41: 2, 28: 3, 12: 4 },
    },
    {
      name: 'Cheese pizza',
      category: 'explore',
      targetLevel: 3,
      firstVersion: 2,
      mealTypes: ['lunch'],
      levelByDaysAgo: { 20: 1, 10: 2 },
    },
  ],
  steps: [
    {
      kind: 'safe',
      title: 'Pack a safe food',
      instructions: 'A plain bagel travels well',
      weekdays: [1, 2, 3, 4, 5],
    },
    {
      kind: 'practice',
      title: 'Side-by-side comparison',
      instructions: 'Put a strip next to a nugget. Notice what is alike, and stop when you want.',
      food: 'Chicken strips',
      weekdays: EVERY_DAY,
    },
  ],
  history: {
    lastDaysAgo: 7,
    gapDaysAgo: [9, 14, 15, 26],
    logProbability: 0.62,
    calmnessTrend: [2.6, 3.4],
    diaryTrend: [2.8, 3.6],
    mealNotes: ['It was loud, so I wore headphones.', 'Sat with friends and it was fine.'],
    practiceNotes: ['The coating is basically the same.'],
    diaryNotes: ['Exams coming up.'],
  },
  completions: [
    {
      daysAgo: 6,
      author: 'jonah',
      step: 'Side-by-side comparison',
      state: 'done',
      levelReached: 4,
    },
  ],
  messages: [
    [8, '21:05', 'jonah', 'I have exams next week so I might not log much.'],
    [7, '08:50', 'dana', 'Thanks for telling me. Good luck, and we will pick it up afterwards.'],
  ],
};

/** No review reason. */
export const elena = {
  displayName: 'Elena',
  ageBand: 'adult',
  subjectType: 'self',
  clinicians: ['dana', 'amir'],
  members: ['elena'],
  activatedDaysAgo: 42,
  publishedDaysAgo: [42, 16],
  routineText: 'Something to eat every three to four hours, away from your desk.',
  foods: [
    { name: 'Oatmeal', category: 'safe', mealTypes: ['breakfast'] },
    { name: 'French fries', category: 'safe', mealTypes: ['lunch', 'dinner'] },
    {
      name: 'Roast potatoes',
      category: 'chain',
      chainFrom: 'French fries',
      targetLevel: 5,
      safeFromVersion: 2,
      mealTypes: ['dinner'],
      levelByDaysAgo: { 42: 3, 35: 4, 26: 5 },
    },
    {
      name: 'Roast parsnip',
      category: 'chain',
      chainFrom: 'Roast potatoes',
      targetLevel: 5,
      firstVersion: 2,
      mealTypes: ['dinner'],
      levelByDaysAgo: { 16: 2, 11: 3, 4: 4 },
    },
    {
      name: 'Blueberries',
      category: 'explore',
      targetLevel: 4,
      mealTypes: ['breakfast'],
      levelByDaysAgo: { 42: 1, 25: 2, 5: 3 },
    },
  ],
  steps: [
    {
      kind: 'routine',
      title: 'Three slow breaths',
      instructions: 'Before you sit down to eat',
      weekdays: EVERY_DAY,
    },
    {
      kind: 'practice',
      title: 'Five senses check',
      instructions: 'Describe one berry in neutral words. Go only as far as feels manageable.',
      food: 'Blueberries',
      weekdays: EVERY_DAY,
    },
  ],
  history: {
    lastDaysAgo: 1,
    gapDaysAgo: [19, 20],
    logProbability: 0.95,
    calmnessTrend: [2.8, 4.3],
    diaryTrend: [3, 4.3],
    mealNotes: ['Had company, and it felt fine.', 'Made it myself, which made it easier.'],
    practiceNotes: ['Firm ones are easier than soft ones.'],
    diaryNotes: ['Said yes to a dinner invitation.', 'Busy day, but I kept to my routine.'],
  },
  messages: [
    [5, '13:20', 'elena', 'I have a work dinner coming up. Could we plan for it at my next visit?'],
    [5, '15:45', 'amir', 'Of course. Bring the menu and we will go through it together.'],
  ],
};

/** Review reason: low mood. */
export const marcus = {
  displayName: 'Marcus',
  ageBand: 'adult',
  subjectType: 'self',
  clinicians: ['amir', 'dana'],
  members: ['marcus'],
  activatedDaysAgo: 24,
  publishedDaysAgo: [23],
  routineText: 'A meal before each shift, and a snack at every break.',
  foods: [
    { name: 'Cheese sandwich', category: 'safe', mealTypes: ['lunch', 'dinner'] },
    {
      name: 'Tomato soup',
      category: 'explore',
      targetLevel: 4,
      mealTypes: ['dinner'],
      levelByDaysAgo: { 24: 1, 12: 2 },
    },
  ],
  steps: [
    {
      kind: 'practice',
      title: 'Soup on the side',
      instructions: 'Keep a cup of soup beside your sandwich. Dip a corner if you feel like it.',
      food: 'Tomato soup',
      weekdays: [1, 3, 5, 6],
    },
  ],
  history: {
    lastDaysAgo: 1,
    gapDaysAgo: [4, 13],
    logProbability: 0.78,
    calmnessTrend: [3.2, 2.9],
    diaryTrend: [3.6, 3],
    mealNotes: ['Ate in the break room.'],
    practiceNotes: ['The smell is getting more familiar.'],
    diaryNotes: ['Went for a walk after work.'],
  },
  diaryEntries: [
    { daysAgo: 5, author: 'marcus', score: 2, tags: ['Tired'], note: 'Night shifts all week.' },
    { daysAgo: 2, author: 'marcus', score: 2, tags: ['Tired', 'Anxious'] },
    { daysAgo: 1, author: 'marcus', score: 2, tags: ['Tired'] },
  ],
};

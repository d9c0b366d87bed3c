import { EVERY_DAY } from './weekdays.js';

/** Milo's sibling. No review reason. */
export const zoe = {
  displayName: 'Zoë',
  ageBand: 'child',
  subjectType: 'dependent',
  clinicians: ['dana'],
  members: ['jordan', 'sam'],
  activatedDaysAgo: 30,
  publishedDaysAgo: [30, 9],
  routineText: 'Zoë eats with the family and serves herself from the shared bowls.',
  foods: [
    { name: 'Buttered toast', category: 'safe', mealTypes: ['breakfast'] },
    { name: 'White rice', category: 'safe', mealTypes: ['dinner'] },
    {
      name: 'Cheese toast',
      category: 'chain',
      chainFrom: 'Buttered toast',
      targetLevel: 5,
      mealTypes: ['breakfast'],
      levelByDaysAgo: { 30: 2, 18: 3, 6: 4 },
    },
    {
      name: 'Peas',
      category: 'explore',
      targetLevel: 3,
      firstVersion: 2,
      mealTypes: ['dinner'],
      levelByDaysAgo: { 9: 1, 4: 2 },
    },
  ],
  steps: [
    {
      kind: 'routine',
      title: 'Wash hands with the bubble song',
      instructions: 'It tells her that the meal is about to start',
      weekdays: EVERY_DAY,
    },
    {
      kind: 'practice',
      title: 'Toast shapes',
      instructions: 'Let Zoë press a cookie cutter into the toast and choose where the shapes go.',
      food: 'Cheese toast',
      weekdays: [1, 3, 5, 7],
    },
    {
      kind: 'practice',
      title: 'Pea race',
      instructions: 'Blow peas across a tray with a straw. Fingers are welcome too.',
      food: 'Peas',
      weekdays: [2, 4, 6],
      firstVersion: 2,
    },
  ],
  history: {
    lastDaysAgo: 1,
    gapDaysAgo: [3, 16, 17],
    logProbability: 0.8,
    calmnessTrend: [3, 4.2],
    diaryTrend: [2.6, 1.6],
    mealNotes: ['She copied her brother.', 'She wanted the blue plate.'],
    practiceNotes: ['She made up her own rules.'],
    diaryNotes: ['Easier when both children sit down together.'],
  },
  messages: [
    [9, '10:30', 'dana', 'Peas are on the plan now. Frozen ones roll best.'],
    [8, '17:55', 'sam', 'She loved the race and won twice.'],
  ],
};

/** Review reason: caregiver stress. */
export const priya = {
  displayName: 'Priya',
  ageBand: 'child',
  subjectType: 'dependent',
  safetyNote: 'Soft textures only. No whole nuts or grapes.',
  clinicians: ['dana', 'amir'],
  members: ['anika'],
  activatedDaysAgo: 40,
  publishedDaysAgo: [40, 19],
  routineText: 'Five quiet minutes before each meal, with the television off.',
  foods: [
    { name: 'Plain yogurt', category: 'safe', mealTypes: ['breakfast', 'snack'] },
    { name: 'Soft roti', category: 'safe', mealTypes: ['dinner'] },
    {
      name: 'Mango yogurt',
      category: 'chain',
      chainFrom: 'Plain yogurt',
      targetLevel: 4,
      mealTypes: ['breakfast', 'snack'],
      levelByDaysAgo: { 40: 1, 27: 2, 15: 3, 7: 2 },
    },
    {
      name: 'Dal',
      category: 'explore',
      targetLevel: 2,
      firstVersion: 2,
      mealTypes: ['dinner'],
      levelByDaysAgo: { 19: 0, 10: 1 },
    },
  ],
  steps: [
    {
      kind: 'routine',
      title: 'Quiet time before dinner',
      instructions: 'A book or a puzzle at the table',
      weekdays: EVERY_DAY,
    },
    {
      kind: 'practice',
      title: 'Yogurt painting',
      instructions: 'Paint on a tray with a spoon or a finger. Keep a damp cloth within her reach.',
      food: 'Mango yogurt',
      weekdays: [1, 2, 3, 4, 5],
    },
  ],
  history: {
    lastDaysAgo: 1,
    gapDaysAgo: [2, 5, 11, 23, 24],
    logProbability: 0.66,
    calmnessTrend: [3, 2.2],
    diaryTrend: [2.8, 3.4],
    mealNotes: ['She has a cold.', 'She left the table and came back by herself.'],
    practiceNotes: ['She used the spoon today.'],
    diaryNotes: ['My sister came over, which helped.'],
  },
  diaryEntries: [
    { daysAgo: 4, author: 'anika', score: 4, tags: ['Illness', 'Tired'] },
    {
      daysAgo: 3,
      author: 'anika',
      score: 5,
      tags: ['Illness', 'Worried'],
      note: 'Nobody slept, and dinner ended in tears.',
    },
    { daysAgo: 1, author: 'anika', score: 4, tags: ['Tired'] },
  ],
  messages: [
    [4, '20:10', 'anika', 'Priya has a cold and only wants yogurt. Should we pause the painting?'],
    [3, '09:12', 'dana', 'Yes, pause whenever she is unwell. Her safe foods are enough for now.'],
  ],
};

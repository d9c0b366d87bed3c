import { CLINIC, getUserId } from './accounts.js';
import { EVERY_DAY } from './patients/weekdays.js';

export const PLAN_TEMPLATE = {
  clinicId: CLINIC.id,
  createdBy: getUserId('dana'),
  name: 'First weeks: crunchy chain',
  routineText: 'Three meals and two snacks at about the same times, all at the table.',
  foods: [
    { name: 'Crackers', category: 'safe', targetLevel: 5, chainFromName: null },
    { name: 'Veggie straws', category: 'chain', targetLevel: 3, chainFromName: 'Crackers' },
    {
      name: 'Carrot sticks',
      category: 'chain',
      targetLevel: 2,
      chainFromName: 'Veggie straws',
    },
  ],
  steps: [
    {
      kind: 'routine',
      title: 'Set the table together',
      instructions: 'Same seat and same plate each time',
      foodName: null,
      weekdays: EVERY_DAY,
    },
    {
      kind: 'practice',
      title: 'Straw drumsticks',
      instructions: 'Tap a beat on the plate with two veggie straws, and offer a pair.',
      foodName: 'Veggie straws',
      weekdays: [1, 3, 5],
    },
  ],
};

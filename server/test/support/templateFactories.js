import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './responses.js';

export function buildTemplate(overrides) {
  return {
    id: randomUUID(),
    name: 'Crunchy chain',
    routineText: 'Meals at the table',
    foods: [
      { name: 'Crackers', category: 'safe', targetLevel: 5 },
      { name: 'Toast', category: 'chain', targetLevel: 3, chainFromName: 'crackers' },
    ],
    steps: [{ kind: 'practice', title: 'Toast tower', foodName: 'Toast', weekdays: [1, 3] }],
    ...overrides,
  };
}

export function createTemplate(clinician, overrides) {
  return getSuccessBody(clinician.post('/plan-templates', buildTemplate(overrides)));
}

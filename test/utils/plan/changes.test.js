import '../../../src/locales';
import { describeChange } from '../../../src/utils/plan/changeLabels';
import { listChanges } from '../../../src/utils/plan/changes';
import { buildChainFood, buildContent, buildFood, buildStep } from '../../support/planFactories';

const CARROT = buildFood('Carrot');
const TABLE_STEP = buildStep('Table');
const HANDS_STEP = buildStep('Hands');
const NOTE_STEP = buildStep('Note', { kind: 'note' });
const ACTIVE_PLAN = buildContent({
  routineText: 'Dinner at six',
  foods: [CARROT],
  steps: [TABLE_STEP, HANDS_STEP, NOTE_STEP],
});

describe('listChanges', () => {
  it.each([
    ['trailing whitespace', { routineText: 'Dinner at six ' }],
    ['a food name', { foods: [{ ...CARROT, name: 'Carrots' }] }],
    ['the order of steps of different kinds', { steps: [NOTE_STEP, TABLE_STEP, HANDS_STEP] }],
  ])('ignores %s', (title, fields) => {
    const changes = listChanges(ACTIVE_PLAN, { ...ACTIVE_PLAN, ...fields });

    expect(changes).toEqual([]);
  });

  it('reports every item as added when there is no active plan', () => {
    const changes = listChanges(null, buildContent({ foods: [CARROT], steps: [TABLE_STEP] }));

    expect(changes.map((change) => change.changeType)).toEqual(['added', 'added']);
  });
});

describe('describeChange', () => {
  it.each([
    [
      'changed',
      'Carrot',
      'Target goes from touched to licked',
      { foods: [{ ...CARROT, targetLevel: 4 }] },
    ],
    [
      'added',
      'Parsnip',
      'Chain from Carrot · Target: touched',
      { foods: [CARROT, buildChainFood('Parsnip', 'Carrot')] },
    ],
    ['removed', 'Hands', 'Routine · Mon, Wed', { steps: [TABLE_STEP, NOTE_STEP] }],
    [
      'changed',
      'Table',
      'Days: Sat, Sun (was Mon, Wed)',
      { steps: [{ ...TABLE_STEP, weekdays: [6, 7] }, HANDS_STEP, NOTE_STEP] },
    ],
    [
      'changed',
      'Routine',
      'The steps are in a new order',
      { steps: [HANDS_STEP, TABLE_STEP, NOTE_STEP] },
    ],
    ['changed', 'Mealtime routine', 'Dinner at five', { routineText: 'Dinner at five' }],
  ])('describes the %s item %s as "%s"', (changeType, title, detail, fields) => {
    const changes = listChanges(ACTIVE_PLAN, { ...ACTIVE_PLAN, ...fields });

    const description = describeChange(changes[0], [CARROT]);

    expect(changes).toMatchObject([{ changeType }]);
    expect(description).toMatchObject({ title, details: [detail] });
  });
});

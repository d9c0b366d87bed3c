import { listProblems } from '../../../src/utils/plan/problems';
import { buildChainFood, buildContent, buildFood, buildStep } from '../../support/planFactories';

describe('listProblems', () => {
  it.each([
    ['a valid chain', { foods: [buildFood('Pear'), buildChainFood('Apple', 'Pear')] }, []],
    [
      'a chain food without a source',
      { foods: [buildChainFood('Pear', null)] },
      ['chain_source_missing'],
    ],
    [
      'a source outside the plan',
      { foods: [buildChainFood('Pear', 'Apple')] },
      ['chain_source_missing'],
    ],
    [
      'a cycle',
      { foods: [buildChainFood('Pear', 'Apple'), buildChainFood('Apple', 'Pear')] },
      ['chain_cycle', 'chain_cycle'],
    ],
    ['a routine step without a food', { steps: [buildStep('Table')] }, []],
    [
      'a practice step without a food',
      { steps: [buildStep('Tower', { kind: 'practice' })] },
      ['step_food_missing'],
    ],
    [
      'a step food outside the plan',
      { steps: [buildStep('Table', { foodId: 'Pear' })] },
      ['step_food_missing'],
    ],
    ['a step without a title', { steps: [buildStep('')] }, ['step_title_missing']],
    [
      'a step without weekdays',
      { steps: [buildStep('Table', { weekdays: [] })] },
      ['step_weekdays_missing'],
    ],
  ])('validates %s', (title, fields, expectedCodes) => {
    const problems = listProblems(buildContent(fields));

    expect(problems.map((problem) => problem.code)).toEqual(expectedCodes);
  });
});

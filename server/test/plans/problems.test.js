import { describe, expect, it } from 'vitest';
import { listPlanProblems } from '../../src/plans/problems.js';
import { buildStep } from '../support/recordFactories.js';

function buildChainFoods(sourceIdsByFoodId) {
  return Object.entries(sourceIdsByFoodId).map(([foodId, chainFromFoodId]) => ({
    foodId,
    category: 'chain',
    chainFromFoodId,
  }));
}

describe('listPlanProblems', () => {
  it.each([
    ['step_title_missing', { title: '' }],
    ['step_weekdays_missing', { weekdays: [] }],
    ['step_food_missing', { kind: 'practice', foodId: null }],
    ['step_food_not_in_plan', { kind: 'practice', foodId: 'carrot' }],
  ])('reports %s for a step with %j', (code, overrides) => {
    const step = buildStep(overrides);

    const problems = listPlanProblems({ foods: [], steps: [step] });

    expect(problems).toEqual([{ code, foodId: null, seriesId: step.seriesId }]);
  });

  it.each([
    ['chain_source_missing', null],
    ['chain_source_not_in_plan', 'crackers'],
    ['chain_cycle', 'toast'],
  ])('reports %s when the source of toast is %j', (code, sourceId) => {
    const foods = buildChainFoods({ toast: sourceId });

    const problems = listPlanProblems({ foods, steps: [] });

    expect(problems).toEqual([{ code, foodId: 'toast', seriesId: null }]);
  });

  it('reports each food of a cycle, but not a food that only leads into it', () => {
    const foods = buildChainFoods({ pita: 'toast', toast: 'bagel', bagel: 'bun', bun: 'toast' });

    const problems = listPlanProblems({ foods, steps: [] });

    expect(problems.map((problem) => problem.foodId)).toEqual(['toast', 'bagel', 'bun']);
  });
});

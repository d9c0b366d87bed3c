import { duplicateStep, moveStep, removeFood, upsertFood } from '../../../src/utils/plan/edits';
import { buildChainFood, buildContent, buildFood, buildStep } from '../../support/planFactories';

function listSeriesIds(content) {
  return content.steps.map((step) => step.seriesId);
}

describe('upsertFood', () => {
  it('replaces an existing food at its index', () => {
    const content = buildContent({ foods: [buildFood('Carrot'), buildFood('Pear')] });

    const { foods } = upsertFood(content, buildFood('Carrot', { targetLevel: 5 }));

    expect(foods).toMatchObject([{ name: 'Carrot', targetLevel: 5 }, { name: 'Pear' }]);
  });

  it('clears chainFromFoodId unless the category is chain', () => {
    const food = buildFood('Carrot', { chainFromFoodId: 'Crackers' });

    const { foods } = upsertFood(buildContent(), food);

    expect(foods[0].chainFromFoodId).toBeNull();
  });
});

describe('removeFood', () => {
  it('keeps the referring foods and steps, and clears their references', () => {
    const content = buildContent({
      foods: [buildFood('Crackers'), buildChainFood('Straws', 'Crackers')],
      steps: [buildStep('Tower', { foodId: 'Crackers' })],
    });

    const result = removeFood(content, 'Crackers');

    expect(result).toMatchObject({
      foods: [{ name: 'Straws', chainFromFoodId: null }],
      steps: [{ title: 'Tower', foodId: null }],
    });
  });
});

describe('duplicateStep', () => {
  it('inserts the copy after its source with the new seriesId', () => {
    const content = buildContent({ steps: [buildStep('first'), buildStep('second')] });

    const result = duplicateStep(content, 'first', 'copy');

    expect(listSeriesIds(result)).toEqual(['first', 'copy', 'second']);
  });
});

describe('moveStep', () => {
  it.each([
    ['second', -1, ['second', 'note', 'first']],
    ['first', 1, ['second', 'note', 'first']],
    ['first', -1, ['first', 'note', 'second']],
    ['note', 1, ['first', 'note', 'second']],
  ])('moves %s by %i among the steps of its kind', (seriesId, offset, expectedIds) => {
    const steps = [buildStep('first'), buildStep('note', { kind: 'note' }), buildStep('second')];

    const result = moveStep(buildContent({ steps }), seriesId, offset);

    expect(listSeriesIds(result)).toEqual(expectedIds);
  });
});

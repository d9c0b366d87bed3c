import { listSourceCandidates } from '../../../src/utils/plan/chains';
import { buildChainFood, buildFood } from '../../support/planFactories';

describe('listSourceCandidates', () => {
  it.each([
    ['excludes the food and its descendants', 'Straws', ['Crackers']],
    ['includes every food for a new food', undefined, ['Crackers', 'Straws', 'Carrot']],
  ])('%s', (title, foodId, expectedNames) => {
    const foods = [
      buildFood('Crackers'),
      buildChainFood('Straws', 'Crackers'),
      buildChainFood('Carrot', 'Straws'),
    ];

    const candidates = listSourceCandidates(foods, foodId);

    expect(candidates.map((food) => food.name)).toEqual(expectedNames);
  });
});

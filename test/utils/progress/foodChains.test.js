import { listFoodChains } from '../../../src/utils/progress/foodChains';

function listChainIds(sourceIdByFoodId) {
  const foods = Object.entries(sourceIdByFoodId).map(([foodId, chainFromFoodId]) => ({
    foodId,
    chainFromFoodId,
  }));
  return listFoodChains(foods).map((chain) => chain.map((food) => food.foodId).join(' > '));
}

it.each([
  [
    'orders a chain from its root',
    { carrot: 'straw', straw: 'cracker', cracker: null },
    ['cracker > straw > carrot'],
  ],
  [
    'returns one path per branch',
    { cracker: null, straw: 'cracker', toast: 'cracker' },
    ['cracker > straw', 'cracker > toast'],
  ],
  ['omits a food that is in no chain', { pasta: null }, []],
  ['omits a cycle', { straw: 'carrot', carrot: 'straw' }, []],
])('%s', (title, sourceIdByFoodId, expectedChains) => {
  expect(listChainIds(sourceIdByFoodId)).toEqual(expectedChains);
});

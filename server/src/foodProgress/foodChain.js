// Publishing rejects cycles, so both recursions end.

function listSources(foods, food) {
  const source = foods.find(({ foodId }) => foodId === food.chainFromFoodId);
  return source ? [...listSources(foods, source), source] : [];
}

function listDescendants(foods, food) {
  return foods
    .filter(({ chainFromFoodId }) => chainFromFoodId === food.foodId)
    .flatMap((child) => [child, ...listDescendants(foods, child)]);
}

/** Lists the chain through `food` from its root, depth first. Empty when `food` is in no chain. */
export function listFoodChain(foods, food) {
  const chain = [...listSources(foods, food), food, ...listDescendants(foods, food)];
  return chain.length > 1 ? chain : [];
}

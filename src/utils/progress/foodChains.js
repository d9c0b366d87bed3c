function listPathsFrom(food, foods) {
  const successors = foods.filter(({ chainFromFoodId }) => chainFromFoodId === food.foodId);
  if (successors.length === 0) {
    return [[food]];
  }
  return successors
    .flatMap((successor) => listPathsFrom(successor, foods))
    .map((path) => [food, ...path]);
}

/** Returns each root-to-leaf path that `chainFromFoodId` forms among `foods`: one per branch. */
export function listFoodChains(foods) {
  return foods
    .filter((food) => !food.chainFromFoodId)
    .flatMap((rootFood) => listPathsFrom(rootFood, foods))
    .filter((path) => path.length > 1);
}

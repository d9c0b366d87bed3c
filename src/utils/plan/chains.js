import { findFood } from './content';

/** Lists the transitive sources of `food`, root first. In a cycle the list includes `food`. */
export function listChainSources(foods, food) {
  const sources = [];
  let source = findFood(foods, food.chainFromFoodId);
  while (source && !sources.includes(source)) {
    sources.unshift(source);
    source = findFood(foods, source.chainFromFoodId);
  }
  return sources;
}

/** Lists the foods that `foodId` can chain from without forming a cycle. */
export function listSourceCandidates(foods, foodId) {
  return foods.filter((food) => !findFood([...listChainSources(foods, food), food], foodId));
}

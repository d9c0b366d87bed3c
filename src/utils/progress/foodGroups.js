import { normalizeName } from '../text';

function getFoodGroup({ category }) {
  if (category === null) {
    return 'unplanned';
  }
  return category === 'safe' ? 'safe' : 'explore';
}

/**
 * Returns `{ food, group, isFirst, isLast }` for each of `foods` whose name contains `searchText`.
 * The server orders `foods` by group, and the flags mark the ends of each group.
 */
export function listFoodRows(foods, searchText) {
  const searchKey = normalizeName(searchText);
  const matchingFoods = foods.filter(({ name }) => normalizeName(name).includes(searchKey));
  const groups = matchingFoods.map(getFoodGroup);

  return matchingFoods.map((food, index) => ({
    food,
    group: groups[index],
    isFirst: groups[index] !== groups[index - 1],
    isLast: groups[index] !== groups[index + 1],
  }));
}

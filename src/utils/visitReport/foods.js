const CATEGORY_RANKS = { explore: 0, chain: 0, unplanned: 1, safe: 2 };

export function getFoodCategory(food) {
  return food.category ?? 'unplanned';
}

/** Orders explore and chain foods first and safe foods last, each by descending offer count. */
export function sortReportFoods(foods) {
  const getRank = (food) => CATEGORY_RANKS[getFoodCategory(food)];
  return [...foods].sort(
    (first, second) => getRank(first) - getRank(second) || second.offerCount - first.offerCount,
  );
}

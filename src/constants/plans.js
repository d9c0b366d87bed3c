/** ISO weekdays: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The editor lists first the food categories and step kinds that a visit changes most often. */
export const EDITOR_FOOD_CATEGORIES = ['explore', 'chain', 'safe'];
export const EDITOR_STEP_KINDS = ['practice', 'routine', 'safe', 'note'];

export const FOOD_CATEGORY_STYLES = {
  explore: { icon: 'eco', tone: 'primary' },
  chain: { icon: 'link', tone: 'success' },
  safe: { icon: 'verified', tone: 'success' },
};

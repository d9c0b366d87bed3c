export const LEVELS = [0, 1, 2, 3, 4, 5];

export const MAX_LEVEL = 5;

/** MaterialIcons names, indexed by engagement level. */
export const LEVEL_ICONS = [
  'remove',
  'table-restaurant',
  'visibility',
  'touch-app',
  'favorite',
  'restaurant',
];

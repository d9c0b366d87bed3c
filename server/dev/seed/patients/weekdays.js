export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

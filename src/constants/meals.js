export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'];

export const MEAL_TYPE_ICONS = {
  breakfast: 'wb-twilight',
  lunch: 'wb-sunny',
  dinner: 'nights-stay',
  snack: 'cookie',
};

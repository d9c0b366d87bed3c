/** Returns the mean of the integers `values` to one decimal, or null when there are none. */
export function computeAverage(values) {
  if (values.length === 0) {
    return null;
  }
  const sum = values.reduce((total, value) => total + value, 0);
  // Scaling before the division keeps a tie such as 3.05 exact, so it always rounds up.
  return Math.round((sum * 10) / values.length) / 10;
}

export function computeAverageCalmness(meals) {
  return computeAverage(meals.map((meal) => meal.calmness));
}

/** Returns null when `offers` is empty. */
export function getMaxLevel(offers) {
  return offers.reduce((maxLevel, { level }) => Math.max(maxLevel ?? level, level), null);
}

/** Groups `rows` by `field`. Returns a function from a value to its rows, in their input order. */
export function groupRows(rows, field) {
  const rowsByValue = new Map();
  for (const row of rows) {
    const group = rowsByValue.get(row[field]) ?? [];
    group.push(row);
    rowsByValue.set(row[field], group);
  }
  return (value) => rowsByValue.get(value) ?? [];
}

/** Splits `rows` by `field`, in order of first occurrence. */
export function listGroups(rows, field) {
  return [...new Set(rows.map((row) => row[field]))].map(groupRows(rows, field));
}

const nameCollator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

function getSortKey({ profile: { id, displayName }, reviewReasons }) {
  return { id, displayName, hasReviewReason: reviewReasons.length > 0 };
}

function compareSortKeys(left, right) {
  return (
    right.hasReviewReason - left.hasReviewReason ||
    nameCollator.compare(left.displayName, right.displayName) ||
    left.id.localeCompare(right.id)
  );
}

/** Omits the sort key's displayName, because proxies log URLs. */
export function getCursor(row) {
  const { id, hasReviewReason } = getSortKey(row);
  return { id, hasReviewReason };
}

/**
 * Sorts `rows` with a review reason first, then by name, and returns those after `cursor`. When
 * the cursor's profile has left `profiles`, its group restarts: a row may repeat, none is skipped.
 */
export function sortRowsAfterCursor(rows, { cursor, profiles }) {
  const sortedRows = rows.toSorted((left, right) =>
    compareSortKeys(getSortKey(left), getSortKey(right)),
  );
  if (!cursor) {
    return sortedRows;
  }
  const displayName = profiles.find(({ id }) => id === cursor.id)?.displayName ?? '';
  return sortedRows.filter(
    (row) => compareSortKeys(getSortKey(row), { ...cursor, displayName }) > 0,
  );
}

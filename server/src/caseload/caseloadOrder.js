const nameCollator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

const MESSAGE_AND_DIARY_REASON_TYPES = ['unreadMessages', 'highStress', 'lowMood'];

function getSortKey({ profile: { id, displayName }, reviewReasons }) {
  return {
    id,
    displayName,
    hasReviewReason: reviewReasons.length > 0,
    hasMessageOrDiaryReason: reviewReasons.some(({ type }) =>
      MESSAGE_AND_DIARY_REASON_TYPES.includes(type),
    ),
  };
}

function compareSortKeys(left, right) {
  return (
    right.hasReviewReason - left.hasReviewReason ||
    right.hasMessageOrDiaryReason - left.hasMessageOrDiaryReason ||
    nameCollator.compare(left.displayName, right.displayName) ||
    left.id.localeCompare(right.id)
  );
}

/** Omits the sort key's displayName, because proxies log URLs. */
export function getCursor(row) {
  const { id, hasReviewReason, hasMessageOrDiaryReason } = getSortKey(row);
  return { id, hasReviewReason, hasMessageOrDiaryReason };
}

/**
 * Sorts `rows` into three groups, each by name: a message or diary reason, another review reason,
 * and none. Returns those after `cursor`. When the cursor's profile has left `profiles`, its group
 * restarts: a row may repeat, none is skipped.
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

const DEFAULT_PAGE_SIZE = 50;

/** Returns `{ items, nextCursor }` for the `cursor` and `limit` of a request's query. */
export function getPage(rows, { cursor, limit }) {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + Number(limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: rows.slice(startIndex, endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}

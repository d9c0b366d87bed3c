/** Follows `nextCursor` to the last page, and resolves to the items of every page. */
export async function listAllPages(client, path, query) {
  const items = [];
  let cursor;
  do {
    const { body } = await client.get(path, { ...query, cursor });
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

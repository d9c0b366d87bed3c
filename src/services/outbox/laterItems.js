function listLaterItems(store, item) {
  return store.getItems().filter(({ id, record }) => id > item.id && record.id === item.record.id);
}

/**
 * Removes each rejected item whose record was edited or deleted afterwards. The later item holds
 * the whole record, so no text is lost, and an edit of a rejected create becomes the create.
 */
export async function removeSupersededItems(store) {
  const rejectedItems = store.getItems().filter((item) => item.status === 'rejected');
  for (const rejectedItem of rejectedItems) {
    const [laterItem] = listLaterItems(store, rejectedItem);
    if (!laterItem) {
      continue;
    }
    if (rejectedItem.action === 'create' && laterItem.action === 'update') {
      await store.updateItem(laterItem.id, { action: 'create' });
    }
    await store.removeItem(rejectedItem.id);
  }
}

/**
 * Points the later items of `item`'s record at `storedId`. The server answers with another id when
 * it already has a row for the same completion or diary day, written on another device.
 */
export async function replaceRecordId(store, item, storedId) {
  for (const { id, record } of listLaterItems(store, item)) {
    await store.updateItem(id, { record: { ...record, id: storedId } });
  }
}

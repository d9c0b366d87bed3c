import AsyncStorage from '@react-native-async-storage/async-storage';

import { openOutboxStore } from '../../../src/services/outbox/store';
import { createTestStorage } from '../../support/outboxFixture';

function buildWrite(recordId) {
  return { recordType: 'mealLog', action: 'create', record: { id: recordId } };
}

function listRecordIds(store) {
  return store.getItems().map((item) => item.record.id);
}

async function openStoreWithItems(recordIds) {
  const { disk, storage } = await createTestStorage();
  const store = await openOutboxStore(storage);
  await Promise.all(recordIds.map((recordId) => store.addItem(buildWrite(recordId))));
  return { disk, storage, store };
}

it('restores more than nine items in the order they were added', async () => {
  const { storage } = await openStoreWithItems([...'abcdefghijk']);

  const reopenedStore = await openOutboxStore(storage);

  expect(listRecordIds(reopenedStore).join('')).toBe('abcdefghijk');
});

it('restores the rejected status and its error code', async () => {
  const { storage, store } = await openStoreWithItems(['first']);
  await store.updateItem(1, { status: 'rejected', errorCode: 'forbidden' });

  const reopenedStore = await openOutboxStore(storage);

  expect(reopenedStore.getItems()).toMatchObject([{ status: 'rejected', errorCode: 'forbidden' }]);
});

it('rejects and lists no item when the disk write fails', async () => {
  const { disk, store } = await openStoreWithItems([]);
  disk.setItem = () => Promise.reject(new Error('disk full'));

  await expect(store.addItem(buildWrite('first'))).rejects.toThrow('disk full');

  expect(store.getItems()).toEqual([]);
});

it('accepts an item after a failed disk write', async () => {
  const { disk, store } = await openStoreWithItems([]);
  disk.setItem = jest.fn(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  await Promise.allSettled([
    store.addItem(buildWrite('first')),
    store.addItem(buildWrite('second')),
  ]);

  expect(listRecordIds(store)).toEqual(['second']);
});

it.each(['getAllKeys', 'getItem'])(
  'rejects instead of opening empty when %s fails',
  async (method) => {
    const { disk, storage } = await openStoreWithItems(['first']);
    disk[method] = () => Promise.reject(new Error('I/O error'));

    await expect(openOutboxStore(storage)).rejects.toThrow('I/O error');
  },
);

it.each([
  ['corrupt ciphertext', ({ disk }) => disk.setItem('user/outbox/2', 'corrupt')],
  ['invalid JSON', ({ storage }) => storage.setItem('outbox/2', '{')],
  ['an unknown version', ({ storage }) => storage.setItem('outbox/2', '{"version":2,"item":{}}')],
])('skips an item with %s and keeps the others', async (description, corruptItem) => {
  const fixture = await openStoreWithItems(['first', 'second', 'third']);
  await corruptItem(fixture);

  const reopenedStore = await openOutboxStore(fixture.storage);

  expect(listRecordIds(reopenedStore)).toEqual(['first', 'third']);
});

it('never overwrites an unreadable item', async () => {
  const { disk, storage } = await createTestStorage();
  await disk.setItem('user/outbox/1', 'corrupt');
  const store = await openOutboxStore(storage);

  await store.addItem(buildWrite('second'));

  expect(await disk.getItem('user/outbox/1')).toBe('corrupt');
});

it('does not restore a removed item through a concurrent update', async () => {
  const { disk, store } = await openStoreWithItems(['first']);

  await Promise.all([store.removeItem(1), store.updateItem(1, { status: 'rejected' })]);

  expect(await disk.getAllKeys()).toEqual([]);
});

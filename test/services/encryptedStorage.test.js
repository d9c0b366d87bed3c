import { createTestStorage } from '../support/outboxFixture';

it('rejects a write after close', async () => {
  const { storage } = await createTestStorage();

  storage.close();

  await expect(storage.setItem('key', 'value')).rejects.toThrow('the storage is closed');
});

it('erases a value whose write was still in progress', async () => {
  const { disk, storage } = await createTestStorage();

  await Promise.all([storage.setItem('key', 'value'), storage.eraseKeys(() => true)]);

  expect(await disk.getAllKeys()).toEqual([]);
});

it('erases no key outside its prefix', async () => {
  const { disk, storage } = await createTestStorage();
  await disk.setItem('otherUser/key', 'value');

  await storage.eraseKeys(() => true);

  expect(await disk.getAllKeys()).toEqual(['otherUser/key']);
});

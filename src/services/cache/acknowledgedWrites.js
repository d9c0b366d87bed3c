import { createObservableValue } from '../../utils/observableValue';

const STORAGE_KEY = 'cache/acknowledgedWrites';
const MAX_WRITE_COUNT = 200;

/**
 * The latest writes that left the outbox. A response cached before a write's `acknowledgedAt`
 * lacks it, so screens keep merging the write until their query is refetched. The server has every
 * one of these records, so a storage failure here loses nothing and is ignored.
 */
export async function openAcknowledgedWrites(storage) {
  const storedJson = await storage.getItem(STORAGE_KEY).catch(() => null);
  const writes = createObservableValue(JSON.parse(storedJson) ?? []);

  async function saveWrites(nextWrites) {
    writes.setValue(nextWrites);
    await storage.setItem(STORAGE_KEY, JSON.stringify(nextWrites)).catch(() => {});
  }

  return {
    getWrites: writes.getValue,
    subscribe: writes.subscribe,

    addWrite({ recordType, action, record }) {
      const acknowledgedAt = Date.now();
      const write = { recordType, action, record, status: 'acknowledged', acknowledgedAt };
      return saveWrites([...writes.getValue(), write].slice(-MAX_WRITE_COUNT));
    },

    removeProfileWrites(profileId) {
      return saveWrites(writes.getValue().filter(({ record }) => record.profileId !== profileId));
    },
  };
}

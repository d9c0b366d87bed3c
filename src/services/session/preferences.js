import { createObservableValue } from '../../utils/observableValue';

const STORAGE_KEY = 'preferences';

/** One user's settings on this phone, by name. Unreadable settings revert to their defaults. */
export async function openPreferences(storage) {
  const storedJson = await storage.getItem(STORAGE_KEY).catch(() => null);
  const preferences = createObservableValue(JSON.parse(storedJson) ?? {});

  return {
    subscribe: preferences.subscribe,
    getPreference: (name) => preferences.getValue()[name],

    /** Applies `value` at once, and resolves after the disk write. */
    setPreference(name, value) {
      preferences.setValue({ ...preferences.getValue(), [name]: value });
      return storage.setItem(STORAGE_KEY, JSON.stringify(preferences.getValue()));
    },
  };
}

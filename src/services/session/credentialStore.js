const INSTALL_MARKER_KEY = 'isInstalled';
const SESSION_KEY = 'session';
const SIGN_IN_EMAIL_KEY = 'signInEmail';
const ENCRYPTION_KEY_KEY = 'encryptionKey';

/** The values that the app keeps in the secure store. Every method rejects when that store does. */
export function createCredentialStore({ secureStore, storage, crypto }) {
  return {
    /** The iOS keychain outlives an uninstall; AsyncStorage, which holds the marker, does not. */
    async clearOnFirstLaunch() {
      if (await storage.getItem(INSTALL_MARKER_KEY)) {
        return;
      }
      const keys = [SESSION_KEY, SIGN_IN_EMAIL_KEY, ENCRYPTION_KEY_KEY];
      await Promise.all(keys.map((key) => secureStore.removeItem(key)));
      await storage.setItem(INSTALL_MARKER_KEY, 'true');
    },

    async getOrCreateEncryptionKey() {
      const storedKey = await secureStore.getItem(ENCRYPTION_KEY_KEY);
      if (storedKey) {
        return storedKey;
      }
      const encryptionKey = await crypto.generateKey();
      await secureStore.setItem(ENCRYPTION_KEY_KEY, encryptionKey);
      return encryptionKey;
    },

    /** Resolves with `{ token, user }`, or null when signed out. */
    readSession: async () => JSON.parse(await secureStore.getItem(SESSION_KEY)),
    saveSession: (session) => secureStore.setItem(SESSION_KEY, JSON.stringify(session)),
    removeSession: () => secureStore.removeItem(SESSION_KEY),

    readSignInEmail: () => secureStore.getItem(SIGN_IN_EMAIL_KEY),
    saveSignInEmail: (email) => secureStore.setItem(SIGN_IN_EMAIL_KEY, email),
    removeSignInEmail: () => secureStore.removeItem(SIGN_IN_EMAIL_KEY),
  };
}

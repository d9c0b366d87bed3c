import { deletePushToken, getPushConfig, registerPushToken } from '../../api/push';
import {
  HAS_PUSH_TOKEN_PREFERENCE,
  NOTIFICATION_SETTINGS_PREFERENCE,
} from '../../constants/preferenceNames';
import { createMutex } from '../../utils/mutex';
import { resolveSettings } from '../../utils/notificationSettings';

/** Keeps the session's device token on the server exactly while the gateway should use it. */
export function createPushRegistration({ client, preferences, push }) {
  const mutex = createMutex();

  /** Stored, because the server keeps the token across launches. */
  function hasToken() {
    return Boolean(preferences.getPreference(HAS_PUSH_TOKEN_PREFERENCE));
  }

  async function isTokenRequired() {
    const storedSettings = preferences.getPreference(NOTIFICATION_SETTINGS_PREFERENCE);
    const { messages } = resolveSettings(storedSettings, await push.getPermission());
    return messages.isEnabled && (await getPushConfig(client)).isGatewayConfigured;
  }

  async function updateToken() {
    if (await isTokenRequired()) {
      const device = await push.register();
      // Set first: the server may apply a request whose response is lost.
      await preferences.setPreference(HAS_PUSH_TOKEN_PREFERENCE, true);
      await registerPushToken(client, device);
    } else if (hasToken()) {
      await deletePushToken(client);
      await preferences.setPreference(HAS_PUSH_TOKEN_PREFERENCE, false);
    }
  }

  return {
    hasToken,
    /** Never rejects: the next call repeats a failed update. */
    syncToken: () => mutex.runExclusive(updateToken).catch(() => {}),
  };
}

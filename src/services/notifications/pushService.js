import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import { MESSAGES_CHANNEL_ID, createChannels } from './channels';

/**
 * @typedef {'granted' | 'undetermined' | 'denied'} Permission Only the phone's settings can change
 *   'denied'.
 * @typedef {{ profileId?: string, reminder?: 'steps' | 'diary' }} NotificationData
 *
 * @typedef {object} PushService
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {() => Promise<void>} openSettings Opens the app's page in the phone's settings.
 * @property {() => Promise<object>} register Obtains a device token from Apple or Google, and
 *   resolves with the body of PUT /push/token.
 * @property {() => Promise<void>} unregister Dismisses every notification and revokes the token.
 * @property {(handler: (data: NotificationData) => boolean) => () => void} onReceive Sets the one
 *   handler of notifications that arrive in the foreground. It returns whether to present each.
 * @property {(handler: (data: NotificationData) => void) => () => void} onOpen Reports each tap
 *   once, including one that precedes the subscription, as on a cold start.
 * @property {(profileId: string) => Promise<void>} presentMessageNotification
 * @property {(profileId: string) => Promise<void>} dismissMessageNotifications
 */

// Android 13 reports 'denied' before the first request too; only `canAskAgain` differs.
function toPermission({ status, canAskAgain }) {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function getNotificationData(notification) {
  return notification.request.content.data ?? {};
}

// A push that Android presented by itself has no data, but its identifier contains its tag.
function isProfileNotification(notification, profileId) {
  return (
    getNotificationData(notification).profileId === profileId ||
    notification.request.identifier.includes(profileId)
  );
}

/** @type {PushService} */
export const devicePushService = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannels();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  async register() {
    await createChannels();
    const { type: platform, data: token } = await Notifications.getDevicePushTokenAsync();
    const bundleId = platform === 'ios' ? Constants.expoConfig.ios.bundleIdentifier : null;
    return { platform, token, bundleId };
  },

  async unregister() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onReceive(handler) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isPresented = handler(getNotificationData(notification));
        return {
          shouldShowBanner: isPresented,
          shouldShowList: isPresented,
          // Android shows no banner for a silent notification.
          shouldPlaySound: isPresented,
          shouldSetBadge: false,
        };
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },

  onOpen(handler) {
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      handler(getNotificationData(notification));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) {
      handleResponse(lastResponse);
    }
    return () => subscription.remove();
  },

  async presentMessageNotification(profileId) {
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      // A notification replaces the one with the same identifier.
      identifier: `message-${profileId}`,
      content: {
        title: t('common.appName'),
        body: t('notifications.messages.body'),
        data: { profileId },
        sound: true,
      },
      trigger: { channelId: MESSAGES_CHANNEL_ID },
    });
  },

  async dismissMessageNotifications(profileId) {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    await Promise.all(
      notifications
        .filter((notification) => isProfileNotification(notification, profileId))
        .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
    );
  },
};

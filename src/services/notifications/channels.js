import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

/** The server's push payload names this channel too. */
export const MESSAGES_CHANNEL_ID = 'messages';
export const REMINDERS_CHANNEL_ID = 'reminders';

/** Creates the Android channels. A repeated call keeps the user's changes to them. */
export async function createChannels() {
  if (Platform.OS !== 'android') {
    return;
  }
  await Notifications.setNotificationChannelAsync(MESSAGES_CHANNEL_ID, {
    name: t('notifications.messages.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(REMINDERS_CHANNEL_ID, {
    name: t('notifications.reminders.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

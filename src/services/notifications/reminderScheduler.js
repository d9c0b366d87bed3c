import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import { createMutex } from '../../utils/mutex';
import { REMINDERS_CHANNEL_ID, createChannels } from './channels';

function buildTrigger({ hour, minute, isoWeekday }) {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const trigger = { hour, minute, channelId: REMINDERS_CHANNEL_ID };
  if (!isoWeekday) {
    return { ...trigger, type: DAILY };
  }
  // ISO counts Monday as 1; the weekly trigger counts Sunday as 1.
  return { ...trigger, type: WEEKLY, weekday: (isoWeekday % 7) + 1 };
}

function scheduleReminder(reminder) {
  const { kind } = reminder;
  return Notifications.scheduleNotificationAsync({
    content: {
      title: t('common.appName'),
      body: t(`notifications.reminders.${kind}.body`),
      data: { reminder: kind },
      sound: true,
    },
    trigger: buildTrigger(reminder),
  });
}

export function createReminderScheduler() {
  const mutex = createMutex();

  return {
    /** Takes the result of `listReminders`. Calls run one at a time, so none leaves a duplicate. */
    replaceReminders(reminders) {
      return mutex.runExclusive(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await createChannels();
        for (const reminder of reminders) {
          await scheduleReminder(reminder);
        }
      });
    },
  };
}

import * as Notifications from 'expo-notifications';

import '../../../src/locales';
import { createReminderScheduler } from '../../../src/services/notifications/reminderScheduler';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../support/expoNotificationsMock').createExpoNotificationsMock(),
);

const DIARY_REMINDER = { kind: 'diary', hour: 20, minute: 30, isoWeekday: null };

function trackScheduledTriggers() {
  const triggers = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ trigger }) =>
    triggers.push(trigger),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    triggers.splice(0),
  );
  return triggers;
}

it.each([
  [1, 2],
  [6, 7],
  [7, 1],
])('schedules ISO weekday %i as trigger weekday %i', async (isoWeekday, weekday) => {
  const triggers = trackScheduledTriggers();
  const reminder = { kind: 'steps', hour: 17, minute: 0, isoWeekday };

  await createReminderScheduler().replaceReminders([reminder]);

  expect(triggers).toEqual([
    { type: 'weekly', weekday, hour: 17, minute: 0, channelId: 'reminders' },
  ]);
});

it('keeps only the last schedule of concurrent calls', async () => {
  const triggers = trackScheduledTriggers();
  const scheduler = createReminderScheduler();

  await Promise.all([
    scheduler.replaceReminders([DIARY_REMINDER]),
    scheduler.replaceReminders([{ ...DIARY_REMINDER, hour: 21 }]),
  ]);

  expect(triggers).toEqual([{ type: 'daily', hour: 21, minute: 30, channelId: 'reminders' }]);
});

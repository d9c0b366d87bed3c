/** The factory for `jest.mock('expo-notifications')`. */
export function createExpoNotificationsMock() {
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
    addNotificationResponseReceivedListener: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    unregisterForNotificationsAsync: jest.fn(),
  };
}

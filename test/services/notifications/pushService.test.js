import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import '../../../src/locales';
import { devicePushService } from '../../../src/services/notifications/pushService';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../support/expoNotificationsMock').createExpoNotificationsMock(),
);
jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'org.example' } } }));

beforeEach(() => {
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
});

function buildNotification(data, identifier = 'id') {
  return { request: { identifier, content: { data } } };
}

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the permission response %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await devicePushService.getPermission()).toBe(expectedPermission);
});

it.each([
  ['ios', 'org.example'],
  ['android', null],
])('registers an %s device with bundleId %s', async (platform, bundleId) => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: platform, data: 'abc123' });

  expect(await devicePushService.register()).toEqual({ platform, token: 'abc123', bundleId });
});

it('presents a message notification with constant text on the messages channel', async () => {
  await devicePushService.presentMessageNotification('profile-1');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'message-profile-1',
    content: {
      title: 'Sideplate',
      body: 'You have a new message.',
      data: { profileId: 'profile-1' },
      sound: true,
    },
    trigger: { channelId: 'messages' },
  });
});

it('creates channels only on Android', async () => {
  await devicePushService.presentMessageNotification('profile-1');

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ['messages', 'reminders'], ios: [] }));
});

it.each([
  ['profile-1', true],
  ['profile-2', false],
])('lets the onReceive handler decide the banner of %s', async (profileId, isPresented) => {
  devicePushService.onReceive((data) => data.profileId === 'profile-1');
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  const behavior = await handleNotification(buildNotification({ profileId }));

  expect(behavior).toMatchObject({ shouldShowBanner: isPresented, shouldPlaySound: isPresented });
});

it('reports and clears the response that launched the app', () => {
  const handler = jest.fn();
  const notification = buildNotification({ profileId: 'profile-1' });
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });

  devicePushService.onOpen(handler);

  expect(handler.mock.calls).toEqual([[{ profileId: 'profile-1' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a response without data as an empty object', () => {
  const handler = jest.fn();
  devicePushService.onOpen(handler);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: buildNotification(null) });

  expect(handler.mock.calls).toEqual([[{}]]);
});

it('dismisses only the notifications of the given profile', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification({ profileId: 'profile-1' }, 'remote'),
    buildNotification(null, 'foreign_notifications?tag=profile-1'),
    buildNotification({ profileId: 'profile-2' }, 'message-profile-2'),
  ]);

  await devicePushService.dismissMessageNotifications('profile-1');

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([
    ['remote'],
    ['foreign_notifications?tag=profile-1'],
  ]);
});

it('dismisses every notification and revokes the token on unregister', async () => {
  await devicePushService.unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

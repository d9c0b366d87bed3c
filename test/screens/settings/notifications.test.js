import { screen, waitFor } from '@testing-library/react-native';

import { createFakePushService } from '../../../dev/standIns/fakePushService';
import { suspendApp } from '../../support/appState';
import { pickDateTime, pressButton, pressControl, setSwitch } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createFamilyFixture } from '../../support/testServer';

async function openSettings(pushState) {
  const { server, user, profile } = createFamilyFixture();
  server.db.isPushGatewayConfigured = true;
  const push = createFakePushService(pushState);
  const { services } = await renderApp({ server, user, services: { push } });
  await pressControl('tab', 'Profile');
  await pressButton(/Notifications/);
  return { server, profile, push, ...services.reminderScheduler };
}

async function enableDiaryReminder() {
  const fixture = await openSettings();
  await setSwitch('Diary', true);
  await waitFor(() => expect(fixture.listScheduledReminders()).toHaveLength(1));
  return fixture;
}

it('requests no permission until a switch is turned on', async () => {
  const { push } = await openSettings();

  await screen.findByRole('switch', { name: 'Diary' });

  expect(push.state.permission).toBe('undetermined');
});

it('schedules and registers nothing when the permission is declined', async () => {
  const { push, listScheduledReminders } = await openSettings({ permissionAnswer: 'denied' });

  await setSwitch('Diary', true);

  expect(await screen.findByText('Notifications are off for Sideplate')).toBeOnTheScreen();
  expect(listScheduledReminders()).toEqual([]);
  expect(push.state.isRegistered).toBe(false);
});

it('reschedules a reminder at the selected time', async () => {
  const { listScheduledReminders } = await enableDiaryReminder();

  await pressButton('Diary reminder: 8:00 PM. Change');
  await pickDateTime(new Date(2027, 0, 13, 21, 15));

  expect(listScheduledReminders()).toEqual([
    { kind: 'diary', hour: 21, minute: 15, isoWeekday: null },
  ]);
});

it('deletes the device token when message notifications are turned off', async () => {
  const { server } = await openSettings({ permission: 'granted' });
  await waitFor(() => expect(server.db.pushDevicesBySessionToken.size).toBe(1));

  await setSwitch('New messages', false);

  await waitFor(() => expect(server.db.pushDevicesBySessionToken.size).toBe(0));
});

it('cancels reminders and revokes the device token on sign-out', async () => {
  const { push, listScheduledReminders } = await enableDiaryReminder();
  await pressButton('Back');

  await pressButton(/Sign out/);

  await waitFor(() => expect(listScheduledReminders()).toEqual([]));
  expect(push.state.isRegistered).toBe(false);
});

it('cancels reminders on account deletion', async () => {
  const { listScheduledReminders } = await enableDiaryReminder();
  await pressButton('Back');
  await pressButton('Delete account');

  await pressButton('Delete my account');
  await pressButton('Delete permanently');

  await waitFor(() => expect(listScheduledReminders()).toEqual([]));
});

it('cancels reminders when the session expires', async () => {
  const { server, listScheduledReminders } = await enableDiaryReminder();

  server.db.userIdsByToken.clear();
  await suspendApp();

  await waitFor(() => expect(listScheduledReminders()).toEqual([]));
});

it('cancels reminders when the only profile is archived', async () => {
  const { profile, listScheduledReminders } = await enableDiaryReminder();

  profile.status = 'archived';
  await suspendApp();

  await waitFor(() => expect(listScheduledReminders()).toEqual([]));
});

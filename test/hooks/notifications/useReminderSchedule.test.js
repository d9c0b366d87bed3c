import { act, waitFor } from '@testing-library/react-native';

import { createFakePushService } from '../../../dev/standIns/fakePushService';
import { useNotificationSettings } from '../../../src/hooks/notifications/useNotificationSettings';
import { useReminderSchedule } from '../../../src/hooks/notifications/useReminderSchedule';
import { setAppState } from '../../support/appState';
import { createActiveProfile, createPlan } from '../../support/factories';
import { renderDataHook } from '../../support/renderDataHook';
import { createFamilyFixture, publishProfileChange } from '../../support/testServer';

function useScheduledSettings() {
  useReminderSchedule();
  return useNotificationSettings();
}

function createMondayPlanFixture() {
  const fixture = createFamilyFixture();
  const steps = [{ title: 'Set the table', weekdays: [1] }];
  return { ...fixture, plan: createPlan(fixture.server, { profile: fixture.profile, steps }) };
}

async function enableStepsReminder({ server, user }) {
  const services = { push: createFakePushService({ permission: 'granted' }) };
  const app = await renderDataHook(useScheduledSettings, { server, user, services });
  await waitFor(() => expect(app.result.current?.permission).toBe('granted'));
  await act(() => app.result.current.updateSetting('steps', { isEnabled: true }));
  return app;
}

function listScheduledWeekdays({ services }) {
  return services.reminderScheduler.listScheduledReminders().map(({ isoWeekday }) => isoWeekday);
}

it("schedules one reminder per weekday across siblings' plans", async () => {
  const { server, user } = createMondayPlanFixture();
  const sibling = createActiveProfile(server, { members: [user] });
  createPlan(server, { profile: sibling, steps: [{ title: 'Wash hands', weekdays: [1, 5] }] });

  const app = await enableStepsReminder({ server, user });

  await waitFor(() => expect(listScheduledWeekdays(app)).toEqual([1, 5]));
});

it('reschedules when the plan changes', async () => {
  const { server, user, profile, plan } = createMondayPlanFixture();
  const app = await enableStepsReminder({ server, user });

  plan.steps[0].weekdays = [2, 4];
  await publishProfileChange({ server, profile });

  await waitFor(() => expect(listScheduledWeekdays(app)).toEqual([2, 4]));
});

it('keeps the schedule after an offline restart', async () => {
  const app = await enableStepsReminder(createMondayPlanFixture());
  await waitFor(() => expect(listScheduledWeekdays(app)).toEqual([1]));
  await app.goOffline();

  await app.restartApp();
  await waitFor(() => expect(app.result.current?.permission).toBe('granted'));

  expect(listScheduledWeekdays(app)).toEqual([1]);
});

it('cancels the schedule when the permission is revoked in the background', async () => {
  const app = await enableStepsReminder(createMondayPlanFixture());
  await waitFor(() => expect(listScheduledWeekdays(app)).toEqual([1]));

  await setAppState('background');
  app.services.push.state.permission = 'denied';
  await setAppState('active');

  await waitFor(() => expect(listScheduledWeekdays(app)).toEqual([]));
});

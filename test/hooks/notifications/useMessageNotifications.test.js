import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakePushService } from '../../../dev/standIns/fakePushService';
import { setAppState } from '../../support/appState';
import { createActiveProfile } from '../../support/factories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { createMessage } from '../../support/messageFactories';
import { renderApp } from '../../support/renderApp';
import { createClinicianFixture, createFamilyFixture } from '../../support/testServer';

async function launchApp({ server, user }, pushOverrides) {
  const push = { ...createFakePushService({ permission: 'granted' }), ...pushOverrides };
  const app = await renderApp({ server, user, services: { push } });
  await screen.findByRole('tab', { name: 'Profile' });
  return { ...app, push };
}

async function publishMessage({ server, profile }, fields) {
  await act(async () => createMessage(server, { profile, ...fields }));
}

describe('the permission prompt in a thread', () => {
  it.each([
    ['Turn on', 'granted'],
    ['Not now', 'undetermined'],
  ])('closes on "%s" with the permission %s', async (buttonName, expectedPermission) => {
    const { server, user } = createFamilyFixture();
    const { services } = await renderApp({ server, user });
    await pressControl('tab', 'Messages');

    await pressButton(buttonName);

    expect(screen.queryByText('Get notified of replies')).toBeNull();
    expect(services.push.state.permission).toBe(expectedPermission);
  });
});

describe('without a gateway', () => {
  it('presents a local notification and obtains no device token', async () => {
    const fixture = createFamilyFixture();
    const { push } = await launchApp(fixture);

    await publishMessage(fixture);

    expect(push.state.presentedNotifications).toEqual([{ profileId: fixture.profile.id }]);
    expect(push.state.isRegistered).toBe(false);
  });

  it("presents none for the user's own message", async () => {
    const fixture = createFamilyFixture();
    const { push } = await launchApp(fixture);

    await publishMessage(fixture, { sender: fixture.user });

    expect(push.state.presentedNotifications).toEqual([]);
  });

  it.each([
    ['active', 0],
    ['background', 1],
  ])('with the thread focused and the app %s, presents %i', async (appState, expectedCount) => {
    const fixture = createFamilyFixture();
    const { push } = await launchApp(fixture);
    await pressControl('tab', 'Messages');
    await setAppState(appState);

    await publishMessage(fixture);

    expect(push.state.presentedNotifications).toHaveLength(expectedCount);
  });

  it('dismisses the notification when its thread opens', async () => {
    const fixture = createFamilyFixture();
    const { push } = await launchApp(fixture);
    await publishMessage(fixture);

    await pressControl('tab', /^Messages/);

    expect(push.state.presentedNotifications).toEqual([]);
  });
});

describe('with a gateway', () => {
  function createGatewayFixture() {
    const fixture = createFamilyFixture();
    fixture.server.db.isPushGatewayConfigured = true;
    return fixture;
  }

  it('registers the device token', async () => {
    const fixture = createGatewayFixture();

    await launchApp(fixture);

    await waitFor(() =>
      expect([...fixture.server.db.pushDevicesBySessionToken.values()]).toEqual([
        { platform: 'android', token: 'fake-device-token', bundleId: null },
      ]),
    );
  });

  it('presents one notification when both the socket event and the push arrive', async () => {
    const fixture = createGatewayFixture();
    const { push } = await launchApp(fixture);
    await waitFor(() => expect(push.state.isRegistered).toBe(true));

    await publishMessage(fixture);
    push.emitNotification({ profileId: fixture.profile.id });

    expect(push.state.presentedNotifications).toHaveLength(1);
  });

  it('suppresses a push for the thread on screen', async () => {
    const fixture = createGatewayFixture();
    const { push } = await launchApp(fixture);
    await pressControl('tab', 'Messages');

    push.emitNotification({ profileId: fixture.profile.id });

    expect(push.state.presentedNotifications).toEqual([]);
  });

  it('notifies locally when the device cannot obtain a token', async () => {
    const fixture = createGatewayFixture();
    const register = jest.fn().mockRejectedValue(new Error('no push credentials in this build'));
    const { push } = await launchApp(fixture, { register });
    await waitFor(() => expect(register).toHaveBeenCalled());

    await publishMessage(fixture);

    expect(push.state.presentedNotifications).toHaveLength(1);
  });
});

describe('tapping a notification', () => {
  function createSiblingFixture() {
    const { server, user } = createFamilyFixture({ displayName: 'Maya' });
    const sibling = createActiveProfile(server, { members: [user], displayName: 'Leo' });
    createMessage(server, { profile: sibling, body: 'About Leo' });
    return { server, user, notification: { profileId: sibling.id } };
  }

  it("selects the sibling's profile and opens its thread", async () => {
    const fixture = createSiblingFixture();
    const { push } = await launchApp(fixture);

    await act(async () => push.tapNotification(fixture.notification));

    expect(await screen.findByText('About Leo')).toBeOnTheScreen();
  });

  async function launchFromNotification(fixture) {
    const app = await launchApp(fixture);
    await app.quitApp();
    app.push.tapNotification(fixture.notification);
    await app.launchApp();
    return app;
  }

  it('opens the thread from a cold start', async () => {
    await launchFromNotification(createSiblingFixture());

    expect(await screen.findByText('About Leo')).toBeOnTheScreen();
  });

  it('suppresses a push for the thread that a cold start opened', async () => {
    const fixture = createSiblingFixture();
    const { push } = await launchFromNotification(fixture);
    await screen.findByText('About Leo');

    push.emitNotification(fixture.notification);

    expect(push.state.presentedNotifications).toEqual([]);
  });

  it.each([
    ['Keep editing', /For Maya/],
    ['Leave', 'About Leo'],
  ])('over a changed form, "%s" shows %s', async (buttonName, expectedText) => {
    const fixture = createSiblingFixture();
    const { push } = await launchApp(fixture);
    await pressButton('Log meal');
    await fillField('Note (optional)', 'Sat with us');

    await act(async () => push.tapNotification(fixture.notification));
    await pressButton(buttonName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("opens a clinician's Thread from a cold start", async () => {
    const { server, user, profile } = createClinicianFixture();
    createMessage(server, { profile, sender: profile.members[0], body: 'A question' });

    await launchFromNotification({ server, user, notification: { profileId: profile.id } });

    expect(await screen.findByText('A question')).toBeOnTheScreen();
  });

  it('opens the diary for a diary reminder', async () => {
    const { push } = await launchApp(createFamilyFixture());

    await act(async () => push.tapNotification({ reminder: 'diary' }));

    expect(await screen.findByRole('heading', { name: 'Your diary' })).toBeOnTheScreen();
  });
});

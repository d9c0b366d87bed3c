import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { setAppState, suspendApp } from '../support/appState';
import { createClinician } from '../support/factories';
import { fillField, pressButton, pressControl, setSwitch } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createFamilyFixture, createTestServer } from '../support/testServer';

const LOCK_TITLE = 'Sideplate is locked';
const PASSWORD = 'correct horse battery';

/** A phone with a passcode whose prompts resolve with `promptResults`, and then fail. */
function createPasscodeServices(promptResults = []) {
  const remainingResults = [...promptResults];
  return {
    localAuthentication: {
      hasPasscode: jest.fn(async () => true),
      authenticateUser: jest.fn(async () => remainingResults.shift() ?? false),
    },
  };
}

function renderClinicianApp(services) {
  const server = createTestServer();
  return renderApp({ server, user: createClinician(server), services });
}

async function openSettingsRow(name) {
  await pressControl('tab', 'Profile');
  await pressButton(name);
}

describe('at a cold start', () => {
  it("hides a clinician's screens until authentication succeeds", async () => {
    await renderClinicianApp(createPasscodeServices());

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Profile' })).toBeNull();
  });

  it('unlocks with the Unlock button after a canceled prompt', async () => {
    await renderClinicianApp(createPasscodeServices([false, true]));

    await pressButton('Unlock');

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });

  it('stays locked when the prompt rejects', async () => {
    const services = createPasscodeServices();
    services.localAuthentication.authenticateUser.mockRejectedValue(new Error('missing activity'));
    await renderClinicianApp(services);

    await pressButton('Unlock');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('does not prompt again after the app state changes that the prompt causes', async () => {
    const services = createPasscodeServices();
    await renderClinicianApp(services);
    await screen.findByText(LOCK_TITLE);

    for (const appState of ['inactive', 'active', 'background', 'active']) {
      await setAppState(appState);
    }

    expect(services.localAuthentication.authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('unlocks once the phone has no passcode', async () => {
    const services = createPasscodeServices();
    await renderClinicianApp(services);
    await screen.findByText(LOCK_TITLE);
    services.localAuthentication.hasPasscode.mockResolvedValue(false);

    await suspendApp();

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });

  it('needs no prompt after a sign-out on the lock screen and a new sign-in', async () => {
    const server = createTestServer();
    const user = createClinician(server, { password: PASSWORD });
    await renderApp({ server, user, services: createPasscodeServices() });

    await pressButton('Sign out');
    await pressButton('Use a password instead');
    await fillField('Email', user.email);
    await fillField('Password', PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });
});

describe('on return from the background', () => {
  it('needs no prompt within the timeout', async () => {
    await renderClinicianApp(createPasscodeServices([true]));
    await screen.findByRole('tab', { name: 'Profile' });

    await suspendApp(1000);

    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });

  it('hides an open dialog after the timeout', async () => {
    await renderClinicianApp(createPasscodeServices([true]));
    await openSettingsRow('Delete account');
    await pressButton('Delete my account');

    await suspendApp(60_000);

    expect(screen.queryByText('Delete your account?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('leaves the app on the back button instead of closing the covered screen', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      await renderClinicianApp(createPasscodeServices([true]));
      await openSettingsRow('Privacy and security');
      await suspendApp(60_000);

      DeviceEventEmitter.emit('hardwareBackPress');

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  }

  it("keeps a form's text across a lock", async () => {
    await renderClinicianApp(createPasscodeServices([true, false, true]));
    await openSettingsRow(/^Name and title/);
    await fillField('Name', 'Dana Reyes');
    await suspendApp(60_000);

    await pressButton('Unlock');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Dana Reyes');
  });
});

describe('setting', () => {
  it('locks the next launch of a family that enables it', async () => {
    const services = createPasscodeServices([true]);
    const app = await renderApp({ ...createFamilyFixture(), services });
    await openSettingsRow('Privacy and security');
    await setSwitch('App lock', true);

    await app.restartApp();

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('stays enabled when the prompt to disable it fails', async () => {
    const app = await renderClinicianApp(createPasscodeServices([true, false]));
    await openSettingsRow('Privacy and security');
    await setSwitch('App lock', false);

    await app.restartApp();

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  });
});

it('enables the app switcher protection at launch', async () => {
  const appSwitcherProtection = {
    enableProtection: jest.fn(async () => {}),
    disableProtection: async () => {},
  };

  await renderApp({ server: createTestServer(), services: { appSwitcherProtection } });

  expect(appSwitcherProtection.enableProtection).toHaveBeenCalledTimes(1);
});

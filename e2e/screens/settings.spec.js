import {
  addClinician,
  addMember,
  createActiveProfile,
  createSessionClient,
} from '../../server/test/support/factories.js';
import { listMealLogs } from '../../server/test/support/recordFactories.js';
import { logMeal } from '../support/familyActions.js';
import { abortRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';
import {
  deleteAccount,
  openSecuritySettings,
  openSettings,
  submitFirstPassword,
} from '../support/settingsActions.js';

async function logOfflineMeal(page) {
  await page.getByRole('heading', { name: 'Practice' }).waitFor();
  await page.context().setOffline(true);
  await logMeal(page, { 'Plain pasta': 'Tasted' });
  await page.getByText(/^Saved on this phone/).waitFor();
  await page.getByText(/^Saved on this phone/).waitFor({ state: 'hidden' });
}

test.describe('Profile', () => {
  test('caregiver', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');

    await openSettings(page);

    await expect(page.getByRole('heading', { name: 'Other caregivers' })).toBeVisible();
    await captureScreen(page, 'profile');
  });

  test('clinician', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');

    await openSettings(page);

    await expect(page.getByRole('button', { name: 'Reply hours' })).toBeVisible();
    await captureScreen(page, 'profile-clinician');
  });

  test('no active profile', async ({ openDemoApp }) => {
    const page = await openDemoApp('chris@example.org');

    await page.getByRole('button', { name: 'Settings' }).click();

    await expect(page.getByText('Not connected to a care team')).toBeVisible();
    await captureScreen(page, 'profile-archived');
  });

  test('long content', async ({ server, openApp }) => {
    const { profile, family } = await createActiveProfile(server, {
      displayName: 'Maximiliana-Josephine Featherstonehaugh',
    });
    await createActiveProfile(server, { family, displayName: 'Bartholomew Featherstonehaugh' });
    await addMember(server, profile);
    await addClinician(server, profile, {
      name: 'Dr. Alexandria Montgomery-Vasquez',
      title: 'Pediatric speech-language pathologist and feeding specialist',
    });
    const page = await openApp(family.user);

    await openSettings(page);

    await expect(page.getByRole('button', { name: 'Add your name' })).toBeVisible();
    await captureScreenVariants(page, 'profile-long-content');
  });

  test('sign-out with an unsent entry', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');
    await logOfflineMeal(page);

    await openSettings(page, 'Sign out');

    await expect(page.getByText("1 entry hasn't been sent yet")).toBeVisible();
    await captureScreen(page, 'profile-sign-out');
  });
});

test.describe('Settings forms', () => {
  test('name and title', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');

    await openSettings(page, 'Name and title');

    await expect(page.getByLabel('Professional title')).toBeVisible();
    await captureScreenVariants(page, 'account-name');
  });

  test('reply hours, offline', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');
    await openSettings(page, 'Reply hours');
    await page.context().setOffline(true);

    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('alert')).toContainText('Check your connection');
    await captureScreenVariants(page, 'reply-hours-offline');
  });

  test('password, invalid', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');
    await openSecuritySettings(page, 'Change password');

    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('Use at least 15 characters.')).toBeVisible();
    await captureScreen(page, 'password-invalid');
  });

  test('password, emailed code', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp(family.user);
    server.clock.advanceBy({ minutes: 11 });

    await submitFirstPassword(page, 'carrot tower on tuesday');

    await expect(page.getByLabel('Sign-in code')).toBeVisible();
    await captureScreenVariants(page, 'password-code');
  });
});

test.describe('Settings pages', () => {
  const PAGES = [
    { name: 'security', buttonNames: ['Privacy and security'], heading: 'Your information' },
    { name: 'about', buttonNames: ['About Sideplate'], heading: 'Not a medical device' },
    {
      name: 'privacy',
      buttonNames: ['About Sideplate', 'How privacy works'],
      heading: 'What is stored',
    },
  ];

  for (const { name, buttonNames, heading } of PAGES) {
    test(name, async ({ server, openApp }) => {
      const { family } = await createActiveProfile(server);
      const page = await openApp(family.user);

      await openSettings(page, ...buttonNames);

      await expect(page.getByRole('heading', { name: heading })).toBeVisible();
      await captureScreenVariants(page, name);
    });
  }
});

test.describe('Settings lists', () => {
  const LISTS = [
    { name: 'devices', rowName: 'Signed-in devices', pathname: '/sessions' },
    { name: 'profile-views', rowName: 'Who viewed this profile', pathname: '/profile-views' },
  ];
  const STATES = [
    { state: 'loading', injectFault: stallRequests, role: 'progressbar', label: 'Loading' },
    { state: 'error', injectFault: abortRequests, role: 'button', label: 'Try again' },
  ];

  test('devices', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    server.clock.advanceBy({ days: 2, minutes: 402 });
    await createSessionClient(server, family.user, { deviceName: 'Pixel 9' });
    server.clock.advanceBy({ days: 1 });
    const page = await openApp(family.user);

    await openSecuritySettings(page, 'Signed-in devices');

    await expect(page.getByText('Pixel 9')).toBeVisible();
    await captureScreenVariants(page, 'devices');
  });

  test('profile-views', async ({ server, openApp }) => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const dietitian = await addClinician(server, profile, {
      name: 'Amir Khan',
      title: 'Dietitian',
    });
    const caregiver = await addMember(server, profile, { name: 'Sam Rivera' });
    for (const viewer of [clinician, dietitian, caregiver, clinician]) {
      await listMealLogs(viewer, profile);
      server.clock.advanceBy({ minutes: 437 });
    }
    const page = await openApp(family.user);

    await openSecuritySettings(page, 'Who viewed this profile');

    await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
    await captureScreenVariants(page, 'profile-views');
  });

  for (const { name, rowName, pathname } of LISTS) {
    for (const { state, injectFault, role, label } of STATES) {
      test(`${name}, ${state}`, async ({ server, openApp }) => {
        const { family } = await createActiveProfile(server);
        const page = await openApp(family.user);
        await injectFault(page, pathname);

        await openSecuritySettings(page, rowName);

        await expect(page.getByRole(role, { name: label })).toBeVisible();
        await captureScreen(page, `${name}-${state}`);
      });
    }
  }
});

test.describe('Delete account', () => {
  test('with an unsent entry', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');
    await logOfflineMeal(page);

    await openSettings(page, 'Delete account');

    await expect(page.getByRole('button', { name: "1 entry hasn't been sent yet" })).toBeVisible();
    await captureScreenVariants(page, 'delete-account');
  });

  test('last clinician', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');

    await deleteAccount(page);

    await expect(page.getByText('You are still the only clinician')).toBeVisible();
    await captureScreen(page, 'delete-account-last-clinician');
  });
});

test.describe('Lock screen', () => {
  async function reloadWithCanceledPrompt(page) {
    await page.evaluate(() => localStorage.setItem('localAuthenticationOutcome', 'canceled'));
    await page.reload();
  }

  test('default', async ({ server, openApp }) => {
    const { clinician } = await createActiveProfile(server);
    const page = await openApp(clinician.user);

    await reloadWithCanceledPrompt(page);

    await expect(page.getByRole('heading', { name: 'Sideplate is locked' })).toBeVisible();
    await captureScreenVariants(page, 'app-lock');
  });

  test('sign-out with an unsent entry', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');
    await openSettings(page, 'Privacy and security');
    await page.getByRole('switch', { name: 'App lock' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Today' }).click();
    await logOfflineMeal(page);
    await reloadWithCanceledPrompt(page);

    await page.getByRole('button', { name: 'Sign out' }).click();

    await expect(page.getByRole('button', { name: 'Discard and sign out' })).toBeVisible();
    await captureScreen(page, 'app-lock-sign-out');
  });
});

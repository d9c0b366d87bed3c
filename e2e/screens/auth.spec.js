import { createInvite, createInvitedProfile } from '../../server/test/support/factories.js';
import { submitInviteCode } from '../support/familyActions.js';
import { stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

const NEW_USER = { email: 'new@example.org' };

async function requestLink(page, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
}

test.describe('Sign in', () => {
  test('default', async ({ openApp }) => {
    const page = await openApp();

    await expect(page.getByRole('heading', { name: 'Sideplate' })).toBeVisible();
    await captureScreenVariants(page, 'sign-in');
  });

  test('invalid password form', async ({ openApp }) => {
    const page = await openApp();

    await page.getByRole('button', { name: 'Use a password instead' }).click();
    await page.getByRole('button', { name: 'Sign in' }).click();

    await expect(page.getByText('Enter your password.')).toBeVisible();
    await captureScreen(page, 'sign-in-invalid');
  });

  test('submitting', async ({ openApp }) => {
    const page = await openApp();
    await stallRequests(page, '/auth/request');

    await requestLink(page, NEW_USER.email);

    await expect(page.getByRole('button', { name: 'Email me a sign-in link' })).toBeDisabled();
    await captureScreen(page, 'sign-in-submitting');
  });

  test('offline', async ({ openApp }) => {
    const page = await openApp();
    await page.context().setOffline(true);

    await requestLink(page, NEW_USER.email);

    await expect(page.getByText('Check your connection and try again.')).toBeVisible();
    await captureScreen(page, 'sign-in-offline');
  });
});

test.describe('Verify code', () => {
  test('default', async ({ openApp }) => {
    const page = await openApp();

    await requestLink(page, NEW_USER.email);
    await page.getByLabel('Sign-in code').fill('40712');

    await captureScreenVariants(page, 'verify-code');
  });

  test('incorrect code', async ({ openApp }) => {
    const page = await openApp();

    await requestLink(page, NEW_USER.email);
    await page.getByLabel('Sign-in code').fill('12345678');

    await expect(page.getByText("That code doesn't match")).toBeVisible();
    await captureScreen(page, 'verify-code-incorrect');
  });
});

test.describe('Connect', () => {
  test('filled', async ({ openApp }) => {
    const page = await openApp(NEW_USER);

    await page.getByLabel('Invite code').fill('k7pm 4xwd');
    await page.getByRole('radio', { name: 'For someone I care for' }).click();

    await captureScreenVariants(page, 'connect');
  });

  test('unknown code', async ({ openApp }) => {
    const page = await openApp(NEW_USER);

    await submitInviteCode(page, 'K7PM4XWD', 'For me');

    await expect(page.getByText('Code not recognised')).toBeVisible();
    await captureScreen(page, 'connect-unknown-code');
  });

  test('child confirmation', async ({ server, openApp }) => {
    const { profile } = await createInvitedProfile(server, { ageBand: 'child' });
    const invite = await createInvite(server, profile);
    const page = await openApp(NEW_USER);

    await submitInviteCode(page, invite.code, 'For me');

    await expect(page.getByText("This is a child's profile")).toBeVisible();
    await captureScreen(page, 'connect-child-confirmation');
  });
});

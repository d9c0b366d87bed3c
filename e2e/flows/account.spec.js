import { readFile } from 'node:fs/promises';

import { createApiClient } from '../../server/test/support/apiClient.js';
import { createActiveProfile, createSessionClient } from '../../server/test/support/factories.js';
import {
  createMealLog,
  createProfileWithPlan,
  listMealLogs,
} from '../../server/test/support/recordFactories.js';
import { logMeal } from '../support/familyActions.js';
import { abortRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { signIn } from '../support/preview.js';
import {
  deleteAccount,
  openSecuritySettings,
  openSettings,
  submitFirstPassword,
} from '../support/settingsActions.js';

const PASSWORD = 'carrot tower on tuesday';

function readStoredToken(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('secureStore/session'))?.token);
}

function readDeviceStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function listTablesContaining(server, text) {
  const { rows } = await server.db.$client.query(
    `select tablename from pg_tables where schemaname = 'public'
     and strpos(table_to_xml(format('%I.%I', schemaname, tablename), false, false, '')::text, $1) > 0`,
    [text],
  );
  return rows.map((row) => row.tablename);
}

async function signOutFromSecurity(page) {
  await page.getByRole('button', { name: 'Change password' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
}

async function signInWithPassword(page, email) {
  await page.getByRole('button', { name: 'Use a password instead' }).click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

test('deletion removes the token and the email address, and the clinician keeps the records', async ({
  server,
  openApp,
}) => {
  const { profile, clinician, family } = await createActiveProfile(server);
  await createMealLog(family, profile, { note: 'Stayed at the table' });
  const page = await openApp(family.user);
  const phoneClient = createApiClient(server, { token: await readStoredToken(page) });
  expect((await phoneClient.get('/me')).status).toBe(200);
  expect(await listTablesContaining(server, family.user.email)).toEqual(['users']);

  await deleteAccount(page);

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  expect((await phoneClient.get('/me')).status).toBe(401);
  expect(await listTablesContaining(server, family.user.email)).toEqual([]);
  expect(await readDeviceStorage(page)).not.toContain(family.user.id);
  expect(await listMealLogs(clinician, profile)).toMatchObject([
    { note: 'Stayed at the table', createdBy: null },
  ]);
});

test("the next user of a phone gets none of the previous user's data", async ({
  server,
  openApp,
}) => {
  const { profile, clinician, family } = await createProfileWithPlan(server, {
    displayName: 'Milo',
  });
  const { family: nextFamily } = await createActiveProfile(server, { displayName: 'Ada' });
  const page = await openApp(family.user);
  await abortRequests(page, '/meal-logs');
  await logMeal(page, { Carrot: 'Tasted' });

  await openSettings(page, 'Sign out', 'Discard and sign out');
  await page.getByLabel('Email', { exact: true }).waitFor();
  await page.unrouteAll();
  await signIn(page, server, nextFamily.user.email);

  await expect(page.getByText('Your care team is preparing your plan')).toBeVisible();
  await expect(page.getByText(/Milo|Carrot|Pending/)).toHaveCount(0);
  expect(await readDeviceStorage(page)).not.toContain(family.user.id);
  expect(await readDeviceStorage(page)).not.toContain(family.user.email);
  expect(await listMealLogs(clinician, profile)).toEqual([]);
});

test('a password set in Settings signs in', async ({ server, openApp }) => {
  const { family } = await createActiveProfile(server);
  const page = await openApp(family.user);

  await submitFirstPassword(page, PASSWORD);
  await signOutFromSecurity(page);
  await signInWithPassword(page, family.user.email);

  await expect(page.getByRole('heading', { name: 'Today with Milo' })).toBeVisible();
});

test('a session older than 10 minutes sets a password with an emailed code', async ({
  server,
  openApp,
}) => {
  const { family } = await createActiveProfile(server);
  const page = await openApp(family.user);
  server.clock.advanceBy({ minutes: 11 });

  await submitFirstPassword(page, PASSWORD);
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(server.mailer.messages.at(-1).text.match(/\d{8}/)[0]);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Change password' })).toBeVisible();
});

test('signing out another device revokes its token', async ({ server, openApp }) => {
  const { family } = await createActiveProfile(server);
  const tabletClient = await createSessionClient(server, family.user, { deviceName: 'Old tablet' });
  const page = await openApp(family.user);
  await openSecuritySettings(page, 'Signed-in devices');

  await page.getByRole('button', { name: 'Sign out Old tablet' }).click();
  await page.getByRole('button', { name: 'Sign out device' }).click();

  await expect(page.getByText('Old tablet')).toHaveCount(0);
  expect((await tabletClient.get('/me')).status).toBe(401);
});

test("the profile's view list names a clinician who read its meals", async ({
  server,
  openApp,
}) => {
  const { profile, clinician, family } = await createActiveProfile(server);
  await listMealLogs(clinician, profile);
  server.clock.advanceBy({ days: 1 });
  const page = await openApp(family.user);

  await openSecuritySettings(page, 'Who viewed this profile');

  const dayCard = page.getByRole('group', { name: 'Yesterday' });
  await expect(dayCard.getByText('Dana Okafor')).toBeVisible();
});

test('the exported CSV has a byte order mark and escaped formulas', async ({ server, openApp }) => {
  const { profile, family } = await createActiveProfile(server);
  await createMealLog(family, profile, { note: '=1+1 purée' });
  const page = await openApp(family.user);
  const download = page.waitForEvent('download');

  await openSecuritySettings(page, 'Export my data');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF"Type"/);
  expect(csv).toContain(`"'=1+1 purée"`);
});

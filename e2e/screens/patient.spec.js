import { addMember, createActiveProfile } from '../../server/test/support/factories.js';
import { openPatient, removePerson, selectPatientAction } from '../support/clinicianActions.js';
import { abortRequests, stallRequests } from '../support/faults.js';
import { expect, test as baseTest } from '../support/fixtures.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

const test = baseTest.extend({
  async page({ openDemoApp }, provideFixture) {
    await provideFixture(await openDemoApp('dana@example.org'));
  },
});

test.describe('Patient', () => {
  test('default', async ({ page }) => {
    await openPatient(page, 'Milo');

    await expect(page.getByRole('heading', { name: 'Best level each day' })).toBeVisible();
    await captureScreenVariants(page, 'patient');
  });

  test('menu', async ({ page }) => {
    await openPatient(page, 'Milo');

    await page.getByRole('button', { name: 'Patient options' }).click();

    await expect(page.getByRole('button', { name: 'Archive patient' })).toBeVisible();
    await captureScreen(page, 'patient-menu');
  });

  test('invited', async ({ page }) => {
    await openPatient(page, 'Noor', 'Invited');

    await expect(page.getByText('Plan published')).toBeVisible();
    await captureScreen(page, 'patient-invited');
  });

  test('archived', async ({ page }) => {
    await openPatient(page, 'Oscar', 'Archived');

    await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Edit plan' })).toBeHidden();
    await captureScreen(page, 'patient-archived');
  });

  test('archiving offline', async ({ page }) => {
    await openPatient(page, 'Milo');
    await selectPatientAction(page, 'Archive patient');
    await page.context().setOffline(true);

    await page.getByRole('button', { name: 'Archive', exact: true }).click();

    await expect(page.getByRole('alertdialog')).toContainText('Check your connection');
    await captureScreen(page, 'patient-archive-offline');
  });

  test('offline without a cached copy', async ({ page }) => {
    await page.getByRole('heading', { name: 'To review' }).waitFor();
    await page.context().setOffline(true);

    await openPatient(page, 'Milo');

    await expect(page.getByText("We couldn't load this patient")).toBeVisible();
    await captureScreen(page, 'patient-error');
  });

  test('lost access', async ({ page }) => {
    await openPatient(page, 'Milo');
    await selectPatientAction(page, 'Family and care team');

    await removePerson(page, 'Dana');

    await expect(page.getByRole('button', { name: 'Back to caseload' })).toBeVisible();
    await captureScreen(page, 'patient-lost-access');
  });
});

test.describe('Patient form', () => {
  test('invalid', async ({ page }) => {
    await page.getByRole('button', { name: 'Add patient' }).click();

    await page.getByRole('button', { name: 'Create patient' }).click();

    await expect(page.getByText('Enter a name.')).toBeVisible();
    await captureScreen(page, 'patient-form-invalid');
  });

  test('saving offline', async ({ page }) => {
    await openPatient(page, 'Theo');
    await selectPatientAction(page, 'Edit details');
    await page.getByLabel('Safety note (optional)').fill('Allergic to sesame');
    await page.context().setOffline(true);

    await page.getByRole('button', { name: 'Save changes' }).click();

    await expect(page.getByRole('alert')).toContainText('Check your connection');
    await captureScreen(page, 'patient-form-offline');
  });

  test('editing', async ({ page }) => {
    await openPatient(page, 'Milo');

    await selectPatientAction(page, 'Edit details');

    await expect(page.getByRole('radio', { name: 'The patient' })).toBeDisabled();
    await captureScreenVariants(page, 'patient-form');
  });
});

test.describe('Family and care team', () => {
  test('default', async ({ page }) => {
    await openPatient(page, 'Milo');

    await selectPatientAction(page, 'Family and care team');

    await expect(page.getByText('sam@example.org')).toBeVisible();
    await captureScreenVariants(page, 'patient-access');
  });

  test('colleague picker', async ({ page }) => {
    await openPatient(page, 'Theo');
    await selectPatientAction(page, 'Family and care team');

    await page.getByRole('button', { name: 'Add a colleague' }).click();

    await expect(page.getByRole('button', { name: 'Add Amir' })).toBeVisible();
    await captureScreen(page, 'patient-access-picker');
  });

  test('long content', async ({ server, openApp }) => {
    const displayName = 'Maximiliana-Josephine Featherstonehaugh';
    const { profile, clinician } = await createActiveProfile(server, { displayName });
    await addMember(server, profile, { name: 'Bartholomew Featherstonehaugh-Cholmondeley' });
    const page = await openApp(clinician.user);
    await openPatient(page, displayName);

    await selectPatientAction(page, 'Family and care team');

    await expect(page.getByRole('heading', { name: 'Connected at home' })).toBeVisible();
    await captureScreen(page, 'patient-access-long-content');
  });
});

test.describe('Invite code', () => {
  test('open code', async ({ page }) => {
    await openPatient(page, 'Noor', 'Invited');

    await page.getByRole('button', { name: 'Share an invite code' }).click();

    await expect(page.getByRole('button', { name: 'Revoke this code' })).toBeVisible();
    await captureScreenVariants(page, 'invite');
  });

  test('creating a code offline', async ({ page }) => {
    await openPatient(page, 'Milo');
    await selectPatientAction(page, 'Invite code');
    await page.getByText('No open code').waitFor();
    await page.context().setOffline(true);

    await page.getByRole('button', { name: 'Create a code' }).click();

    await expect(page.getByRole('alert')).toContainText('Check your connection');
    await captureScreen(page, 'invite-offline');
  });

  test('loading', async ({ page }) => {
    await stallRequests(page, '/invites');
    await openPatient(page, 'Noor', 'Invited');

    await selectPatientAction(page, 'Invite code');

    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, 'invite-loading');
  });

  test('error', async ({ page }) => {
    await abortRequests(page, '/invites');
    await openPatient(page, 'Noor', 'Invited');

    await selectPatientAction(page, 'Invite code');

    await expect(page.getByText("We couldn't load the invite codes")).toBeVisible();
    await captureScreen(page, 'invite-error');
  });
});

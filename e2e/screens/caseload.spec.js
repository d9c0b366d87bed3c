import { createActiveProfile, createClinicianClient } from '../../server/test/support/factories.js';
import { abortRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { signIn } from '../support/preview.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

test.describe('Caseload', () => {
  test('default', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');

    await expect(page.getByRole('heading', { name: 'To review' })).toBeVisible();
    await captureScreenVariants(page, 'caseload');
  });

  test('invited', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');

    await page.getByRole('radio', { name: 'Invited' }).click();

    await expect(page.getByText('Child · not connected')).toBeVisible();
    await captureScreen(page, 'caseload-invited');
  });

  test('offline search without a match', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');
    await page.getByRole('heading', { name: 'To review' }).waitFor();
    await page.context().setOffline(true);

    await page.getByRole('searchbox').fill('Noor');

    await expect(page.getByText('No one by that name here')).toBeVisible();
    await captureScreen(page, 'caseload-offline-search');
  });

  test('empty', async ({ server, openApp }) => {
    const clinician = await createClinicianClient(server);

    const page = await openApp(clinician.user);

    await expect(page.getByText('No active patients yet')).toBeVisible();
    await captureScreen(page, 'caseload-empty');
  });

  test('loading', async ({ server, openApp }) => {
    const clinician = await createClinicianClient(server);
    const page = await openApp();
    await stallRequests(page, '/caseload');

    await signIn(page, server, clinician.user.email);

    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, 'caseload-loading');
  });

  test('error', async ({ server, openApp }) => {
    const clinician = await createClinicianClient(server);
    const page = await openApp();
    await abortRequests(page, '/caseload');

    await signIn(page, server, clinician.user.email);

    await expect(page.getByText("We couldn't load your caseload")).toBeVisible();
    await captureScreen(page, 'caseload-error');
  });

  test('long content', async ({ server, openApp }) => {
    const clinician = await createClinicianClient(server);
    for (let index = 1; index <= 55; index += 1) {
      const displayName = `Maximiliana-Josephine Featherstonehaugh ${index}`;
      await createActiveProfile(server, { clinician, displayName });
    }
    const page = await openApp(clinician.user);
    await page.getByRole('heading', { name: 'To review' }).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 10_000);
      await expect(page.getByText('Featherstonehaugh 55')).toBeInViewport({ timeout: 500 });
    }).toPass();
    await captureScreen(page, 'caseload-long-content');
  });
});

import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createActiveProfile } from '../../server/test/support/factories.js';
import { createPatient } from '../../server/test/support/progressFactories.js';
import { createMealLog } from '../../server/test/support/recordFactories.js';
import { openPatient } from '../support/clinicianActions.js';
import { abortRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

async function openVisitReport(page, displayName) {
  await openPatient(page, displayName);
  await page.getByRole('button', { name: 'Visit report' }).click();
}

/** Opens the shared HTML in a new page, prints it to screenshots/`name`.pdf and returns the page. */
async function printSharedReport(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share PDF' }).click(),
  ]);
  const documentPage = await page.context().newPage();
  await documentPage.setContent(await readFile(await download.path(), 'utf8'));
  await documentPage.pdf({
    path: path.resolve(import.meta.dirname, `../../screenshots/${name}.pdf`),
  });
  return documentPage;
}

test.describe('Visit report', () => {
  test('default', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');

    await openVisitReport(page, 'Milo');

    await expect(page.getByRole('heading', { name: 'Foods offered' })).toBeVisible();
    await captureScreenVariants(page, 'visit-report');
  });

  test('empty', async ({ server, openApp }) => {
    const { clinician } = await createActiveProfile(server);
    const page = await openApp(clinician.user);

    await openVisitReport(page, 'Milo');

    await expect(page.getByText('No practice was scheduled.')).toBeVisible();
    await captureScreen(page, 'visit-report-empty');
  });

  test('loading', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');
    await stallRequests(page, '/reports/visit');

    await openVisitReport(page, 'Milo');

    await expect(page.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
    await captureScreen(page, 'visit-report-loading');
  });

  test('error', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');
    await abortRequests(page, '/reports/visit');

    await openVisitReport(page, 'Milo');

    await expect(page.getByText("We couldn't load this report")).toBeVisible();
    await captureScreen(page, 'visit-report-error');
  });
});

test.describe('Visit report PDF', () => {
  test('30 days', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');
    await openVisitReport(page, 'Milo');
    await page.getByRole('radio', { name: '30 days' }).click();

    const documentPage = await printSharedReport(page, 'visit-report');

    await expect(documentPage.getByText('Dec 15, 2026 to Jan 13, 2027 (30 days)')).toBeVisible();
  });

  test('long content with markup', async ({ server, openApp }) => {
    const displayName = 'Maximiliana-Josephine Featherstonehaugh-Cholmondeley';
    const { profile, clinician, family } = await createPatient(server, { displayName });
    await createMealLog(family, profile, {
      foods: Array.from({ length: 30 }, (_, index) => ({
        freeName: `Thinly sliced honey-roasted heritage carrots, batch ${index}`,
        level: index % 6,
      })),
      note: 'Stayed at the table. '.repeat(95),
    });
    await createMealLog(family, profile, { note: `<b>Mac & cheese</b>\n${'m'.repeat(300)}` });
    const page = await openApp(clinician.user);
    await openVisitReport(page, displayName);

    const documentPage = await printSharedReport(page, 'visit-report-long-content');

    await expect(documentPage.getByText('<b>Mac & cheese</b>')).toBeVisible();
  });
});

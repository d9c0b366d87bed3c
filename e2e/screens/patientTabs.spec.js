import { createActiveProfile } from '../../server/test/support/factories.js';
import { abortRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { openPatientTab } from '../support/progressActions.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

const TABS = [
  {
    label: 'Week',
    pathname: '/week',
    heading: 'Best level each day',
    emptyText: 'No foods were logged this week.',
  },
  {
    label: 'Logs',
    pathname: '/history',
    heading: 'Tuesday, January 12',
    emptyText: 'Meals and practice appear here',
  },
  { label: 'Diary', pathname: '/diary', heading: 'January', emptyText: 'No diary entries yet' },
  { label: 'Foods', pathname: '/food-progress', heading: 'Exploring', emptyText: 'No foods yet' },
];

for (const { label, pathname, heading, emptyText } of TABS) {
  const screenshotName = `patient-${label.toLowerCase()}`;

  test.describe(`Patient ${label}`, () => {
    test('default', async ({ openDemoApp }) => {
      const page = await openDemoApp('dana@example.org');

      await openPatientTab(page, 'Milo', label);

      await expect(page.getByRole('heading', { name: heading }).first()).toBeVisible();
      await captureScreenVariants(page, screenshotName);
    });

    test('empty', async ({ server, openApp }) => {
      const { clinician } = await createActiveProfile(server);
      const page = await openApp(clinician.user);

      await openPatientTab(page, 'Milo', label);

      await expect(page.getByText(emptyText)).toBeVisible();
      await captureScreen(page, `${screenshotName}-empty`);
    });

    test('loading', async ({ server, openApp }) => {
      const { clinician } = await createActiveProfile(server);
      const page = await openApp(clinician.user);
      await stallRequests(page, pathname);

      await openPatientTab(page, 'Milo', label);

      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
      await captureScreen(page, `${screenshotName}-loading`);
    });

    test('error', async ({ server, openApp }) => {
      const { clinician } = await createActiveProfile(server);
      const page = await openApp(clinician.user);
      await abortRequests(page, pathname);

      await openPatientTab(page, 'Milo', label);

      await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
      await captureScreen(page, `${screenshotName}-error`);
    });
  });
}

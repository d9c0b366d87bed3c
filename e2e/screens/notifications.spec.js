import { createActiveProfile } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

async function openNotificationSettings(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Notifications/ }).click();
}

test.describe('Notifications', () => {
  test('reminders enabled', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp(family.user);
    await openNotificationSettings(page);

    await page.getByRole('switch', { name: "Today's steps" }).click();
    await page.getByRole('switch', { name: 'Diary' }).click();

    await expect(page.getByRole('button', { name: 'Diary reminder: 8:00 PM' })).toBeVisible();
    await captureScreenVariants(page, 'notifications');
  });

  test('permission denied', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp(family.user);
    await page.evaluate(() => (window.pushService.state.permissionAnswer = 'denied'));
    await openNotificationSettings(page);

    await page.getByRole('switch', { name: 'New messages' }).click();

    await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
    await captureScreen(page, 'notifications-denied');
  });

  test('clinician', async ({ server, openApp }) => {
    const { clinician } = await createActiveProfile(server);
    const page = await openApp(clinician.user);

    await openNotificationSettings(page);

    await expect(page.getByRole('switch')).toHaveAccessibleName('New messages');
    await captureScreen(page, 'notifications-clinician');
  });

  test('prompt in the thread', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp(family.user);

    await page.getByRole('tab', { name: 'Messages' }).click();

    await expect(page.getByText('Get notified of replies')).toBeVisible();
    await captureScreenVariants(page, 'notifications-prompt');
  });
});

import { createActiveProfile } from '../../server/test/support/factories.js';
import { createMealLog } from '../../server/test/support/recordFactories.js';
import { expect, test } from '../support/fixtures.js';
import {
  choosePhoto,
  denyPhotoPermission,
  getPhotoWidth,
  rejectPhotoUploads,
} from '../support/photoActions.js';
import { captureScreen } from '../support/screenshots.js';

async function openMealForm({ server, openApp }) {
  const { profile, family } = await createActiveProfile(server);
  const foods = [{ freeName: 'Carrot sticks', level: 3 }];
  await createMealLog(family, profile, { mealType: 'lunch', foods });
  const page = await openApp(family.user);
  await page.getByRole('button', { name: /^Lunch/ }).click();
  return page;
}

test.describe('Meal photo', () => {
  test('empty', async ({ server, openApp }) => {
    const page = await openMealForm({ server, openApp });

    await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
    await captureScreen(page, 'meal-photo-empty');
  });

  test('attached', async ({ server, openApp }) => {
    const page = await openMealForm({ server, openApp });

    await choosePhoto(page);
    await page.getByLabel('Note (optional)').scrollIntoViewIfNeeded();

    await expect.poll(() => getPhotoWidth(page)).toBe(1600);
    await captureScreen(page, 'meal-photo');
  });

  test('viewer', async ({ server, openApp }) => {
    const page = await openMealForm({ server, openApp });
    await choosePhoto(page);

    await page.getByRole('button', { name: 'View photo' }).click();

    await expect.poll(() => getPhotoWidth(page.getByRole('dialog'))).toBe(1600);
    await captureScreen(page, 'photo-viewer');
  });

  test('saved', async ({ server, openApp }) => {
    const page = await openMealForm({ server, openApp });
    await choosePhoto(page);

    await page.getByRole('button', { name: 'Save changes' }).click();
    await page.getByRole('button', { name: 'Add to an earlier day' }).scrollIntoViewIfNeeded();

    await expect.poll(() => getPhotoWidth(page.getByRole('button', { name: /^Lunch/ }))).toBe(640);
    await captureScreen(page, 'meal-photo-saved');
  });

  test('rejected', async ({ server, openApp }) => {
    const page = await openMealForm({ server, openApp });
    await rejectPhotoUploads(page);
    await choosePhoto(page);

    await page.getByRole('button', { name: 'Save changes' }).click();

    await expect(page.getByRole('dialog')).toContainText("A photo couldn't be sent");
    await captureScreen(page, 'meal-photo-rejected');
  });

  test('permission denied', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp(family.user);
    await denyPhotoPermission(page);

    await page.getByRole('button', { name: 'Log meal' }).click();

    await expect(page.getByRole('button', { name: 'in Settings' })).toBeVisible();
    await captureScreen(page, 'meal-photo-denied');
  });
});

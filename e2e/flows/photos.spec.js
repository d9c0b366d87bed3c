import { createActiveProfile } from '../../server/test/support/factories.js';
import { createMealLog } from '../../server/test/support/recordFactories.js';
import { expect, test } from '../support/fixtures.js';
import { choosePhoto, denyPhotoPermission, getPhotoWidth } from '../support/photoActions.js';

test(
  'replaces the photo buttons with the settings note when the permission is denied',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp(family.user);
    await denyPhotoPermission(page);

    await page.getByRole('button', { name: 'Log meal' }).click();

    await expect(page.getByText('allow camera and photo access in Settings')).toBeVisible();
    await expect(page.getByRole('button', { name: /^(Take|Choose) photo$/ })).toHaveCount(0);
  },
);

test("shows the clinician a meal's photo, resized to 1,600 pixels", async ({ server, openApp }) => {
  const { profile, clinician, family } = await createActiveProfile(server);
  await createMealLog(family, profile, {
    mealType: 'lunch',
    foods: [{ freeName: 'Peas', level: 2 }],
  });
  const familyPage = await openApp(family.user);
  await familyPage.getByRole('button', { name: /^Lunch/ }).click();
  await choosePhoto(familyPage);
  await familyPage.getByRole('button', { name: 'Save changes' }).click();
  const clinicianPage = await openApp(clinician.user);

  await clinicianPage.getByRole('button', { name: /^Milo/ }).click();
  await clinicianPage.getByText('Logs', { exact: true }).click();
  await clinicianPage.getByRole('button', { name: /^Lunch/ }).click();
  await clinicianPage.getByRole('button', { name: 'View photo' }).click();

  await expect.poll(() => getPhotoWidth(clinicianPage.getByRole('dialog'))).toBe(1600);
});

import { selectFoodLevel } from '../support/familyActions.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

async function openFromToday(openDemoApp, buttonName) {
  const page = await openDemoApp('jordan@example.org');
  await page.getByRole('button', { name: buttonName }).click();
  return page;
}

test.describe('Log meal', () => {
  test('empty', async ({ openDemoApp }) => {
    const page = await openFromToday(openDemoApp, 'Log meal');

    await expect(page.getByText('Same foods as last lunch')).toBeVisible();
    await captureScreen(page, 'meal-form-empty');
  });

  test('filled', async ({ openDemoApp }) => {
    const page = await openFromToday(openDemoApp, 'Log meal');

    await page.getByRole('radio', { name: 'Calm', exact: true }).click();
    await selectFoodLevel(page, 'Carrot sticks', 'Looked or smelled');
    await selectFoodLevel(page, 'Plain pasta', 'Tasted');

    await captureScreenVariants(page, 'meal-form');
  });

  test('invalid', async ({ openDemoApp }) => {
    const page = await openFromToday(openDemoApp, 'Log meal');

    await page.getByRole('button', { name: 'Other' }).click();
    await page.getByLabel('Another food').fill('Peas');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('Choose what happened with this food.')).toBeVisible();
    await captureScreen(page, 'meal-form-invalid');
  });

  test('date sheet', async ({ openDemoApp }) => {
    const page = await openFromToday(openDemoApp, 'Log meal');

    await page.getByRole('button', { name: 'Date: Today' }).click();

    await expect(page.getByRole('radio', { name: 'Yesterday' })).toBeVisible();
    await captureScreen(page, 'meal-form-date');
  });

  test('discard dialog', async ({ openDemoApp }) => {
    const page = await openFromToday(openDemoApp, 'Log meal');

    await page.getByRole('radio', { name: 'Calm', exact: true }).click();
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByText('Leave without saving?')).toBeVisible();
    await captureScreen(page, 'meal-form-discard');
  });
});

test.describe('Meal detail', () => {
  test('default', async ({ openDemoApp }) => {
    const page = await openFromToday(openDemoApp, /^Breakfast/);

    await expect(page.getByRole('heading', { name: 'Breakfast' })).toBeVisible();
    await captureScreenVariants(page, 'meal-detail');
  });
});

test.describe('Practice', () => {
  test('filled', async ({ openDemoApp }) => {
    const page = await openFromToday(openDemoApp, 'Smell detective');

    await page.getByRole('radio', { name: 'Tolerated nearby' }).click();

    await captureScreenVariants(page, 'practice');
  });

  test('invalid', async ({ openDemoApp }) => {
    const page = await openFromToday(openDemoApp, 'Smell detective');

    await page.getByRole('button', { name: 'Done' }).click();

    await expect(page.getByText('Choose what happened')).toBeVisible();
    await captureScreen(page, 'practice-invalid');
  });
});

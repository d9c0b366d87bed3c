import { createProfileWithFoods, listMealLogs } from '../../server/test/support/recordFactories.js';
import { selectFoodLevel } from '../support/familyActions.js';
import { expect, test } from '../support/fixtures.js';

test('a two-food meal is logged in seven taps without typing', async ({ server, openApp }) => {
  const { profile, family } = await createProfileWithFoods(server, ['Carrot', 'Pasta']);
  const page = await openApp(family.user);

  await page.getByRole('button', { name: 'Log meal' }).click();
  await page.getByRole('checkbox', { name: 'Carrot' }).click();
  await page.getByRole('checkbox', { name: 'Pasta' }).click();
  await page.getByRole('radiogroup', { name: 'Carrot' }).getByLabel('Looked or smelled').click();
  await page.getByRole('radiogroup', { name: 'Pasta' }).getByLabel('Tasted').click();
  await page.getByRole('radio', { name: 'Calm', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => listMealLogs(family, profile))
    .toMatchObject([
      {
        mealType: 'lunch',
        calmness: 4,
        foods: [
          { name: 'Carrot', level: 2 },
          { name: 'Pasta', level: 5 },
        ],
      },
    ]);
});

test(
  'the meal form has no quantity or calorie input',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const { family } = await createProfileWithFoods(server, ['Carrot', 'Pasta']);
    const page = await openApp(family.user);

    await page.getByRole('button', { name: 'Log meal' }).click();
    await selectFoodLevel(page, 'Pasta', 'Tasted');

    await expect(page.locator('input, textarea')).toHaveAccessibleName('Note (optional)');
    await expect(page.getByText(/amount|quantity|portion|calorie|weight|gram/i)).toHaveCount(0);
  },
);

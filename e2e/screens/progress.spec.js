import { createActiveProfile } from '../../server/test/support/factories.js';
import {
  createPatient,
  logCalmness,
  logLevels,
} from '../../server/test/support/progressFactories.js';
import { listDates } from '../../server/src/common/dates.js';
import { logMeal } from '../support/familyActions.js';
import { abortRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { openFood, openFoods, openHistory, openWeek } from '../support/progressActions.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

const LONG_FOOD_NAME = 'Thinly sliced honey-roasted heritage carrots with the skin taken off';

const SCREENS = [
  {
    name: 'week',
    openScreen: openWeek,
    pathname: '/week',
    heading: 'Warming up to',
    emptyHeading: 'A quiet week',
  },
  {
    name: 'history',
    openScreen: openHistory,
    pathname: '/history',
    heading: 'Yesterday',
    emptyHeading: 'Nothing here yet',
  },
  {
    name: 'foods',
    openScreen: openFoods,
    pathname: '/food-progress',
    heading: 'Exploring',
    emptyHeading: 'No foods yet',
  },
];

for (const { name, openScreen, pathname, heading, emptyHeading } of SCREENS) {
  test.describe(name, () => {
    test('default', async ({ openDemoApp }) => {
      const page = await openDemoApp('jordan@example.org');

      await openScreen(page);

      await expect(page.getByRole('heading', { name: heading })).toBeVisible();
      await captureScreenVariants(page, name);
    });

    test('empty', async ({ server, openApp }) => {
      const { family } = await createActiveProfile(server);
      const page = await openApp(family.user);

      await openScreen(page);

      await expect(page.getByRole('heading', { name: emptyHeading })).toBeVisible();
      await captureScreen(page, `${name}-empty`);
    });

    test('loading', async ({ server, openApp }) => {
      const { family } = await createActiveProfile(server);
      const page = await openApp(family.user);
      await stallRequests(page, pathname);

      await openScreen(page);

      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
      await captureScreen(page, `${name}-loading`);
    });

    test('error', async ({ server, openApp }) => {
      const { family } = await createActiveProfile(server);
      const page = await openApp(family.user);
      await abortRequests(page, pathname);

      await openScreen(page);

      await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
      await captureScreen(page, `${name}-error`);
    });
  });
}

test.describe('week', () => {
  test('offline with an uncounted meal', async ({ server, openApp }) => {
    const { family } = await createPatient(server);
    const page = await openApp(family.user);
    await openWeek(page);
    await page.getByText('A quiet week').waitFor();
    await page.getByRole('tab', { name: 'Today' }).click();
    await page.context().setOffline(true);

    await logMeal(page, { Carrot: 'Touched' });
    await openWeek(page);

    await expect(page.getByText("1 entry on this phone isn't counted yet.")).toBeVisible();
    await captureScreen(page, 'week-pending');
  });

  test('lower calmness and long content', async ({ server, openApp }) => {
    const patient = await createPatient(server, { displayName: 'Maximiliana-Josephine' });
    await logCalmness(patient, '2027-01-05', [4, 5]);
    await logCalmness(patient, '2027-01-09', [1, 2]);
    await logLevels(patient, LONG_FOOD_NAME, { '2027-01-11': 0, '2027-01-12': 1 });
    const page = await openApp(patient.family.user);

    await openWeek(page);

    await expect(page.getByText('Some weeks are harder than others.')).toBeVisible();
    await captureScreen(page, 'week-long-content');
  });
});

test.describe('history', () => {
  test('offline with a pending meal', async ({ server, openApp }) => {
    const { family } = await createPatient(server);
    const page = await openApp(family.user);
    await openHistory(page);
    await page.getByText('Nothing here yet').waitFor();
    await page.context().setOffline(true);

    await logMeal(page, { Carrot: 'Touched' });

    await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Lunch .*Pending/ })).toBeVisible();
    await captureScreen(page, 'history-pending');
  });
});

test.describe('food', () => {
  test('default', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');

    await openFood(page, 'Carrot sticks');

    await expect(page.getByRole('heading', { name: 'Food chain' })).toBeVisible();
    await captureScreenVariants(page, 'food');
  });

  test('not offered', async ({ server, openApp }) => {
    const { family } = await createPatient(server);
    const page = await openApp(family.user);

    await openFood(page, 'Carrot');

    await expect(page.getByText('Meals and practice with this food')).toBeVisible();
    await captureScreen(page, 'food-empty');
  });

  test('loading', async ({ server, openApp }) => {
    const { family, food } = await createPatient(server);
    const page = await openApp(family.user);
    await stallRequests(page, `/food-progress/${food.id}`);

    await openFood(page, 'Carrot');

    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, 'food-loading');
  });

  test('error', async ({ server, openApp }) => {
    const { family, food } = await createPatient(server);
    const page = await openApp(family.user);
    await abortRequests(page, `/food-progress/${food.id}`);

    await openFood(page, 'Carrot');

    await expect(page.getByText("We couldn't load this food")).toBeVisible();
    await captureScreen(page, 'food-error');
  });

  test('long content', async ({ server, openApp }) => {
    const patient = await createActiveProfile(server);
    const dailyLevels = listDates('2026-11-15', '2027-01-13').map((date, index) => [
      date,
      Math.floor(index / 15) + (index % 2),
    ]);
    await logLevels(patient, LONG_FOOD_NAME, Object.fromEntries(dailyLevels));
    const page = await openApp(patient.family.user);

    await openFood(page, LONG_FOOD_NAME);

    await expect(page.getByText('Furthest so far')).toBeVisible();
    await captureScreen(page, 'food-long-content');
  });
});

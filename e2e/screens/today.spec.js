import { createActiveProfile } from '../../server/test/support/factories.js';
import {
  buildPlanFood,
  buildPracticeStep,
  buildStep,
  createFood,
  createMealLog,
  publishPlan,
} from '../../server/test/support/recordFactories.js';
import { logMeal } from '../support/familyActions.js';
import { abortRequests, failRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { signIn } from '../support/preview.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

const LUNCH = { 'Carrot sticks': 'Looked or smelled', 'Plain pasta': 'Tasted' };

async function logRejectedMeal(page) {
  await failRequests(page, '/meal-logs', { status: 422, code: 'date_in_future' });
  await logMeal(page, LUNCH);
}

test.describe('Today', () => {
  test('default', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');

    await expect(page.getByRole('heading', { name: 'Practice' })).toBeVisible();
    await captureScreenVariants(page, 'today');
  });

  test('self profile', async ({ openDemoApp }) => {
    const page = await openDemoApp('jonah@example.org');

    await expect(page.getByRole('heading', { name: 'Logged today' })).toBeVisible();
    await captureScreen(page, 'today-self');
  });

  test('no plan', async ({ openDemoApp }) => {
    const page = await openDemoApp('maria@example.org');

    await expect(page.getByText('Your care team is preparing your plan')).toBeVisible();
    await captureScreen(page, 'today-empty');
  });

  test('profile switcher', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');

    await page.getByRole('button', { name: 'Switch profile' }).click();

    await expect(page.getByRole('radio', { name: 'Zoë' })).toBeVisible();
    await captureScreen(page, 'today-profile-switcher');
  });

  test('loading', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp();
    await stallRequests(page, '/today');

    await signIn(page, server, family.user.email);

    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, 'today-loading');
  });

  test('error', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp();
    await abortRequests(page, '/today');

    await signIn(page, server, family.user.email);

    await expect(page.getByText("We couldn't load today's steps")).toBeVisible();
    await captureScreen(page, 'today-error');
  });

  test('offline with a pending meal', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');
    await page.getByRole('heading', { name: 'Practice' }).waitFor();
    await page.context().setOffline(true);

    await logMeal(page, LUNCH);
    await page.getByRole('button', { name: 'Add to an earlier day' }).scrollIntoViewIfNeeded();

    await expect(page.getByText('Pending')).toBeVisible();
    await captureScreen(page, 'today-pending');
  });

  test('rejected meal', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');

    await logRejectedMeal(page);

    await expect(page.getByRole('button', { name: "1 entry couldn't be sent" })).toBeVisible();
    await captureScreen(page, 'today-rejected');
  });

  test('long content', async ({ server, openApp }) => {
    const { profile, clinician, family } = await createActiveProfile(server, {
      displayName: 'Maximiliana-Josephine Featherstonehaugh',
      safetyNote: 'Allergic to egg, sesame and all tree nuts. '.repeat(3),
    });
    const food = await createFood(
      clinician,
      profile,
      'Thinly sliced honey-roasted heritage carrots with the skin taken off',
    );
    await publishPlan(clinician, profile, {
      foods: [buildPlanFood(food)],
      steps: [
        buildStep({ instructions: 'Same seat and same plate each time. '.repeat(6) }),
        buildPracticeStep(food, {
          title: 'Build the tallest tower together, then knock it over and start again',
        }),
      ],
    });
    await createMealLog(family, profile, {
      foods: [{ foodId: food.id, level: 1 }],
      note: 'Stayed at the table. '.repeat(20),
    });

    const page = await openApp(family.user);

    await expect(page.getByRole('heading', { name: 'Practice' })).toBeVisible();
    await captureScreenVariants(page, 'today-long-content');
  });
});

test.describe('Earlier day', () => {
  test('default', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');

    await page.getByRole('button', { name: 'Add to an earlier day' }).click();

    await expect(page.getByRole('button', { name: /^Dinner/ })).toBeVisible();
    await captureScreenVariants(page, 'earlier-day');
  });
});

test.describe('Unsent entries', () => {
  test('rejected meal', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');
    await logRejectedMeal(page);

    await page.getByRole('button', { name: "1 entry couldn't be sent" }).click();

    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreenVariants(page, 'outbox');
  });

  test('empty', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');
    await logRejectedMeal(page);
    await page.getByRole('button', { name: "1 entry couldn't be sent" }).click();
    await page.unrouteAll();

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByText('Everything is sent')).toBeVisible();
    await captureScreen(page, 'outbox-empty');
  });
});

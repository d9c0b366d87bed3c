import { createActiveProfile } from '../../server/test/support/factories.js';
import {
  buildPlanFood,
  buildPracticeStep,
  createFood,
  createProfileWithPlan,
  getToday,
  publishPlan,
} from '../../server/test/support/recordFactories.js';
import { expect, test } from '../support/fixtures.js';
import { readPersistedCache } from '../support/persistedCache.js';

test(
  'a Monday and Wednesday step is listed on Wednesday and not on Thursday',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const food = await createFood(clinician, profile, 'Carrot');
    await publishPlan(clinician, profile, {
      foods: [buildPlanFood(food)],
      steps: [buildPracticeStep(food, { title: 'Build a tower', weekdays: [1, 3] })],
    });
    const page = await openApp(family.user);
    await expect(page.getByText('Wednesday, January 13')).toBeVisible();
    await expect(page.getByText('Build a tower')).toBeVisible();

    server.clock.advanceBy({ days: 1 });
    await page.clock.fastForward('24:00:00');

    await expect(page.getByText('Thursday, January 14')).toBeVisible();
    await expect(page.getByText('Build a tower')).toBeHidden();
  },
);

test('Today opens from the cache after an offline restart', async ({ server, openApp }) => {
  const { family } = await createProfileWithPlan(server);
  const page = await openApp(family.user);
  await expect.poll(() => readPersistedCache(page)).toContain('Build a tower');
  await page.context().setOffline(true);

  await page.reload();

  await expect(page.getByText('Build a tower')).toBeVisible();
});

test('a practice step is recorded in three taps', async ({ server, openApp }) => {
  const { profile, family } = await createProfileWithPlan(server);
  const page = await openApp(family.user);

  await page.getByRole('button', { name: 'Build a tower' }).click();
  await page.getByRole('radio', { name: 'Touched' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(() => getToday(family, profile))
    .toMatchObject({ completions: [{ state: 'done', levelReached: 3 }] });
});

test(
  "a request for another family's profile is refused",
  { tag: '@acceptance' },
  async ({ server }) => {
    const { profile } = await createActiveProfile(server);
    const { family: otherFamily } = await createActiveProfile(server);

    const response = await otherFamily.get('/today', { profileId: profile.id, date: '2027-01-13' });

    expect(response.status).toBe(403);
  },
);

import { buildProviders } from '../../server/dev/seed/providers.js';
import { importProviders } from '../../server/src/providers/importProviders.js';
import { importExploreContent, signInAsVisitor } from '../support/exploreActions.js';
import { expect, test } from '../support/fixtures.js';
import { readPersistedCache } from '../support/persistedCache.js';

test(
  'an account with no profile opens on Explore, with no route to Today, Messages or Week',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const page = await openApp({ email: 'visitor@example.org' });

    await page.reload();

    await expect(page.getByRole('heading', { name: 'Resources' })).toBeVisible();
    await expect(page.getByRole('tab')).toHaveText([/Resources$/, /Directory$/]);
  },
);

test('"I have a code" opens Connect', async ({ server, openApp }) => {
  const page = await openApp();
  await signInAsVisitor(page, server);

  await page.getByRole('button', { name: 'I have a code' }).click();

  await expect(page.getByRole('heading', { name: 'Connect to your care team' })).toBeVisible();
});

test('an unread article opens after an offline restart', async ({ server, openApp }) => {
  await importExploreContent(server);
  const page = await openApp();
  await signInAsVisitor(page, server);
  const articleRow = page.getByRole('button', { name: 'What care for ARFID can look like' });
  await articleRow.waitFor();
  await expect.poll(() => readPersistedCache(page)).toContain('What care for ARFID can look like');
  await page.context().setOffline(true);

  await page.reload();
  await articleRow.click();

  await expect(page.getByRole('heading', { name: 'Cognitive behavioral therapy' })).toBeVisible();
});

test('the directory combines search, region and telehealth', async ({ server, openApp }) => {
  await importExploreContent(server);
  const page = await openApp();
  await signInAsVisitor(page, server);
  await page.getByRole('tab', { name: 'Directory' }).click();

  await page.getByRole('button', { name: 'Region: Any region' }).click();
  await page.getByRole('radio', { name: 'Colorado' }).click();
  await page.getByRole('checkbox', { name: 'Telehealth' }).click();
  await page.getByRole('searchbox').fill(' ÁM ');

  await expect(page.getByRole('heading', { name: '1 match' })).toBeVisible();
  await expect(page.getByText('Juniper Family Practice')).toBeVisible();
});

test('the directory loads its next page on scroll', async ({ server, openApp }) => {
  const [provider] = buildProviders();
  const names = Array.from({ length: 51 }, (_, index) => `Practice ${100 + index}`);
  await importProviders(
    server.db,
    names.map((name) => ({ ...provider, name })),
  );
  const page = await openApp();
  await signInAsVisitor(page, server);
  await page.getByRole('tab', { name: 'Directory' }).click();

  await page.getByText('Practice 100').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await page.getByText('Practice 150').count()).toBe(1);
  }).toPass({ intervals: [200] });
});

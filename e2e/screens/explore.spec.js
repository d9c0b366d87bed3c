import { importProviders } from '../../server/src/providers/importProviders.js';
import { upsertResource } from '../../server/src/resources/queries.js';
import { createActiveProfile } from '../../server/test/support/factories.js';
import { importExploreContent, signInAsVisitor } from '../support/exploreActions.js';
import { abortRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

const EVERY_MARKDOWN_ELEMENT = `A **strong** word, an *emphasized* one, \`code\` and
a [link](https://example.org) across a soft break.

## Heading

1. First
2. Second
   - Nested

### Subheading

> A quotation.

---

| Who | When |
| --- | --- |
| Dietitian | Mondays |`;

const LISTS = [
  { tab: 'Resources', pathname: '/resources', emptyTitle: 'No articles yet' },
  { tab: 'Directory', pathname: '/providers', emptyTitle: 'No practices are listed yet' },
];

async function openVisitorTab(page, server, name) {
  await signInAsVisitor(page, server);
  await page.getByRole('tab', { name }).click();
}

for (const { tab, pathname, emptyTitle } of LISTS) {
  test.describe(tab, () => {
    const screenName = tab.toLowerCase();

    test('loading', async ({ server, openApp }) => {
      const page = await openApp();
      await stallRequests(page, pathname);

      await openVisitorTab(page, server, tab);

      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
      await captureScreen(page, `${screenName}-loading`);
    });

    test('error', async ({ server, openApp }) => {
      const page = await openApp();
      await abortRequests(page, pathname);

      await openVisitorTab(page, server, tab);

      await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
      await captureScreen(page, `${screenName}-error`);
    });

    test('empty', async ({ server, openApp }) => {
      const page = await openApp();

      await openVisitorTab(page, server, tab);

      await expect(page.getByText(emptyTitle)).toBeVisible();
      await captureScreen(page, `${screenName}-empty`);
    });
  });
}

test.describe('with content', () => {
  test.beforeEach(({ server }) => importExploreContent(server));

  test('Resources', async ({ server, openApp }) => {
    const page = await openApp();

    await signInAsVisitor(page, server);

    await expect(page.getByText('Who is on a feeding team')).toBeVisible();
    await captureScreenVariants(page, 'resources');
  });

  test('Resources, archived profile', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server, { status: 'archived' });

    const page = await openApp(family.user);

    await expect(page.getByRole('heading', { name: /Milo/ })).toBeVisible();
    await captureScreen(page, 'resources-archived');
  });

  test('Article', async ({ server, openApp }) => {
    const page = await openApp();
    await signInAsVisitor(page, server);

    await page.getByText('When to get help right away').click();

    await expect(page.getByRole('link', { name: '911' })).toBeVisible();
    await captureScreenVariants(page, 'article');
  });

  test('Article, every markdown element', async ({ server, openApp }) => {
    const article = { slug: '0', title: 'Clinic hours', topic: 'Our clinic', minutes: 1 };
    await upsertResource(
      server.db,
      { ...article, body: EVERY_MARKDOWN_ELEMENT },
      server.clock.now(),
    );
    const page = await openApp();
    await signInAsVisitor(page, server);

    await page.getByText('Clinic hours').click();

    await expect(page.getByText('A quotation.')).toBeVisible();
    await captureScreen(page, 'article-markdown');
  });

  test('Directory', async ({ server, openApp }) => {
    const page = await openApp();

    await openVisitorTab(page, server, 'Directory');

    await expect(page.getByText('12 practices')).toBeVisible();
    await captureScreenVariants(page, 'directory');
  });

  test('Directory, no matches', async ({ server, openApp }) => {
    const page = await openApp();
    await openVisitorTab(page, server, 'Directory');

    await page.getByRole('searchbox').fill('100%');

    await expect(page.getByText('No practices match')).toBeVisible();
    await captureScreen(page, 'directory-no-matches');
  });

  test('Directory, long content', async ({ server, openApp }) => {
    const specialty = 'Pediatric gastroenterology, hepatology and nutrition';
    await importProviders(server.db, [
      {
        name: 'Interdisciplinary Center for Pediatric Feeding and Swallowing Disorders',
        region: 'Newfoundland and Labrador',
        specialties: [specialty, 'Occupational therapy', 'Psychology', 'Dietetics'],
        telehealth: true,
        phone: '(202) 555-0199',
      },
    ]);
    const page = await openApp();
    await openVisitorTab(page, server, 'Directory');

    await page.getByRole('button', { name: 'Specialty: Any specialty' }).click();
    await page.getByRole('radio', { name: specialty }).click();

    await expect(page.getByRole('heading', { name: '1 match' })).toBeVisible();
    await captureScreen(page, 'directory-long-content');
  });

  test('Explore tab', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp(family.user);

    await page.getByRole('tab', { name: 'Explore' }).click();

    await expect(page.getByText('Who is on a feeding team')).toBeVisible();
    await captureScreen(page, 'explore');
  });

  test('Explore tab, offline directory', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp(family.user);
    await page.getByRole('tab', { name: 'Explore' }).click();
    await page.getByRole('radio', { name: 'Directory' }).click();
    await page.getByText('Alder Creek Nutrition').waitFor();

    await page.context().setOffline(true);

    await expect(page.getByText('Alder Creek Nutrition')).toBeVisible();
    await captureScreen(page, 'explore-directory-offline');
  });
});

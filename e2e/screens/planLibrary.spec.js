import { abortRequests, stallRequests } from '../support/faults.js';
import { expect } from '../support/fixtures.js';
import { selectPlanMenuItem } from '../support/planActions.js';
import { test } from '../support/planFixtures.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

const LISTS = [
  { name: 'plan-versions', menuLabel: 'Published versions', pathname: '/plans' },
  { name: 'plan-templates', menuLabel: 'Start from a template', pathname: '/plan-templates' },
];

for (const { name, menuLabel, pathname } of LISTS) {
  test.describe(name, () => {
    test('loading', async ({ editorPage: page }) => {
      await stallRequests(page, pathname);

      await selectPlanMenuItem(page, menuLabel);

      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
      await captureScreen(page, `${name}-loading`);
    });

    test('error', async ({ editorPage: page }) => {
      await abortRequests(page, pathname);

      await selectPlanMenuItem(page, menuLabel);

      await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
      await captureScreen(page, `${name}-error`);
    });
  });
}

test.describe('Plan versions', () => {
  test('list', async ({ editorPage: page }) => {
    await selectPlanMenuItem(page, 'Published versions');

    await expect(page.getByRole('button', { name: 'Version 1' })).toBeVisible();
    await captureScreenVariants(page, 'plan-versions');
  });

  test('earlier version', async ({ editorPage: page }) => {
    await selectPlanMenuItem(page, 'Published versions');

    await page.getByRole('button', { name: 'Version 1' }).click();

    await expect(page.getByRole('heading', { name: 'Mealtime routine' })).toBeVisible();
    await captureScreenVariants(page, 'plan-version');
  });
});

test.describe('Plan templates', () => {
  test('list', async ({ editorPage: page }) => {
    await selectPlanMenuItem(page, 'Start from a template');

    await expect(page.getByRole('button', { name: 'First weeks' })).toBeVisible();
    await captureScreenVariants(page, 'plan-templates');
  });

  test('empty', async ({ emptyEditorPage: page }) => {
    await page.getByRole('button', { name: 'Start from a clinic template' }).click();

    await expect(page.getByText('No templates yet')).toBeVisible();
    await captureScreen(page, 'plan-templates-empty');
  });

  test('template', async ({ editorPage: page }) => {
    await selectPlanMenuItem(page, 'Start from a template');

    await page.getByRole('button', { name: 'First weeks' }).click();

    await expect(page.getByRole('button', { name: 'Use this template' })).toBeVisible();
    await expect(page.getByRole('img', { name: /^Veggie straws/ })).toBeVisible();
    await captureScreenVariants(page, 'plan-template');
  });

  test('form', async ({ editorPage: page }) => {
    await selectPlanMenuItem(page, 'Save as a template');

    await page.getByLabel('Template name').fill("Milo's crunchy chain");

    await expect(page.getByText("This mentions the patient's name.").first()).toBeVisible();
    await captureScreenVariants(page, 'plan-template-form');
  });
});

import { addClinician, createActiveProfile } from '../../server/test/support/factories.js';
import {
  buildPlanFood,
  buildPracticeStep,
  buildStep,
  createFood,
  createProfileWithPlan,
  publishPlan,
  saveDraft,
} from '../../server/test/support/recordFactories.js';
import { openPatient, selectPatientAction } from '../support/clinicianActions.js';
import { abortRequests, stallRequests } from '../support/faults.js';
import { expect } from '../support/fixtures.js';
import { getRoutineField, openPlanEditor, selectPlanTab } from '../support/planActions.js';
import { test } from '../support/planFixtures.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

async function duplicateFirstStep(page) {
  await selectPlanTab(page, 'Steps');
  await page.getByRole('button', { name: 'Options for' }).first().click();
  await page.getByRole('button', { name: 'Duplicate' }).click();
}

test.describe('Plan editor', () => {
  test('foods', async ({ editorPage: page }) => {
    await expect(page.getByText('Recent best').first()).toBeVisible();
    await captureScreenVariants(page, 'plan-foods');
  });

  test('steps', async ({ editorPage: page }) => {
    await duplicateFirstStep(page);

    await expect(page.getByText('· saved')).toBeVisible();
    await captureScreenVariants(page, 'plan-steps');
  });

  test('routine offline', async ({ editorPage: page }) => {
    await selectPlanTab(page, 'Routine');
    await page.context().setOffline(true);

    await getRoutineField(page).fill('Dinner at 6, all at the table. Wash hands together first.');

    await expect(page.getByText('· not saved')).toBeVisible();
    await captureScreen(page, 'plan-routine-offline');
  });

  test('empty', async ({ emptyEditorPage: page }) => {
    await expect(page.getByText('Not published yet')).toBeVisible();
    await captureScreen(page, 'plan-empty');
  });

  for (const [state, injectFault, getIndicator] of [
    ['loading', stallRequests, (page) => page.getByRole('heading', { name: "Milo's plan" })],
    ['error', abortRequests, (page) => page.getByText("We couldn't load this plan")],
  ]) {
    test(state, async ({ server, openApp }) => {
      const { clinician } = await createActiveProfile(server);
      const page = await openApp(clinician.user);
      await injectFault(page, '/plans/draft');

      await openPlanEditor(page);

      await expect(getIndicator(page)).toBeVisible();
      await captureScreen(page, `plan-${state}`);
    });
  }

  test('long content', async ({ server, openApp }) => {
    const displayName = 'Anastasia-Wilhelmina Montgomery-Okonkwo';
    const { profile, clinician } = await createActiveProfile(server, { displayName });
    const food = await createFood(clinician, profile, 'Oven-baked sweet potato wedges, peeled');
    const title = 'Line up the wedges from shortest to longest, then drive them around the plate';
    await publishPlan(clinician, profile, { foods: [buildPlanFood(food)] });
    await saveDraft(clinician, profile, {
      foods: [buildPlanFood(food)],
      steps: [buildPracticeStep(food, { title }), buildStep({ title, weekdays: [] })],
    });
    const page = await openApp(clinician.user);
    await openPlanEditor(page, displayName);

    await selectPlanTab(page, 'Steps');

    await expect(page.getByText('Choose at least one day.')).toBeVisible();
    await captureScreen(page, 'plan-long-content');
  });

  test('archived', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');
    await openPatient(page, 'Oscar', 'Archived');

    await selectPatientAction(page, 'View plan');

    await expect(page.getByText('Restore them to change the plan.')).toBeVisible();
    await captureScreenVariants(page, 'plan-archived');
  });
});

test.describe('Plan forms', () => {
  test('food', async ({ editorPage: page }) => {
    await page.getByRole('button', { name: /^Carrot sticks Target/ }).click();

    await expect(page.getByText('Best in the last 14 days')).toBeVisible();
    await captureScreenVariants(page, 'plan-food-form');
  });

  test('step', async ({ editorPage: page }) => {
    await selectPlanTab(page, 'Steps');

    await page.getByRole('button', { name: 'target:' }).first().click();

    await expect(page.getByRole('heading', { name: 'Edit step' })).toBeVisible();
    await captureScreenVariants(page, 'plan-step-form');
  });

  test('invalid step', async ({ emptyEditorPage: page }) => {
    await selectPlanTab(page, 'Steps');
    await page.getByRole('button', { name: 'Add a practice step' }).click();

    await page.getByRole('button', { name: 'Add to plan' }).click();

    await expect(page.getByText('Choose a food for this step.')).toBeVisible();
    await captureScreen(page, 'plan-step-form-invalid');
  });
});

test.describe('Plan review', () => {
  test('preview', async ({ editorPage: page }) => {
    await page.getByRole('button', { name: 'Preview as the family' }).click();

    await expect(page.getByText('What the family sees on Wednesday')).toBeVisible();
    await captureScreenVariants(page, 'plan-preview');
  });

  test('changes', async ({ editorPage: page }) => {
    await page.getByRole('button', { name: /^Carrot sticks Target/ }).click();
    await page.getByRole('radio', { name: 'Tasted' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await duplicateFirstStep(page);

    await page.getByRole('button', { name: 'and publish' }).click();

    await expect(page.getByText('Target goes from')).toBeVisible();
    await captureScreenVariants(page, 'plan-review');
  });

  test('problems', async ({ server, openApp }) => {
    const { profile, clinician, food, step } = await createProfileWithPlan(server);
    await saveDraft(clinician, profile, {
      foods: [buildPlanFood(food, { category: 'chain' })],
      steps: [{ ...step, weekdays: [] }],
    });
    const page = await openApp(clinician.user);
    await openPlanEditor(page);

    await page.getByRole('button', { name: 'and publish' }).click();

    await expect(page.getByText('2 things to fix first')).toBeVisible();
    await captureScreen(page, 'plan-review-invalid');
  });

  test('conflict', async ({ server, openApp }) => {
    const { profile, clinician, plan, step } = await createProfileWithPlan(server);
    const page = await openApp((await addClinician(server, profile)).user);
    await openPlanEditor(page);
    await selectPlanTab(page, 'Steps');
    await page.getByRole('button', { name: /^Build a tower/ }).click();
    await page.getByLabel('Instructions').fill('Stack three sticks, then let him knock them over.');
    const steps = [{ ...step, weekdays: [2, 4], instructions: 'Use tongs if hands are too much.' }];
    await saveDraft(clinician, profile, { foods: plan.foods, steps });
    await page.getByRole('button', { name: 'Done' }).click();

    await page.getByRole('button', { name: 'Choose what to keep' }).click();

    await expect(page.getByRole('radio', { name: 'Keep both' })).toBeChecked();
    await captureScreenVariants(page, 'plan-conflict');
  });
});

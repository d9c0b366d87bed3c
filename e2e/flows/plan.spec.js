import {
  addClinician,
  createActiveProfile,
  createClinicianClient,
} from '../../server/test/support/factories.js';
import {
  createProfileWithPlan,
  getDraft,
  getToday,
  saveDraft,
} from '../../server/test/support/recordFactories.js';
import { addPatient, issueInviteCode, openPatient } from '../support/clinicianActions.js';
import { submitInviteCode } from '../support/familyActions.js';
import { abortRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import {
  getRoutineField,
  openPlanEditor,
  selectPlanMenuItem,
  selectPlanTab,
} from '../support/planActions.js';

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function selectFormFood(page, foodName) {
  await pressButton(page, 'Choose a food');
  await page.getByRole('radio', { name: new RegExp(`^${foodName}`) }).click();
}

async function addSafeFood(page, name) {
  await pressButton(page, 'Add a safe food');
  await page.getByRole('textbox', { name: 'Food name' }).fill(name);
  await pressButton(page, 'Add to plan');
}

async function addChainFood(page, name, sourceName) {
  await pressButton(page, 'Add a chain food');
  await page.getByRole('textbox', { name: 'Food name' }).fill(name);
  await selectFormFood(page, sourceName);
  await page.getByRole('radio', { name: 'Touched', exact: true }).click();
  await pressButton(page, 'Add to plan');
}

async function addPracticeStep(page, { title, foodName, weekdayNames }) {
  await selectPlanTab(page, 'Steps');
  await pressButton(page, 'Add a practice step');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await selectFormFood(page, foodName);
  for (const name of weekdayNames) {
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButton(page, 'Add to plan');
}

async function publishDraft(page) {
  await pressButton(page, /^Review \d+ changes? and publish/);
  await pressButton(page, /^Publish version/);
  await page.getByText(/^Version \d+ is published/).waitFor();
}

/** Returns a function that resolves with the number of clicks on `page` since this call. */
async function startClickCounter(page) {
  const clicksHandle = await page.evaluateHandle(() => {
    const clicks = [];
    document.addEventListener('click', (event) => clicks.push(event), { capture: true });
    return clicks;
  });
  return () => clicksHandle.evaluate((clicks) => clicks.length);
}

test(
  "a new patient's plan with a chain and a Mon/Wed step reaches the family through a code",
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    test.slow();
    const clinician = await createClinicianClient(server);
    const page = await openApp(clinician.user);

    await addPatient(page, 'Noor');
    await pressButton(page, 'Write the first plan');
    await addSafeFood(page, 'Crackers');
    await addChainFood(page, 'Veggie straws', 'Crackers');
    await addChainFood(page, 'Carrot sticks', 'Veggie straws');
    await addChainFood(page, 'Roasted carrot', 'Carrot sticks');
    await addPracticeStep(page, {
      title: 'Carrot kisses',
      foodName: 'Carrot sticks',
      weekdayNames: ['Monday', 'Wednesday'],
    });
    const publishResponse = page.waitForResponse('**/plans/publish');
    await publishDraft(page);
    const code = await issueInviteCode(page);
    const familyPage = await openApp({ email: 'caregiver@example.org' });
    await submitInviteCode(familyPage, code, 'For someone I care for');

    await expect(familyPage.getByRole('button', { name: 'Carrot kisses' })).toBeVisible();
    const { foods, steps } = await (await publishResponse).json();
    expect(foods).toMatchObject([
      { name: 'Crackers', category: 'safe' },
      { name: 'Veggie straws', chainFromFoodId: foods[0].foodId },
      { name: 'Carrot sticks', chainFromFoodId: foods[1].foodId },
      { name: 'Roasted carrot', chainFromFoodId: foods[2].foodId },
    ]);
    expect(steps).toMatchObject([{ kind: 'practice', foodId: foods[2].foodId, weekdays: [1, 3] }]);
  },
);

test(
  "a publish changes the family's open Today without a refresh",
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const { clinician, family } = await createProfileWithPlan(server);
    const familyPage = await openApp(family.user);
    await familyPage.getByText('Build a tower').waitFor();
    const page = await openApp(clinician.user);
    await openPlanEditor(page);
    await addPracticeStep(page, {
      title: 'Carrot kisses',
      foodName: 'Carrot',
      weekdayNames: ['Wednesday'],
    });

    await publishDraft(page);

    await expect(familyPage.getByRole('button', { name: 'Carrot kisses' })).toBeVisible();
  },
);

test(
  'raising a target level and publishing takes 6 taps from patient detail',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const { profile, clinician, family } = await createProfileWithPlan(server);
    const page = await openApp(clinician.user);
    await openPatient(page, 'Milo');
    const getClickCount = await startClickCounter(page);

    await pressButton(page, 'Edit plan');
    await pressButton(page, /^Carrot Target/);
    await page.getByRole('radio', { name: 'Licked or kissed' }).click();
    await pressButton(page, 'Done');
    await publishDraft(page);

    expect(await getClickCount()).toBe(6);
    const { plan } = await getToday(family, profile);
    expect(plan).toMatchObject({ version: 2, foods: [{ targetLevel: 4 }] });
  },
);

test.describe('a stale draft', () => {
  /** Types while requests fail, so that a colleague saves first. Returns the retry's status. */
  async function saveStaleDraft({ server, openApp }) {
    const { profile, clinician } = await createProfileWithPlan(server);
    const colleague = await addClinician(server, profile);
    const page = await openApp(clinician.user);
    await openPlanEditor(page);
    await selectPlanTab(page, 'Routine');
    await abortRequests(page, '/plans/draft');
    await getRoutineField(page).fill('Dinner at five');
    await page.getByText('· not saved').waitFor();
    await saveDraft(colleague, profile, { routineText: 'No screens at the table' });
    const response = page.waitForResponse((candidate) => candidate.request().method() === 'PUT');
    await page.unrouteAll();
    return { page, profile, colleague, status: (await response).status() };
  }

  test(
    'gets 409 and the editor keeps the text',
    { tag: '@acceptance' },
    async ({ server, openApp }) => {
      const { page, status } = await saveStaleDraft({ server, openApp });

      expect(status).toBe(409);
      await expect(page.getByRole('button', { name: 'Choose what to keep' })).toBeVisible();
      await expect(getRoutineField(page)).toHaveValue('Dinner at five');
    },
  );

  test('is resolved with both texts by default', async ({ server, openApp }) => {
    const { page, profile, colleague } = await saveStaleDraft({ server, openApp });

    await pressButton(page, 'Choose what to keep');
    await pressButton(page, 'Keep these');
    await page.getByText('· saved').waitFor();

    const { routineText } = await getDraft(colleague, profile);
    expect(routineText).toBe('No screens at the table\n\nDinner at five');
  });
});

test("a saved template starts another patient's draft", async ({ server, openApp }) => {
  const { clinician } = await createProfileWithPlan(server);
  await createActiveProfile(server, { clinician, displayName: 'Noor' });
  const page = await openApp(clinician.user);
  await openPlanEditor(page);
  await selectPlanMenuItem(page, 'Save as a template');
  await page.getByLabel('Template name').fill('First weeks');
  await page.getByLabel('Step 1 title').fill('Stack and topple');
  await pressButton(page, 'Save template');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Edit plan' }).waitFor();
  await pressButton(page, 'Back');
  await openPlanEditor(page, 'Noor');

  await pressButton(page, 'Start from a clinic template');
  await pressButton(page, 'First weeks');
  await pressButton(page, 'Use this template');
  await selectPlanTab(page, 'Steps');

  await expect(page.getByRole('button', { name: /^Stack and topple Carrot/ })).toBeVisible();
});

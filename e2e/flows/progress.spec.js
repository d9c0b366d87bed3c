import { completeStep, createPatient } from '../../server/test/support/progressFactories.js';
import { createProfileWithFoods, listMealLogs } from '../../server/test/support/recordFactories.js';
import { logMeal } from '../support/familyActions.js';
import { expect, test } from '../support/fixtures.js';
import { openPatientTab, openWeek } from '../support/progressActions.js';

const LUNCH = { Carrot: 'Looked or smelled', Pasta: 'Tasted' };
const MAX_DELIVERY_TIME_MS = 10_000;

/** Opens Today on the family's phone, and the patient's empty Logs on the clinician's. */
async function openTodayAndLogs(server, openApp) {
  const { profile, clinician, family } = await createProfileWithFoods(server, ['Carrot', 'Pasta']);
  const familyPage = await openApp(family.user);
  await familyPage.getByRole('heading', { name: 'Logged today' }).waitFor();
  const clinicianPage = await openApp(clinician.user);
  await openPatientTab(clinicianPage, 'Milo', 'Logs');
  await clinicianPage.getByText('No logs yet').waitFor();
  return { profile, clinician, familyPage, clinicianPage };
}

test(
  "a logged lunch appears in the clinician's patient detail within 10 seconds",
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const { familyPage, clinicianPage } = await openTodayAndLogs(server, openApp);

    await logMeal(familyPage, LUNCH);

    await expect(clinicianPage.getByRole('button', { name: 'Lunch' })).toHaveAccessibleName(
      'Lunch Calm · logged by a family member Carrot · looked Pasta · tasted',
      { timeout: MAX_DELIVERY_TIME_MS },
    );
  },
);

test("a lunch logged offline appears exactly once in the clinician's open Logs after a reconnect", async ({
  server,
  openApp,
}) => {
  const { profile, clinician, familyPage, clinicianPage } = await openTodayAndLogs(server, openApp);
  await familyPage.context().setOffline(true);
  await logMeal(familyPage, LUNCH);
  await familyPage.getByText('Pending').waitFor();

  await familyPage.context().setOffline(false);

  await expect(familyPage.getByText('Pending')).toBeHidden();
  await expect(clinicianPage.getByRole('button', { name: 'Lunch' })).toHaveCount(1);
  expect(await listMealLogs(clinician, profile)).toHaveLength(1);
});

test(
  'Week shows 75% when 3 of 4 scheduled practice steps are done',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const patient = await createPatient(server, { weekdays: [1, 2, 4, 5] });
    for (const date of ['2027-01-07', '2027-01-08', '2027-01-11']) {
      await completeStep(patient, date, { levelReached: 2 });
    }
    const page = await openApp(patient.family.user);

    await openWeek(page);

    await expect(page.getByRole('group', { name: 'Practice, 3 of 4' })).toContainText('75%');
  },
);

test('Logs distinguishes a skipped step from one that was not recorded', async ({
  server,
  openApp,
}) => {
  const patient = await createPatient(server, { publishedAt: '2027-01-11' });
  await completeStep(patient, '2027-01-11', { levelReached: 3 });
  await completeStep(patient, '2027-01-12', { state: 'skipped' });
  const page = await openApp(patient.clinician.user);

  await openPatientTab(page, 'Milo', 'Logs');

  await expect(page.getByText('Carrot ·')).toHaveText([
    'Carrot · Not recorded',
    'Carrot · Skipped',
    'Carrot · done: touched',
  ]);
});

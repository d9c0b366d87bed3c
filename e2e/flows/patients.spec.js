import {
  addClinician,
  createActiveProfile,
  createClinicianClient,
} from '../../server/test/support/factories.js';
import { sendMessage } from '../../server/test/support/messageFactories.js';
import {
  createCompletion,
  createProfileWithPlan,
} from '../../server/test/support/recordFactories.js';
import {
  addPatient,
  issueInviteCode,
  openPatient,
  removePerson,
  selectPatientAction,
} from '../support/clinicianActions.js';
import { submitInviteCode } from '../support/familyActions.js';
import { expect, test } from '../support/fixtures.js';
import { readPersistedCache } from '../support/persistedCache.js';

async function openAccessScreen(page) {
  await openPatient(page, 'Milo');
  await selectPatientAction(page, 'Family and care team');
}

test(
  'a code issued in the app for a new patient connects a family',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const clinician = await createClinicianClient(server);
    const clinicianPage = await openApp(clinician.user);
    await addPatient(clinicianPage, 'Noor');
    const code = await issueInviteCode(clinicianPage);
    const familyPage = await openApp({ email: 'caregiver@example.org' });

    await submitInviteCode(familyPage, code, 'For someone I care for');

    await expect(familyPage.getByText('Today with Noor')).toBeVisible();
    await expect(clinicianPage.getByText('By caregiver@example.org on January 13')).toBeVisible();
  },
);

test(
  "a removed member's open phone leaves the family screens and drops its cached copy",
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const { clinician, family } = await createProfileWithPlan(server);
    const familyPage = await openApp(family.user);
    await expect.poll(() => readPersistedCache(familyPage)).toContain('Build a tower');
    const clinicianPage = await openApp(clinician.user);
    await openAccessScreen(clinicianPage);

    await removePerson(clinicianPage, family.user.email);

    await expect(familyPage.getByText('Today with Milo')).toBeHidden();
    await expect(familyPage.getByLabel('Invite code')).toBeVisible();
    await expect.poll(() => readPersistedCache(familyPage)).not.toMatch(/Build a tower|Milo/);
  },
);

test(
  "archiving closes the profile on the family's open phone",
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const { clinician, family } = await createActiveProfile(server);
    const familyPage = await openApp(family.user);
    await familyPage.getByText('Today with Milo').waitFor();
    const clinicianPage = await openApp(clinician.user);
    await openPatient(clinicianPage, 'Milo');

    await selectPatientAction(clinicianPage, 'Archive patient');
    await clinicianPage.getByRole('button', { name: 'Archive', exact: true }).click();

    await expect(familyPage.getByText(/archived/)).toBeVisible();
    await expect(familyPage.getByText('Today with Milo')).toBeHidden();
  },
);

test("restoring reopens the profile on the family's open phone", async ({ server, openApp }) => {
  const { clinician, family } = await createActiveProfile(server, { status: 'archived' });
  const familyPage = await openApp(family.user);
  const clinicianPage = await openApp(clinician.user);
  await openPatient(clinicianPage, 'Milo', 'Archived');

  await clinicianPage.getByRole('button', { name: 'Restore' }).click();
  await clinicianPage.getByRole('button', { name: 'Restore patient' }).click();

  await expect(familyPage.getByText('Today with Milo')).toBeVisible();
});

test("adding a colleague lists the patient in the colleague's open caseload", async ({
  server,
  openApp,
}) => {
  const { profile, clinician } = await createActiveProfile(server);
  const colleague = await createClinicianClient(server, {
    clinicId: profile.clinicId,
    name: 'Amir',
  });
  const colleaguePage = await openApp(colleague.user);
  const clinicianPage = await openApp(clinician.user);
  await openAccessScreen(clinicianPage);

  await clinicianPage.getByRole('button', { name: 'Add a colleague' }).click();
  await clinicianPage.getByRole('button', { name: 'Add Amir' }).click();

  await expect(colleaguePage.getByRole('button', { name: /^Milo, / })).toBeVisible();
});

test('the last clinician of a profile has no remove button', async ({ server, openApp }) => {
  const { profile, clinician } = await createActiveProfile(server);
  await addClinician(server, profile, { name: 'Amir' });
  const page = await openApp(clinician.user);
  await openAccessScreen(page);

  await removePerson(page, 'Amir');

  await expect(page.getByText('A patient always has at least one clinician')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove Dana Okafor' })).toBeHidden();
});

test("the open caseload shows a family's new completion", async ({ server, openApp }) => {
  const { profile, clinician, family, step } = await createProfileWithPlan(server);
  const page = await openApp(clinician.user);
  await page.getByText('Child · practice 0%').waitFor();

  await createCompletion(family, profile, step, { levelReached: 2 });

  await expect(page.getByText('Child · practice 100%')).toBeVisible();
});

test('the open caseload counts a new message', async ({ server, openApp }) => {
  const { profile, clinician, family } = await createActiveProfile(server);
  const page = await openApp(clinician.user);
  await page.getByText('No active plan').waitFor();

  await sendMessage(family, profile);

  await expect(page.getByRole('button', { name: /^Milo, Child, 1 unread/ })).toBeVisible();
});

test("the open patient's message button counts a new message", async ({ server, openApp }) => {
  const { profile, clinician, family } = await createActiveProfile(server);
  const page = await openApp(clinician.user);
  await openPatient(page, 'Milo');
  await page.getByText('Child · no plan yet').waitFor();

  await sendMessage(family, profile);

  await expect(page.getByRole('button', { name: 'Messages, 1 unread' })).toBeVisible();
});

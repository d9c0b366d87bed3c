import { putDiaryEntry } from '../../server/test/support/diaryFactories.js';
import { createActiveProfile } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';
import { openDiary, saveDiaryEntry } from '../support/progressActions.js';

async function listStoredEntries({ clinician, profile }) {
  const response = await clinician.get('/diary', { profileId: profile.id });
  return response.body.items;
}

test(
  'a diary entry saved offline is pending until it syncs',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const patient = await createActiveProfile(server);
    const page = await openApp(patient.family.user);
    await page.getByRole('heading', { name: 'Logged today' }).waitFor();
    const entryRow = page.getByRole('button', { name: 'A little stressful' });

    await page.context().setOffline(true);
    await saveDiaryEntry(page, 'A little stressful');

    await expect(entryRow).toContainText('Pending');
    expect(await listStoredEntries(patient)).toEqual([]);

    await page.context().setOffline(false);

    await expect(entryRow).not.toContainText('Pending');
    expect(await listStoredEntries(patient)).toMatchObject([
      { date: '2027-01-13', kind: 'caregiverStress', score: 2 },
    ]);
  },
);

test(
  'a self profile gets the mood entry, not caregiver stress',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server, { subjectType: 'self', ageBand: 'teen' });
    const page = await openApp(family.user);

    await openDiary(page);

    await expect(page.getByRole('radiogroup', { name: 'How was your mood today?' })).toBeVisible();
    await expect(page.getByText(/stress/i)).toHaveCount(0);
  },
);

test("an edit after midnight is stored as the new day's entry", async ({ server, openApp }) => {
  const patient = await createActiveProfile(server);
  await putDiaryEntry(patient.family, patient.profile, {
    note: 'Before',
    recordedAt: '2027-01-13T09:00:00Z',
  });
  server.clock.setTime('2027-01-13T23:55:00Z');
  const page = await openApp(patient.family.user);
  await page.getByRole('button', { name: 'Somewhat stressful' }).click();
  await page.getByLabel('Note (optional)').fill('After');
  server.clock.advanceBy({ minutes: 6 });
  await page.clock.fastForward('06:00');

  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: "Save as today's entry" }).click();

  await expect
    .poll(() => listStoredEntries(patient))
    .toMatchObject([
      { date: '2027-01-14', note: 'After' },
      { date: '2027-01-13', note: 'Before' },
    ]);
});

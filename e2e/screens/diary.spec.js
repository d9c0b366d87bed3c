import { putDiaryEntry } from '../../server/test/support/diaryFactories.js';
import { addMember, createActiveProfile } from '../../server/test/support/factories.js';
import { abortRequests, failRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { signIn } from '../support/preview.js';
import { openDiary, saveDiaryEntry } from '../support/progressActions.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

const ENTRY = { score: 2, tags: ['Tired', 'Hopeful'], note: 'He stayed at the table with us.' };

test.describe('Diary', () => {
  test('saved entry', async ({ server, openApp }) => {
    const { profile, family } = await createActiveProfile(server);
    await addMember(server, profile);
    await putDiaryEntry(family, profile, ENTRY);
    const page = await openApp(family.user);

    await openDiary(page);

    await expect(page.getByRole('button', { name: 'Save changes' })).toBeVisible();
    await captureScreenVariants(page, 'diary');
  });

  test('invalid mood entry', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server, { subjectType: 'self', ageBand: 'teen' });
    const page = await openApp(family.user);
    await openDiary(page);

    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('Choose the face that fits best.')).toBeVisible();
    await captureScreen(page, 'diary-invalid');
  });

  test('pending', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp(family.user);
    await page.getByRole('heading', { name: 'Logged today' }).waitFor();
    await page.context().setOffline(true);

    await saveDiaryEntry(page, 'A little stressful');
    await openDiary(page);

    await expect(page.getByText('Pending. Saved on this phone').last()).toBeVisible();
    await captureScreen(page, 'diary-pending');
  });

  test('rejected', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp(family.user);
    await page.getByRole('heading', { name: 'Logged today' }).waitFor();
    await failRequests(page, '/diary/2027-01-13', { status: 422, code: 'date_in_future' });

    await saveDiaryEntry(page, 'A little stressful');
    await openDiary(page);

    await expect(
      page.getByRole('button', { name: 'Not sent. The date is in the future.' }),
    ).toBeVisible();
    await captureScreen(page, 'diary-rejected');
  });

  test('stored entry not loaded', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp();
    await abortRequests(page, '/today');
    await signIn(page, server, family.user.email);
    await openDiary(page);

    await page.getByRole('radio', { name: 'Not stressful' }).click();
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('alertdialog', { name: 'Save this entry?' })).toBeVisible();
    await captureScreen(page, 'diary-not-loaded');
  });
});

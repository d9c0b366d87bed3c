import { createActiveProfile } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';
import { openMessagesTab, postMessage, sendMessage } from '../support/messageActions.js';
import { attachMessagePhoto } from '../support/photoActions.js';

/** Scrolls to the start of the virtualized thread, and returns the matching texts, newest first. */
async function collectMessageTexts(page, pattern) {
  const texts = new Set();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    (await page.getByText(pattern).allTextContents()).forEach((text) => texts.add(text));
    await expect(page.getByText('can read these messages')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  return [...texts];
}

test('delivers text, a photo and text once each and in order after an offline restart', async ({
  server,
  openApp,
}) => {
  const { profile, clinician, family } = await createActiveProfile(server);
  const page = await openApp(family.user);
  await openMessagesTab(page);
  await page.getByText('No messages yet').waitFor();
  await page.context().setOffline(true);
  await sendMessage(page, 'First');
  await attachMessagePhoto(page);
  await sendMessage(page, '');
  await page.reload();
  await openMessagesTab(page);
  await sendMessage(page, 'Third');
  await expect(page.getByText('Sending…')).toHaveCount(3);

  await page.context().setOffline(false);

  await expect(page.getByText(/· Sent$/)).toHaveCount(3);
  const response = await clinician.get('/messages', { profileId: profile.id });
  expect(response.body.items).toMatchObject([
    { body: 'Third', photoId: null },
    { body: '', photoId: expect.any(String) },
    { body: 'First', photoId: null },
  ]);
});

test('leaves no gap after more than a page of messages arrived while offline', async ({
  server,
  openApp,
}) => {
  const { profile, clinician, family } = await createActiveProfile(server);
  const missedBodies = Array.from({ length: 60 }, (_, index) => `Update ${index + 1}`);
  await postMessage(clinician, profile, 'Update 0');
  const page = await openApp(family.user);
  await openMessagesTab(page);
  await page.getByText('Update 0').waitFor();
  await page.context().setOffline(true);
  for (const body of missedBodies) {
    await postMessage(clinician, profile, body);
  }

  await page.context().setOffline(false);

  await expect(page.getByText('Update 60')).toBeInViewport();
  const texts = await collectMessageTexts(page, /^Update \d+$/);
  expect(texts.reverse()).toEqual(['Update 0', ...missedBodies]);
});

test('shows a message as read once the clinician opens its thread', async ({ server, openApp }) => {
  const { clinician, family } = await createActiveProfile(server);
  const familyPage = await openApp(family.user);
  const clinicianPage = await openApp(clinician.user);
  await openMessagesTab(familyPage);
  await sendMessage(familyPage, 'He touched a carrot');
  await familyPage.getByText(/· Sent$/).waitFor();

  await clinicianPage.getByRole('tab', { name: 'Messages, 1 unread' }).click();
  await clinicianPage.getByRole('button', { name: 'He touched a carrot' }).click();

  await expect(familyPage.getByText(/· Read$/)).toBeVisible();
});

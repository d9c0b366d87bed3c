import { createActiveProfile } from '../../server/test/support/factories.js';
import { expect, test } from '../support/fixtures.js';
import { openMessagesTab, sendMessage } from '../support/messageActions.js';

function listPresentedNotifications(page) {
  return page.evaluate(() => window.pushService.state.presentedNotifications);
}

test(
  "a clinician's message notifies the family and is unread until its thread opens",
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const familyPage = await openApp(family.user);
    await openMessagesTab(familyPage);
    await familyPage.getByRole('button', { name: 'Turn on' }).click();
    await familyPage.getByRole('tab', { name: 'Today' }).click();
    const clinicianPage = await openApp(clinician.user);
    await openMessagesTab(clinicianPage);
    await clinicianPage.getByRole('button', { name: /Milo/ }).click();
    const notification = { profileId: profile.id };

    await sendMessage(clinicianPage, 'How did the carrots go?');

    await expect.poll(() => listPresentedNotifications(familyPage)).toEqual([notification]);
    await expect(familyPage.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();

    await familyPage.evaluate((data) => window.pushService.tapNotification(data), notification);

    await expect(familyPage.getByText('How did the carrots go?')).toBeVisible();
    await expect(familyPage.getByRole('tab', { selected: true })).toHaveAccessibleName('Messages');
  },
);

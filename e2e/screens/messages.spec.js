import {
  addClinician,
  createActiveProfile,
  createClinicianClient,
} from '../../server/test/support/factories.js';
import { abortRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import {
  getComposer,
  openMessagesTab,
  postMessage,
  sendMessage,
} from '../support/messageActions.js';
import { attachMessagePhoto, rejectPhotoUploads } from '../support/photoActions.js';
import { signIn } from '../support/preview.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

const FAULT_STATES = [
  { state: 'loading', injectFault: stallRequests, role: 'progressbar', name: 'Loading' },
  { state: 'error', injectFault: abortRequests, role: 'button', name: 'Try again' },
];

test.describe('Messages', () => {
  test('default', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');

    await openMessagesTab(page);

    await expect(page.getByText('New messages', { exact: true })).toBeVisible();
    await captureScreenVariants(page, 'messages');
  });

  test('readers', async ({ openDemoApp }) => {
    const page = await openDemoApp('jordan@example.org');
    await openMessagesTab(page);

    await page.getByRole('button', { name: 'Who can read this' }).click();

    await expect(page.getByRole('dialog')).toContainText('Amir Khan');
    await captureScreen(page, 'messages-readers');
  });

  test('empty', async ({ server, openApp }) => {
    const { family } = await createActiveProfile(server);
    const page = await openApp(family.user);

    await openMessagesTab(page);

    await expect(page.getByText('No messages yet')).toBeVisible();
    await captureScreen(page, 'messages-empty');
  });

  for (const { state, injectFault, role, name } of FAULT_STATES) {
    test(state, async ({ server, openApp }) => {
      const { family } = await createActiveProfile(server);
      const page = await openApp(family.user);
      await injectFault(page, '/messages');

      await openMessagesTab(page);

      await expect(page.getByRole(role, { name })).toBeVisible();
      await captureScreen(page, `messages-${state}`);
    });
  }

  test('offline with a pending photo', async ({ openDemoApp }) => {
    const page = await openDemoApp('jonah@example.org');
    await openMessagesTab(page);
    await attachMessagePhoto(page);
    await page.context().setOffline(true);

    await sendMessage(page, 'This was on my plate tonight.');

    await expect(page.getByText('Sending…')).toBeVisible();
    await captureScreen(page, 'messages-pending');
  });

  test('rejected', async ({ openDemoApp }) => {
    const page = await openDemoApp('jonah@example.org');
    await rejectPhotoUploads(page);
    await openMessagesTab(page);
    await attachMessagePhoto(page);

    await sendMessage(page, '');

    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, 'messages-rejected');
  });

  test('long content and an invalid draft', async ({ server, openApp }) => {
    const { profile, family } = await createActiveProfile(server, {
      displayName: 'Maximiliana-Josephine Featherstonehaugh',
    });
    const clinician = await addClinician(server, profile, {
      name: 'Alexandrina Papadopoulou-Whitcombe',
      title: 'Pediatric speech-language pathologist',
    });
    await postMessage(clinician, profile, `The handout: example.org/${'handout'.repeat(12)}`);
    const page = await openApp(family.user);
    await openMessagesTab(page);
    await attachMessagePhoto(page);

    await getComposer(page).fill('We stayed at the table. '.repeat(170));

    await expect(page.getByRole('alert')).toContainText('The limit is 4,000');
    await captureScreen(page, 'messages-long-content');
  });
});

test.describe('Inbox', () => {
  test('default', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');

    await openMessagesTab(page);

    await expect(page.getByRole('button', { name: 'Milo · 2 unread messages' })).toBeVisible();
    await captureScreenVariants(page, 'inbox');
  });

  test('empty', async ({ server, openApp }) => {
    const clinician = await createClinicianClient(server);
    const page = await openApp(clinician.user);

    await openMessagesTab(page);

    await expect(page.getByText('No messages yet')).toBeVisible();
    await captureScreen(page, 'inbox-empty');
  });

  for (const { state, injectFault, role, name } of FAULT_STATES) {
    test(state, async ({ server, openApp }) => {
      const clinician = await createClinicianClient(server);
      const page = await openApp();
      await injectFault(page, '/message-threads');
      await signIn(page, server, clinician.user.email);

      await openMessagesTab(page);

      await expect(page.getByRole(role, { name })).toBeVisible();
      await captureScreen(page, `inbox-${state}`);
    });
  }
});

test.describe('Thread', () => {
  test('default', async ({ openDemoApp }) => {
    const page = await openDemoApp('dana@example.org');
    await openMessagesTab(page);

    await page.getByRole('button', { name: /^Milo ·/ }).click();

    await expect(page.getByText('New messages', { exact: true })).toBeVisible();
    await captureScreenVariants(page, 'thread');
  });

  test('archived', async ({ server, openApp }) => {
    const { profile, clinician, family } = await createActiveProfile(server);
    await postMessage(family, profile, 'Thank you for everything this year.');
    await clinician.post(`/profiles/${profile.id}/archive`);
    const page = await openApp(clinician.user);
    await openMessagesTab(page);

    await page.getByRole('button', { name: /^Milo ·/ }).click();

    await expect(page.getByText('messages are read-only')).toBeVisible();
    await captureScreen(page, 'thread-archived');
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../support/appState';
import { createActiveProfile } from '../../support/factories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { createMessage } from '../../support/messageFactories';
import { renderApp } from '../../support/renderApp';
import { failRequests } from '../../support/serverFaults';
import { createFamilyFixture, listRequests } from '../../support/testServer';

const COMPOSER_LABEL = 'Message your care team';

async function openThread(fixture = createFamilyFixture()) {
  const app = await renderApp(fixture);
  await pressControl('tab', /^Messages/);
  await screen.findByText('Only you and Dana Okafor can read these messages.');
  return { ...fixture, app };
}

async function sendText(text) {
  await fillField(COMPOSER_LABEL, text);
  await pressButton('Send');
}

async function openThreadWithRejectedMessage() {
  const { server, app } = await openThread();
  await app.setSocketReachable(false);
  const endFault = failRequests(server, 'POST /messages', {
    status: 400,
    code: 'validation_failed',
  });
  await sendText('Hello');
  await screen.findByText('Not sent');
  endFault();
  return { server };
}

describe('sending', () => {
  it('sends trimmed text over the socket and clears the composer', async () => {
    const { server } = await openThread();

    await sendText('  Hello \n');

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    expect(server.db.messages).toMatchObject([{ body: 'Hello' }]);
    expect(listRequests(server, 'POST /messages')).toEqual([]);
    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('');
  });

  it('repeats a message over HTTP when its acknowledgement times out', async () => {
    const { server } = await openThread();
    const { handleSocketEvent } = server;
    server.handleSocketEvent = async (event) => {
      await handleSocketEvent(event);
      throw new Error('operation has timed out');
    };

    await sendText('Hello');

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    expect(listRequests(server, 'POST /messages')).toMatchObject([{ response: { status: 200 } }]);
  });

  it('shows "Sending…" while offline', async () => {
    const { app } = await openThread();
    await app.goOffline();

    await sendText('Hello');

    expect(await screen.findByText('Sending…')).toBeOnTheScreen();
  });

  it('keeps a sent message when its refetch fails and an older page then loads', async () => {
    const { server, user, profile } = createFamilyFixture();
    Array.from({ length: 51 }, () => createMessage(server, { profile, sender: user }));
    await renderApp({ server, user });
    await pressControl('tab', 'Messages');
    await screen.findByText('Show more');
    const endFault = failRequests(server, 'GET /messages', { status: 400, code: 'unknown' });
    await sendText('Hello');
    await waitFor(() => expect(server.db.messages).toHaveLength(52));
    endFault();

    await pressButton('Show more');

    await screen.findByText(/can read these messages/);
    expect(screen.getByText('Hello')).toBeOnTheScreen();
  });

  it('names the limit and disables Send for text over 4,000 characters', async () => {
    await openThread();

    await fillField(COMPOSER_LABEL, 'a'.repeat(4001));

    expect(screen.getByRole('alert')).toHaveTextContent(/The limit is 4,000/);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps the text when the disk write fails', async () => {
    const { app } = await openThread();
    app.services.storage.setItem = () => Promise.reject(new Error('disk full'));

    await sendText('Hello');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't save this/);
    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('Hello');
  });

  it('sends a rejected message on Retry', async () => {
    const { server } = await openThreadWithRejectedMessage();

    await pressButton('Retry');

    await waitFor(() => expect(server.db.messages).toMatchObject([{ body: 'Hello' }]));
  });

  it('removes a rejected message on Discard', async () => {
    await openThreadWithRejectedMessage();

    await pressButton('Discard');
    await pressButton('Discard entry');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('reading', () => {
  it('marks a message that arrives on the visible thread as read', async () => {
    const { server, profile } = await openThread();

    await act(async () => createMessage(server, { profile }));

    expect(await screen.findByText('How did lunch go?')).toBeOnTheScreen();
    await waitFor(() => expect(server.db.messages[0].readAt).not.toBeNull());
  });

  it.each([
    ['another tab is selected', () => pressControl('tab', 'Today')],
    ['the app is in the background', () => setAppState('background')],
  ])('leaves a message unread while %s', async (description, hideThread) => {
    const { server, profile } = await openThread();
    await hideThread();

    await act(async () => createMessage(server, { profile }));

    await screen.findByLabelText('Messages, 1 unread', { includeHiddenElements: true });
    expect(listRequests(server, 'POST /messages/read')).toEqual([]);
  });

  it('refetches on focus while the socket is down', async () => {
    const { server, profile, app } = await openThread();
    await app.setSocketReachable(false);
    await pressControl('tab', 'Today');
    createMessage(server, { profile });

    await pressControl('tab', 'Messages');

    expect(await screen.findByText('How did lunch go?')).toBeOnTheScreen();
  });
});

describe('siblings and drafts', () => {
  function createSiblingFixture() {
    const fixture = createFamilyFixture();
    const sibling = createActiveProfile(fixture.server, {
      members: [fixture.user],
      displayName: 'Leo',
    });
    return { ...fixture, sibling };
  }

  it("shows the unread count of a sibling's thread", async () => {
    const { server, sibling } = await openThread(createSiblingFixture());

    await act(async () => createMessage(server, { profile: sibling }));

    expect(await screen.findByRole('radio', { name: 'Leo, 1 unread' })).toBeOnTheScreen();
  });

  it("keeps a draft out of a sibling's composer", async () => {
    await openThread(createSiblingFixture());
    await fillField(COMPOSER_LABEL, 'About Maya');

    await pressControl('radio', 'Leo');

    expect(screen.getByText('For Leo · Replies Mon to Fri, 9 to 5')).toBeOnTheScreen();
    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('');
  });

  it('restores a draft after a restart', async () => {
    const { app } = await openThread();
    await fillField(COMPOSER_LABEL, 'About Maya');

    await app.restartApp();
    await pressControl('tab', 'Messages');

    expect(await screen.findByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('About Maya');
  });
});

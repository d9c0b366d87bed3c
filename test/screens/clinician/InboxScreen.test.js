import { act, screen } from '@testing-library/react-native';

import { suspendApp } from '../../support/appState';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { createMessage } from '../../support/messageFactories';
import { renderApp } from '../../support/renderApp';
import { createClinicianFixture } from '../../support/testServer';

async function openInbox({ services, ...profileFields } = {}) {
  const { server, user, profile } = createClinicianFixture(profileFields);
  createMessage(server, { profile, sender: profile.members[0], body: 'She licked a pear!' });
  await renderApp({ server, user, services });
  await pressControl('tab', 'Messages, 1 unread');
  return { server, profile };
}

it('clears the unread count of a thread that was opened', async () => {
  await openInbox();

  await pressButton(/^Maya · 1 unread message/);
  await screen.findByText('New messages');
  await pressButton('Back');

  expect(await screen.findByText('Nothing unread')).toBeOnTheScreen();
});

it('has no composer in the thread of an archived profile', async () => {
  await openInbox({ status: 'archived' });

  await pressButton(/^Maya/);

  expect(await screen.findByText(/messages are read-only/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

it('leaves a message unread while the app lock covers its thread', async () => {
  const authenticateUser = jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
  const localAuthentication = { hasPasscode: async () => true, authenticateUser };
  const { server, profile } = await openInbox({ services: { localAuthentication } });
  await pressButton(/^Maya/);
  await screen.findByText('New messages');
  await suspendApp(3_600_000);

  await act(async () => createMessage(server, { profile, sender: profile.members[0] }));

  await screen.findByText('How did lunch go?', { includeHiddenElements: true });
  expect(server.db.messages.at(-1).readAt).toBeNull();
});

it('shows changed reply hours in a thread that was already cached', async () => {
  await openInbox();
  await pressButton(/^Maya/);
  await pressButton('Back');
  await pressControl('tab', 'Profile');
  await pressButton(/^Reply hours/);
  await fillField('When does the clinic reply?', 'on Tuesdays');
  await pressButton('Save');

  await pressControl('tab', /^Messages/);
  await pressButton(/^Maya/);

  expect(await screen.findByText('Replies on Tuesdays')).toBeOnTheScreen();
});

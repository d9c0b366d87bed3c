import { screen } from '@testing-library/react-native';

import { createActiveProfile, createClinician } from '../../support/factories';
import { pressButton, pressControl } from '../../support/interactions';
import { createMessage } from '../../support/messageFactories';
import { renderApp } from '../../support/renderApp';
import { createTestServer } from '../../support/testServer';

async function openInbox(profileFields) {
  const server = createTestServer();
  const user = createClinician(server);
  const profile = createActiveProfile(server, { clinicians: [user], ...profileFields });
  createMessage(server, { profile, sender: profile.members[0], body: 'She licked a pear!' });
  const app = await renderApp({ server, user });
  await pressControl('tab', 'Messages, 1 unread');
  return { server, profile, app };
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

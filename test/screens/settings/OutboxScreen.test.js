import { screen, waitFor } from '@testing-library/react-native';

import { createPlan } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { failRequests } from '../../support/serverFaults';
import { createFamilyFixture } from '../../support/testServer';

async function openOutboxWithRejectedCompletion() {
  const { server, user, profile } = createFamilyFixture();
  createPlan(server, {
    profile,
    foods: [{ name: 'Carrot' }],
    steps: [{ kind: 'practice', title: 'Build a tower', foodName: 'Carrot' }],
  });
  const endFault = failRequests(server, 'POST /completions', {
    status: 422,
    code: 'date_in_future',
  });
  await renderApp({ server, user });
  await pressButton('Build a tower');
  await fillField('Note (optional)', 'Too tired.');
  await pressButton('Not today');
  await pressButton(/1 entry couldn't be sent/);
  endFault();
  return server;
}

it('shows the text of a rejected item', async () => {
  await openOutboxWithRejectedCompletion();

  expect(await screen.findByText(/Too tired\./)).toBeOnTheScreen();
});

it('shows the reason for a rejection', async () => {
  await openOutboxWithRejectedCompletion();

  expect(await screen.findByText(/The date is in the future/)).toBeOnTheScreen();
});

it('sends a rejected item on retry', async () => {
  const server = await openOutboxWithRejectedCompletion();

  await pressButton('Retry');

  await waitFor(() => expect(server.db.completions).toMatchObject([{ note: 'Too tired.' }]));
});

it('discards a rejected item after a confirmation', async () => {
  await openOutboxWithRejectedCompletion();

  await pressButton('Discard');
  await pressButton('Discard entry');

  expect(await screen.findByText('Nothing is waiting on this phone.')).toBeOnTheScreen();
});

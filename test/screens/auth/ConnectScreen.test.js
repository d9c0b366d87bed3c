import { screen } from '@testing-library/react-native';

import { createFamilyUser, createInvite, createInvitedProfile } from '../../support/factories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createTestServer } from '../../support/testServer';

const CODE = 'K7MP4RTX';

/** Signs a new account in, with an invite to a child's profile on the server. */
async function openConnect(inviteFields) {
  const server = createTestServer();
  const profile = createInvitedProfile(server, { displayName: 'Maya', ageBand: 'child' });
  createInvite(server, { profile, code: CODE, ...inviteFields });
  const password = 'a long enough password';
  const { email } = createFamilyUser(server, { password });
  await renderApp({ server });
  await pressButton('Use a password instead');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function submitCode(code, subjectLabel = /For someone I care for/) {
  await fillField('Invite code', code);
  await pressControl('radio', subjectLabel);
  await pressButton('Connect');
}

it('opens Today after a lowercase code with a hyphen is redeemed', async () => {
  await openConnect();

  await submitCode('k7mp-4rtx');

  expect(await screen.findByText('Today with Maya')).toBeOnTheScreen();
});

it('shows "Code not recognised" for an unknown code', async () => {
  await openConnect();

  await submitCode('AAAA2222');

  expect(await screen.findByText('Code not recognised')).toBeOnTheScreen();
});

it.each(['expired', 'revoked', 'redeemed'])(
  'asks for a new code when the invite is %s',
  async (status) => {
    await openConnect({ status });

    await submitCode(CODE);

    expect(await screen.findByText('Ask your clinic for a new code')).toBeOnTheScreen();
  },
);

it('requires a subject type', async () => {
  await openConnect();

  await fillField('Invite code', CODE);
  await pressButton('Connect');

  expect(await screen.findByText('Choose who this profile is for.')).toBeOnTheScreen();
});

it("redeems a child's profile as self after a confirmation", async () => {
  await openConnect();
  await submitCode(CODE, /For me/);

  await pressButton('It is for me');

  expect(await screen.findByText('Your day')).toBeOnTheScreen();
});

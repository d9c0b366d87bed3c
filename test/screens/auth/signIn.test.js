import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { createActiveProfile, createFamilyUser } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { failRequests } from '../../support/serverFaults';
import { createFamilyFixture, createTestServer, listRequests } from '../../support/testServer';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const EMAIL = 'alex@example.org';
const PASSWORD = 'a long enough password';

async function requestCode(server, email = EMAIL) {
  await fillField('Email', email);
  await pressButton('Email me a sign-in link');
  await screen.findByLabelText('Sign-in code');
  return server.db.signInCodesByEmail.get(EMAIL);
}

async function submitPassword(password) {
  await pressButton('Use a password instead');
  await fillField('Email', EMAIL);
  await fillField('Password', password);
  await pressButton('Sign in');
}

beforeEach(() => {
  Linking.getLinkingURL.mockReturnValue(null);
});

it('opens Connect after a new account enters its code', async () => {
  const server = createTestServer();
  await renderApp({ server });
  const code = await requestCode(server);

  await fillField('Sign-in code', code);

  expect(await screen.findByText('Connect to your care team')).toBeOnTheScreen();
});

it('trims the address and converts it to lowercase', async () => {
  const server = createTestServer();
  await renderApp({ server });

  await requestCode(server, ' Alex@Example.org ');

  expect(listRequests(server, 'POST /auth/request')[0].body).toEqual({ email: 'alex@example.org' });
});

it('shows a field error for a malformed address', async () => {
  await renderApp({ server: createTestServer() });

  await fillField('Email', 'alex');
  await pressButton('Email me a sign-in link');

  expect(
    await screen.findByText('Enter an email address, like you@example.com.'),
  ).toBeOnTheScreen();
});

it('keeps the typed address after a network error', async () => {
  await renderApp({ server: createTestServer(), isOnline: false });

  await fillField('Email', EMAIL);
  await pressButton('Email me a sign-in link');
  await screen.findByText('Check your connection and try again.');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example.org');
});

it('shows a field error for an incorrect code', async () => {
  const server = createTestServer();
  await renderApp({ server });
  await requestCode(server);

  await fillField('Sign-in code', '0000 0000');

  expect(await screen.findByText(/That code doesn't match/)).toBeOnTheScreen();
});

it('signs in from a link that opens the running app', async () => {
  const server = createTestServer();
  await renderApp({ server });
  const code = await requestCode(server);
  const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

  await act(async () => emitUrlEvent({ url: `sideplate://sign-in?code=${code}` }));

  expect(await screen.findByText('Connect to your care team')).toBeOnTheScreen();
});

it('signs in from a link after a cold start', async () => {
  const server = createTestServer();
  const app = await renderApp({ server });
  const code = await requestCode(server);
  Linking.getLinkingURL.mockReturnValue(`sideplate://sign-in?code=${code}`);

  await app.restartApp();

  expect(await screen.findByText('Connect to your care team')).toBeOnTheScreen();
});

it('explains a link that another device requested', async () => {
  Linking.getLinkingURL.mockReturnValue('sideplate://sign-in?code=12345678');

  await renderApp({ server: createTestServer() });

  expect(await screen.findByText(/That link was requested on another phone/)).toBeOnTheScreen();
});

it('opens Today after a member signs in with a password', async () => {
  const server = createTestServer();
  const user = createFamilyUser(server, { email: EMAIL, password: PASSWORD });
  createActiveProfile(server, { members: [user], displayName: 'Maya' });
  await renderApp({ server });

  await submitPassword(PASSWORD);

  expect(await screen.findByText('Today with Maya')).toBeOnTheScreen();
});

it('shows an error for an incorrect password', async () => {
  const server = createTestServer();
  createFamilyUser(server, { email: EMAIL, password: PASSWORD });
  await renderApp({ server });

  await submitPassword('another long password');

  expect(await screen.findByText(/That email and password don't match/)).toBeOnTheScreen();
});

it('returns to sign-in with a notice after a 401', async () => {
  const { server, user } = createFamilyFixture();
  failRequests(server, 'GET /today', { status: 401, code: 'unauthenticated' });

  await renderApp({ server, user });

  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});

it("prefills the expired session's address", async () => {
  const { server, user } = createFamilyFixture();
  failRequests(server, 'GET /today', { status: 401, code: 'unauthenticated' });

  await renderApp({ server, user });

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('user0@example.org');
});

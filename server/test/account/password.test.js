import { describe, expect, it } from 'vitest';
import { findUserByEmail } from '../../src/account/queries.js';
import { hashSecret } from '../../src/auth/secrets.js';
import { createFamilyClient, createSessionClient } from '../support/factories.js';
import { getFailure, runInParallel } from '../support/responses.js';
import { requestSignInCode, verifySignIn } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';

const CURRENT_PASSWORD = 'the current passphrase';
const NEW_PASSWORD = 'a different passphrase';

const server = useTestServer();

function setPassword(client, overrides) {
  return client.put('/account/password', { password: NEW_PASSWORD, ...overrides });
}

async function createClientWithPassword({ sessionAge }) {
  const client = await createFamilyClient(server, {
    passwordHash: await hashSecret(CURRENT_PASSWORD),
  });
  server.clock.advanceBy(sessionAge);
  return client;
}

describe('PUT /account/password', () => {
  it('sets the password without currentPassword up to 10 minutes after sign-in', async () => {
    const client = await createClientWithPassword({ sessionAge: { minutes: 10 } });

    await setPassword(client);

    const response = await verifySignIn(server, {
      email: client.user.email,
      password: NEW_PASSWORD,
    });
    expect(response.status).toBe(200);
  });

  it('accepts currentPassword from an older session', async () => {
    const client = await createClientWithPassword({ sessionAge: { days: 1 } });

    const response = await setPassword(client, { currentPassword: CURRENT_PASSWORD });

    expect(response.status).toBe(204);
  });

  it.each([
    [null, 'reauthentication_required'],
    ['incorrect', 'incorrect_password'],
  ])(
    'refuses currentPassword %j from an older session with %s',
    async (currentPassword, expected) => {
      const client = await createClientWithPassword({ sessionAge: { minutes: 10, seconds: 1 } });

      const response = await setPassword(client, { currentPassword });

      expect(getFailure(response)).toEqual([403, expected]);
    },
  );

  it('accepts an emailed code from an older session', async () => {
    const client = await createClientWithPassword({ sessionAge: { days: 1 } });
    const code = await requestSignInCode(server, client.user.email);

    const response = await setPassword(client, { code });

    expect(response.status).toBe(204);
  });

  it("refuses another account's code", async () => {
    const client = await createClientWithPassword({ sessionAge: { days: 1 } });
    const code = await requestSignInCode(server, 'other@example.org');

    const response = await setPassword(client, { code });

    expect(getFailure(response)).toEqual([403, 'incorrect_code']);
  });

  it('refuses a code that is already used', async () => {
    const client = await createClientWithPassword({ sessionAge: { days: 1 } });
    const code = await requestSignInCode(server, client.user.email);
    await setPassword(client, { code });

    const response = await setPassword(client, { code });

    expect(getFailure(response)).toEqual([403, 'incorrect_code']);
  });

  it('returns 429 after 10 incorrect values of currentPassword', async () => {
    const client = await createClientWithPassword({ sessionAge: { days: 1 } });
    await runInParallel(10, () => setPassword(client, { currentPassword: 'incorrect' }));

    const response = await setPassword(client, { currentPassword: CURRENT_PASSWORD });

    expect(response.status).toBe(429);
  });

  it.each([
    [14, 400],
    [15, 204],
    [128, 204],
    [129, 400],
  ])('answers a password of %i characters with %i', async (length, expected) => {
    const client = await createFamilyClient(server);

    const response = await setPassword(client, { password: 'x'.repeat(length) });

    expect(response.status).toBe(expected);
  });

  it('stores the password as an Argon2id hash', async () => {
    const client = await createFamilyClient(server);

    await setPassword(client);

    const { passwordHash } = await findUserByEmail(server.db, client.user.email);
    expect(passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('ends every session except the current one', async () => {
    const client = await createFamilyClient(server);
    const otherDevice = await createSessionClient(server, client.user);

    await setPassword(client);

    expect((await client.get('/me')).status).toBe(200);
    expect((await otherDevice.get('/me')).status).toBe(401);
  });
});

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { hashSecret } from '../../src/auth/secrets.js';
import { sessions, signInCodes, users } from '../../src/db/schema/index.js';
import { createApiClient } from '../support/apiClient.js';
import { createClinicianClient, createFamilyClient, generateEmail } from '../support/factories.js';
import { getFailure, listSortedStatuses, runInParallel } from '../support/responses.js';
import { requestSignIn, requestSignInCode, verifySignIn } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';

const PASSWORD = 'a long passphrase';

const server = useTestServer();

async function requestCredentials(email = generateEmail()) {
  return { email, code: await requestSignInCode(server, email) };
}

describe('POST /auth/request', () => {
  it('returns the same response for a known and an unknown address', async () => {
    const { user } = await createFamilyClient(server);

    const knownResponse = await requestSignIn(server, user.email);
    const unknownResponse = await requestSignIn(server, generateEmail());

    expect([knownResponse.status, unknownResponse.status]).toEqual([202, 202]);
    expect(knownResponse.body).toEqual(unknownResponse.body);
  });

  it('creates no account before the code is verified', async () => {
    const { email } = await requestCredentials();

    expect(await server.db.$count(users, eq(users.email, email))).toBe(0);
  });

  it.each(['', 'name', 'a@example.org,b@example.org', 'a@example.org\r\nBcc: b@example.org'])(
    'returns 400 for email %j',
    async (email) => {
      const response = await requestSignIn(server, email);

      expect(getFailure(response)).toEqual([400, 'validation_failed']);
    },
  );
});

describe('POST /auth/verify with a code', () => {
  it('creates a family account with a 256-bit token', async () => {
    const credentials = await requestCredentials('new@example.org');

    const response = await verifySignIn(server, credentials);

    expect(response.body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      user: {
        id: expect.any(String),
        email: 'new@example.org',
        role: 'family',
        name: null,
        title: null,
        hasPassword: false,
        clinic: null,
      },
    });
  });

  it('returns a token that authenticates requests under deviceName', async () => {
    const credentials = await requestCredentials();

    const { body } = await verifySignIn(server, { ...credentials, deviceName: 'Pixel 9' });

    const response = await createApiClient(server, { token: body.token }).get('/sessions');
    expect(response.body.items).toMatchObject([{ deviceName: 'Pixel 9', isCurrent: true }]);
  });

  it('matches an existing account regardless of case and surrounding spaces', async () => {
    const { user } = await createClinicianClient(server, { email: 'dana@example.org' });
    const code = await requestSignInCode(server, ' Dana@Example.org ');

    const response = await verifySignIn(server, { email: 'DANA@example.org', code });

    expect(response.body.user).toMatchObject({ id: user.id, role: 'clinician' });
  });

  it.each([' ', '-'])('accepts a code with separator %j', async (separator) => {
    const { email, code } = await requestCredentials();

    const response = await verifySignIn(server, {
      email,
      code: `${code.slice(0, 4)}${separator}${code.slice(4)}`,
    });

    expect(response.status).toBe(200);
  });

  it('accepts exactly one of concurrent uses of a code', async () => {
    const credentials = await requestCredentials();

    const responses = await runInParallel(3, () => verifySignIn(server, credentials));

    expect(listSortedStatuses(responses)).toEqual([200, 401, 401]);
  });

  it.each([
    [599, 200],
    [600, 401],
  ])('answers a code aged %i seconds with %i', async (seconds, expected) => {
    const credentials = await requestCredentials();
    server.clock.advanceBy({ seconds });

    const response = await verifySignIn(server, credentials);

    expect(response.status).toBe(expected);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('answers the correct code after %i failures with %i', async (failureCount, expected) => {
    const { email, code } = await requestCredentials();
    await runInParallel(failureCount, () => verifySignIn(server, { email, code: '00000000' }));

    const response = await verifySignIn(server, { email, code });

    expect(response.status).toBe(expected);
  });

  it('rejects a code that a later request replaced', async () => {
    const credentials = await requestCredentials();
    await requestSignInCode(server, credentials.email);

    const response = await verifySignIn(server, credentials);

    expect(getFailure(response)).toEqual([401, 'invalid_credentials']);
  });

  it('rejects the code of another address', async () => {
    const { code } = await requestCredentials();

    const response = await verifySignIn(server, { email: generateEmail(), code });

    expect(getFailure(response)).toEqual([401, 'invalid_credentials']);
  });

  it('rejects a disabled account', async () => {
    const { user } = await createFamilyClient(server, { disabledAt: server.clock.now() });
    const credentials = await requestCredentials(user.email);

    const response = await verifySignIn(server, credentials);

    expect(getFailure(response)).toEqual([401, 'account_disabled']);
  });
});

describe('POST /auth/verify with a password', () => {
  it('accepts the password in another Unicode form', async () => {
    const passwordHash = await hashSecret('caf\u00e9 and a passphrase');
    const { user } = await createFamilyClient(server, { passwordHash });

    const response = await verifySignIn(server, {
      email: user.email,
      password: 'cafe\u0301 and a passphrase',
    });

    expect(response.body.user).toMatchObject({ id: user.id, hasPassword: true });
  });

  it('returns one response for an incorrect password, an unset password and no account', async () => {
    const withPassword = await createFamilyClient(server, {
      passwordHash: await hashSecret(PASSWORD),
    });
    const withoutPassword = await createFamilyClient(server);
    const emails = [withPassword.user.email, withoutPassword.user.email, generateEmail()];

    const responses = await Promise.all(
      emails.map((email) => verifySignIn(server, { email, password: 'incorrect' })),
    );

    expect(listSortedStatuses(responses)).toEqual([401, 401, 401]);
    expect(new Set(responses.map(({ body }) => JSON.stringify(body))).size).toBe(1);
  });

  it.each([{}, { code: '12345678', password: PASSWORD }])('returns 400 for %j', async (secrets) => {
    const response = await verifySignIn(server, { email: generateEmail(), ...secrets });

    expect(response.body.error.message).toBe('body: must have exactly one of code and password');
  });
});

describe('GET /sign-in', () => {
  it('shows the code and links to the app', async () => {
    const response = await createApiClient(server).get('/sign-in', { code: '01234567' });

    expect(response.body).toContain('href="sideplate://sign-in?code=01234567"');
    expect(response.body).toContain('<code>01234567</code>');
  });

  it('does not consume the code', async () => {
    const credentials = await requestCredentials();

    await createApiClient(server).get('/sign-in', { code: credentials.code });

    expect((await verifySignIn(server, credentials)).status).toBe(200);
  });

  it('does not reflect a malformed code', async () => {
    const response = await createApiClient(server).get('/sign-in', { code: '<b>MARKER' });

    expect(response.status).toBe(400);
    expect(response.body).not.toContain('MARKER');
  });
});

describe('secrets', () => {
  it('stores the code as an Argon2id hash', async () => {
    const { email } = await requestCredentials();

    const [row] = await server.db.select().from(signInCodes).where(eq(signInCodes.email, email));
    expect(row.codeHash).toMatch(/^\$argon2id\$/);
  });

  it('does not store the session token', async () => {
    const { body } = await verifySignIn(server, await requestCredentials());

    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(body.token);
  });

  it('logs no address, code or token', async () => {
    const { email, code } = await requestCredentials();

    await createApiClient(server).get('/sign-in', { code });
    const { body } = await verifySignIn(server, { email, code });
    await createApiClient(server, { token: body.token }).get('/me');

    expect(server.logLines).toHaveLength(4);
    expect(server.logLines.join('')).not.toMatch(new RegExp(`${email}|${code}|${body.token}`));
  });
});

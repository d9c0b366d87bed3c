import { describe, expect, it } from 'vitest';
import { hashSecret } from '../../src/auth/secrets.js';
import { createFamilyClient, generateEmail, redeemCode } from '../support/factories.js';
import { getFailure, runInParallel, runInSequence } from '../support/responses.js';
import { requestSignIn, requestSignInCode, verifySignIn } from '../support/signIn.js';
import { startSecondInstance, useTestServer } from '../support/testServer.js';

const PASSWORD = 'a long passphrase';

const server = useTestServer();

async function createEmailWithPassword() {
  const { user } = await createFamilyClient(server, { passwordHash: await hashSecret(PASSWORD) });
  return user.email;
}

function sendIncorrectPasswords(email, attemptCount) {
  return runInParallel(attemptCount, () => verifySignIn(server, { email, password: 'incorrect' }));
}

describe('limit per account', () => {
  it('allows 10 of 15 concurrent sign-in requests', async () => {
    const email = generateEmail();

    await runInParallel(15, () => requestSignIn(server, email));

    expect(server.mailer.messages).toHaveLength(10);
  });

  it('returns 429 with Retry-After on every instance', async () => {
    const secondInstance = await startSecondInstance(server);
    const email = await createEmailWithPassword();
    await sendIncorrectPasswords(email, 10);

    const response = await verifySignIn(secondInstance, { email, password: PASSWORD });

    expect(getFailure(response)).toEqual([429, 'rate_limited']);
    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  it('does not count a successful verification', async () => {
    const email = await createEmailWithPassword();
    await sendIncorrectPasswords(email, 9);
    await verifySignIn(server, { email, password: PASSWORD });

    const response = await verifySignIn(server, { email, password: PASSWORD });

    expect(response.status).toBe(200);
  });

  it('allows sign-in by code while the password is limited', async () => {
    const email = await createEmailWithPassword();
    await sendIncorrectPasswords(email, 11);

    const response = await verifySignIn(server, {
      email,
      code: await requestSignInCode(server, email),
    });

    expect(response.status).toBe(200);
  });

  it('keeps counting incorrect codes after a new code is issued', async () => {
    const email = generateEmail();
    await runInParallel(10, () => verifySignIn(server, { email, code: '00000000' }));

    const response = await verifySignIn(server, {
      email,
      code: await requestSignInCode(server, email),
    });

    expect(response.status).toBe(429);
  });
});

describe('limit per IP address', () => {
  it('allows 60 accounts to request a sign-in from one address', async () => {
    await runInSequence(60, () => requestSignIn(server, generateEmail()));

    expect(server.mailer.messages).toHaveLength(60);
  });

  it.each([
    [0, '192.0.2.1', '192.0.2.2', 429],
    [1, '192.0.2.1', '192.0.2.2', 202],
    [1, '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    [2, '192.0.2.1, 198.51.100.1', '192.0.2.2, 198.51.100.1', 202],
    [1, '::ffff:192.0.2.1', '::ffff:192.0.2.2', 202],
    [1, '2001:db8::1', '2001:db8:0:0:a:b:c:d', 429],
    [1, '2001:db8::1', '2001:db8:0:1::1', 202],
    [1, '2001:db8::1', '2001:db8::2%a:b:c:d:e:f:g', 429],
  ])(
    'with trustedProxyCount %i and 120 requests from %s, answers %s with %i',
    async (trustedProxyCount, firstForwardedFor, forwardedFor, expected) => {
      const instance = await startSecondInstance(server, { trustedProxyCount });
      const email = generateEmail();
      await runInSequence(120, () =>
        requestSignIn(instance, email, { 'X-Forwarded-For': firstForwardedFor }),
      );

      const response = await requestSignIn(instance, generateEmail(), {
        'X-Forwarded-For': forwardedFor,
      });

      expect(response.status).toBe(expected);
    },
  );

  it.each([
    ['sign-in codes', ({ user }) => verifySignIn(server, { email: user.email, code: '00000000' })],
    ['passwords', ({ user }) => verifySignIn(server, { email: user.email, password: 'incorrect' })],
    ['invite codes', (client) => redeemCode(client, 'ZZZZZZZZ')],
  ])('returns 429 for another account after 120 incorrect %s', async (_, sendAttempt) => {
    const family = await createFamilyClient(server);
    await runInSequence(120, () => sendAttempt(family));

    const response = await sendAttempt(await createFamilyClient(server));

    expect(response.status).toBe(429);
  });

  it('counts a sign-in request whose mail is rejected', async () => {
    const mailer = { sendMail: () => Promise.reject(new Error('recipient rejected')) };
    await requestSignIn(await startSecondInstance(server, { mailer }), generateEmail());
    const email = generateEmail();
    await runInSequence(119, () => requestSignIn(server, email));

    const response = await requestSignIn(server, generateEmail());

    expect(response.status).toBe(429);
  });
});

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { deleteExpiredRows } from '../../src/db/cleanup.js';
import { rateLimits, sessions, signInCodes } from '../../src/db/schema/index.js';
import { createFamilyClient, generateEmail } from '../support/factories.js';
import { requestSignInCode } from '../support/signIn.js';
import { startSecondInstance, useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('deleteExpiredRows', () => {
  it.each([
    [29, 1],
    [30, 0],
  ])('after %i days keeps %i family sessions', async (days, expected) => {
    const { user } = await createFamilyClient(server);
    server.clock.advanceBy({ days });

    await deleteExpiredRows(server.db, server.clock.now());

    expect(await server.db.$count(sessions, eq(sessions.userId, user.id))).toBe(expected);
  });

  it.each([
    [9, 1],
    [10, 0],
  ])('after %i minutes keeps %i sign-in codes', async (minutes, expected) => {
    const email = generateEmail();
    await requestSignInCode(server, email);
    server.clock.advanceBy({ minutes });

    await deleteExpiredRows(server.db, server.clock.now());

    expect(await server.db.$count(signInCodes, eq(signInCodes.email, email))).toBe(expected);
  });

  it('deletes expired rate limits periodically in a running server', async () => {
    await server.db.insert(rateLimits).values([
      { key: 'expired', points: 1, expire: new Date('2020-01-01') },
      { key: 'current', points: 1, expire: new Date('2999-01-01') },
    ]);

    await startSecondInstance(server, { cleanupIntervalMs: 50 });

    await expect
      .poll(() => server.db.select().from(rateLimits))
      .toMatchObject([{ key: 'current' }]);
  });
});

import { describe, expect, it } from 'vitest';
import { clinics, invites } from '../../src/db/schema/index.js';
import { createFamilyClient, redeemCode } from '../support/factories.js';
import { startProcess } from '../support/processes.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Starts and stops the dev entry on the test database, and returns the printed invite code. */
async function runDevEntry() {
  const devProcess = startProcess('dev/index.js', { DEV_DATABASE_NAME: server.databaseName });
  const [, code] = await devProcess.waitForOutput(/Open invite code: (\w{8})/);
  devProcess.sendSignal('SIGINT');
  await devProcess.waitForExit();
  return code;
}

async function redeemAsNewFamily(code) {
  server.clock.setTime(new Date()); // The dev entry dates its invites by the system clock.
  const family = await createFamilyClient(server);
  return redeemCode(family, code);
}

describe('dev/index.js', () => {
  it('adds no clinic or invite on a restart', async () => {
    await runDevEntry();
    const inviteCount = await server.db.$count(invites);

    await runDevEntry();

    expect(await server.db.$count(clinics)).toBe(1);
    expect(await server.db.$count(invites)).toBe(inviteCount);
  });

  it('prints a redeemable code after the previous one is redeemed', async () => {
    await redeemAsNewFamily(await runDevEntry());

    const response = await redeemAsNewFamily(await runDevEntry());

    expect(response.status).toBe(200);
  });
});

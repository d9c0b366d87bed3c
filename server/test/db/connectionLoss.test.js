import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { withMaintenanceDatabase } from '../../dev/localDatabases.js';
import { createDatabase } from '../../src/db/database.js';
import { createApiClient } from '../support/apiClient.js';
import { createActiveProfile, createFamilyClient } from '../support/factories.js';
import { getFailure } from '../support/responses.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startSecondInstance, useTestServer } from '../support/testServer.js';

function executeMaintenanceQuery(query) {
  return withMaintenanceDatabase((db) => db.execute(query));
}

function terminateConnections({ databaseName }) {
  return executeMaintenanceQuery(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${databaseName}`,
  );
}

function setConnectionsAllowed({ databaseName }, isAllowed) {
  const database = sql.identifier(databaseName);
  return executeMaintenanceQuery(
    sql`alter database ${database} allow_connections ${isAllowed}`.inlineParams(),
  );
}

async function countHeldConnections({ db, databaseName }) {
  const { rowCount: listenCount } = await executeMaintenanceQuery(
    sql`select 1 from pg_stat_activity where datname = ${databaseName} and query like 'LISTEN%'`,
  );
  return { listenCount, acquiredCount: db.$client.totalCount - db.$client.idleCount };
}

describe('terminated connections', () => {
  const server = useTestServer();

  it('releases a client whose connection breaks at BEGIN', async () => {
    const db = createDatabase(server);
    onTestFinished(() => db.$client.end());
    db.$client.once('acquire', (client) => {
      client.query('select pg_terminate_backend(pg_backend_pid())').catch(() => {});
    });

    await expect(db.transaction(() => {})).rejects.toThrow('begin');

    expect(db.$client.totalCount).toBe(0);
  });

  it(
    'answers, delivers events and leaks nothing after 20 disconnects',
    { timeout: 120_000 },
    async () => {
      // Selects the adapter's shortest reconnection delay, one second.
      const randomSpy = vi.spyOn(Math, 'random').mockReturnValue(0);
      onTestFinished(() => randomSpy.mockRestore());
      const { profile, family, clinician } = await createActiveProfile(server);
      const socket = await connectSocket(server, family);
      const path = `/profiles/${profile.id}`;

      for (let disconnectCount = 0; disconnectCount < 20; disconnectCount += 1) {
        await Promise.all([
          waitForEvent(socket, 'connect'),
          terminateConnections(server),
          clinician.patch(path, { displayName: 'During' }),
        ]);
      }

      const event = waitForEvent(socket, 'profile:changed');
      const remoteClinician = createApiClient(await startSecondInstance(server), clinician);
      await remoteClinician.patch(path, { displayName: 'After' });
      expect(await event).toEqual({ profileId: profile.id });
      expect((await family.get(path)).body.displayName).toBe('After');
      await expect
        .poll(() => countHeldConnections(server))
        .toEqual({ listenCount: 2, acquiredCount: 0 });
    },
  );
});

describe('refused connections', () => {
  const server = useTestServer();

  async function startOutage() {
    await setConnectionsAllowed(server, false);
    onTestFinished(() => setConnectionsAllowed(server, true));
    await terminateConnections(server);
    await expect.poll(() => server.db.$client.totalCount).toBe(0);
  }

  it('lets a socket retry its handshake until PostgreSQL is back', async () => {
    const family = await createFamilyClient(server);
    await startOutage();
    const pendingSocket = connectSocket(server, family);
    await expect.poll(() => server.logLines.join('')).toContain('request failed');

    await setConnectionsAllowed(server, true);

    expect((await pendingSocket).connected).toBe(true);
  });

  it('restores LISTEN after a refused reconnection', async () => {
    await startOutage();
    await expect.poll(() => server.logLines.join('')).toContain('LISTEN connection failed');

    await setConnectionsAllowed(server, true);

    await expect.poll(() => countHeldConnections(server)).toMatchObject({ listenCount: 1 });
  });

  it('returns 503 from /health', async () => {
    await startOutage();

    const response = await createApiClient(server).get('/health');

    expect(getFailure(response)).toEqual([503, 'database_unavailable']);
  });
});

import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { dropLocalDatabase, ensureLocalDatabase } from '../../dev/localDatabases.js';
import { createLogger } from '../../src/common/logger.js';
import { createDatabase } from '../../src/db/database.js';
import { rateLimits } from '../../src/db/schema/index.js';
import { createTestClock, DEFAULT_TEST_TIME } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';
import { createMemoryMailer, startInstance } from './testInstance.js';

/**
 * Runs the real server on its own database for the enclosing file or `describe`. The clock, mail,
 * log and rate limits are reset before each test. `overrides` are startServer options.
 */
export function useTestServer(overrides) {
  const logLines = [];
  const server = {
    logLines,
    logger: createLogger({ destination: { write: (line) => logLines.push(line) } }),
    clock: createTestClock(),
    mailer: createMemoryMailer(),
  };

  beforeAll(async () => {
    Object.assign(server, await createTestDatabase(server.logger));
    Object.assign(server, await startInstance(server, overrides));
  });

  beforeEach(async () => {
    server.clock.setTime(DEFAULT_TEST_TIME);
    server.mailer.messages.length = 0;
    logLines.length = 0;
    await server.db.delete(rateLimits);
  });

  afterAll(async () => {
    await server.close?.();
    await server.dropDatabase?.();
  });

  return server;
}

/** Starts another instance, with its own pool, on the database of `server` for the current test. */
export async function startSecondInstance(server, overrides) {
  const db = createDatabase({ databaseUrl: server.databaseUrl, logger: server.logger });
  const instance = await startInstance({ ...server, db }, overrides);
  onTestFinished(async () => {
    await instance.close();
    await db.$client.end();
  });
  return { ...server, ...instance, db };
}

/** Resolves to the URL of a database without migrations, which is dropped when the test ends. */
export function createEmptyDatabase(server) {
  const databaseName = `${server.databaseName}_empty`;
  onTestFinished(() => dropLocalDatabase(databaseName));
  return ensureLocalDatabase(databaseName);
}

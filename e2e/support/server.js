import { createLogger } from '../../server/src/common/logger.js';
import { createTestClock } from '../../server/test/support/testClock.js';
import { createTestDatabase } from '../../server/test/support/testDatabase.js';
import { createMemoryMailer, startInstance } from '../../server/test/support/testInstance.js';

/**
 * Starts the real server on a new database, by default on Wednesday, January 13, 2027. The
 * result is the `server` argument of the factories in server/test/support.
 */
export async function startTestServer({ clock = createTestClock() } = {}) {
  const logger = createLogger({ destination: { write: () => {} } });
  const mailer = createMemoryMailer();
  const { db, dropDatabase } = await createTestDatabase(logger);
  const { url, close } = await startInstance({ db, clock, logger, mailer });

  async function stopServer() {
    await close();
    await dropDatabase();
  }

  return { url, db, clock, mailer, stopServer };
}

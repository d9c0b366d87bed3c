import { createLogger } from '../../server/src/common/logger.js';
import { createPushSender } from '../../server/src/push/pushSender.js';
import { startServer } from '../../server/src/server.js';
import { createTestClock } from '../../server/test/support/testClock.js';
import { createTestDatabase } from '../../server/test/support/testDatabase.js';

/**
 * Starts the real server on a new database, by default on Wednesday, January 13, 2027. The
 * result is the `server` argument of the factories in server/test/support.
 */
export async function startTestServer({ clock = createTestClock() } = {}) {
  const logger = createLogger({ destination: { write: () => {} } });
  const sentMail = [];
  const { db, dropDatabase } = await createTestDatabase(logger);
  const { port, close } = await startServer({
    db,
    clock,
    logger,
    mailer: { sendMail: async (message) => sentMail.push(message) },
    pushSender: createPushSender({ logger }),
    host: '127.0.0.1',
    port: 0,
    publicUrl: 'https://sideplate.example.org',
  });

  async function stopServer() {
    await close();
    await dropDatabase();
  }

  return { url: `http://127.0.0.1:${port}`, db, clock, sentMail, stopServer };
}

import { once } from 'node:events';
import { createAdaptorServer } from '@hono/node-server';
import { createProfileAccessCheck } from './access/profileAccess.js';
import { createApp } from './app.js';
import { startPeriodicTask } from './common/periodicTask.js';
import { ConfigError } from './config.js';
import { deleteExpiredRows } from './db/cleanup.js';
import { createMessageSocketHandlers } from './messages/socketHandlers.js';
import { acceptConnections, closeEndedSessionSockets } from './realtime/connections.js';
import { createRealtimeServer } from './realtime/realtimeServer.js';

const CLEANUP_INTERVAL_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_POLL_MS = 50;

/** Lets requests in flight finish for up to SHUTDOWN_TIMEOUT_MS. */
async function closeGracefully(httpServer, realtimeServer) {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await realtimeServer.close(); // Also closes the attached httpServer.
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/**
 * Serves HTTP and Socket.IO on `host` and `port`. The remaining options are those of createApp,
 * except `realtime`. Resolves to `{ port, close }`; `db` stays open after `close`.
 */
export async function startServer({
  host,
  port,
  cleanupIntervalMs = CLEANUP_INTERVAL_MS,
  ...appOptions
}) {
  const { db, clock, logger } = appOptions;
  const realtimeServer = await createRealtimeServer(appOptions);
  const { io, publisher: realtime } = realtimeServer;

  const httpServer = createAdaptorServer({ fetch: createApp({ ...appOptions, realtime }).fetch });
  const eventHandlers = createMessageSocketHandlers({
    ...appOptions,
    realtime,
    requireProfileAccess: createProfileAccessCheck({ db, clock }),
  });
  acceptConnections({ io, db, clock, logger, eventHandlers });
  io.attach(httpServer);

  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    await realtimeServer.close();
    throw new ConfigError(`Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`);
  }

  const stopCleanup = startPeriodicTask(
    { name: 'cleanup', intervalMs: cleanupIntervalMs, logger },
    async () => {
      await closeEndedSessionSockets({ io, db, clock });
      await deleteExpiredRows(db, clock.now());
    },
  );

  async function close() {
    stopCleanup();
    await closeGracefully(httpServer, realtimeServer);
  }

  return { port: httpServer.address().port, close };
}

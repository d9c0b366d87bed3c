import { systemClock } from './common/clock.js';
import { exitWithError, runEntryPoint, waitForShutdownSignal } from './common/entryPoint.js';
import { createLogger } from './common/logger.js';
import { loadConfig } from './config.js';
import { createDatabase, requireConnection, requireCurrentSchema } from './db/database.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createPushSender } from './push/pushSender.js';
import { startServer } from './server.js';

// Node.js would print the whole error, including the bound values of a failed statement.
process.on('uncaughtException', exitWithError);

await runEntryPoint(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger({ level: config.logLevel });
  const db = createDatabase({ databaseUrl: config.databaseUrl, logger });
  await requireConnection(db);
  await requireCurrentSchema(db);

  const server = await startServer({
    db,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer({ smtpUrl: config.smtpUrl, mailFrom: config.mailFrom }),
    pushSender: createPushSender({ gatewayUrl: config.pushGatewayUrl, logger }),
    host: config.host,
    port: config.port,
    publicUrl: config.publicUrl,
    trustedProxyCount: config.trustedProxyCount,
  });
  logger.info({ host: config.host, port: server.port }, 'server listening');

  await waitForShutdownSignal();
  await server.close();
  await db.$client.end();
  logger.info('server stopped');
});

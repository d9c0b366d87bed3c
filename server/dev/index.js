import { networkInterfaces } from 'node:os';
import { systemClock } from '../src/common/clock.js';
import { runEntryPoint, waitForShutdownSignal } from '../src/common/entryPoint.js';
import { createLogger } from '../src/common/logger.js';
import { createDatabase, migrateDatabase } from '../src/db/database.js';
import { clinics } from '../src/db/schema/index.js';
import { createPushSender } from '../src/push/pushSender.js';
import { startServer } from '../src/server.js';
import { consoleMailer } from './consoleMailer.js';
import { ensureLocalDatabase } from './localDatabases.js';
import { ensureOpenInvite } from './openInvite.js';
import { seedDemoData } from './seed/index.js';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins.js';

const ALL_INTERFACES = '0.0.0.0';
const DATABASE_NAME = process.env.DEV_DATABASE_NAME || 'sideplate_dev';
const HOST = process.env.HOST || ALL_INTERFACES;
const PORT = Number(process.env.PORT || 3000);

/** Returns the address at which a phone on the same network reaches this server. */
function getPublicHost() {
  if (HOST !== ALL_INTERFACES) {
    return HOST;
  }
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}

async function prepareDatabase(logger) {
  const db = createDatabase({ databaseUrl: await ensureLocalDatabase(DATABASE_NAME), logger });
  await migrateDatabase(db);
  if ((await db.$count(clinics)) === 0) {
    // One transaction, so that an interrupted seed is repeated at the next start.
    await db.transaction((transaction) => seedDemoData({ db: transaction, clock: systemClock }));
  }
  return db;
}

function printInstructions({ publicUrl, invite }) {
  const emailWidth = Math.max(...TEST_LOGINS.map(({ email }) => email.length));
  console.log(`\nSideplate server: ${publicUrl} (database ${DATABASE_NAME})`);
  console.log(`\nTest logins, all with the password "${TEST_PASSWORD}":`);
  for (const { email, description } of TEST_LOGINS) {
    console.log(`  ${email.padEnd(emailWidth)}  ${description}`);
  }
  console.log('\nAny other address creates an account. Its sign-in mail is printed here.');
  if (invite) {
    console.log(`Open invite code: ${invite.code} (${invite.displayName})\n`);
  }
}

await runEntryPoint(async () => {
  const logger = createLogger({ level: process.env.LOG_LEVEL || 'warn' });
  const db = await prepareDatabase(logger);
  const publicUrl = process.env.PUBLIC_URL || `http://${getPublicHost()}:${PORT}`;

  const server = await startServer({
    db,
    logger,
    clock: systemClock,
    mailer: consoleMailer,
    pushSender: createPushSender({ gatewayUrl: process.env.PUSH_GATEWAY_URL, logger }),
    host: HOST,
    port: PORT,
    publicUrl,
    corsOrigin: '*', // Expo chooses the preview's port.
  });
  printInstructions({ publicUrl, invite: await ensureOpenInvite(db, systemClock.now()) });

  await waitForShutdownSignal();
  await server.close();
  await db.$client.end();
});

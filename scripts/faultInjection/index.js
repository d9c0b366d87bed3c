// Sends mixed writes through the app's outbox to a real server process while injecting faults,
// and compares what PostgreSQL stored with what was saved. Options: --writes, --seed.
import { parseArgs } from 'node:util';

import { waitForShutdownSignal } from '../../server/src/common/entryPoint.js';
import { createApp } from './app.js';
import { createJournaledDatabase } from './database.js';
import { createFaultInjector } from './faults.js';
import { waitUntil } from './polling.js';
import { startProxy } from './proxy.js';
import { startServerProcess } from './serverProcess.js';
import { countDefects } from './verification.js';
import { generateWrites } from './workload.js';

// The queue empties after each batch, so faults meet queues of every length up to this one.
const BATCH_SIZE = 25;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      writes: { type: 'string', default: '2000' },
      seed: { type: 'string', default: '1' },
    },
  });
  if (!/^[1-9]\d*$/.test(values.writes)) {
    throw new Error(`--writes must be a positive integer, received "${values.writes}"`);
  }
  return { writeCount: Number(values.writes), seed: values.seed };
}

async function sendWrites(app, writes) {
  for (let index = 0; index < writes.length; index += BATCH_SIZE) {
    await Promise.all(writes.slice(index, index + BATCH_SIZE).map(app.enqueueItem));
    await waitUntil(`an empty queue after write ${index}`, () => app.countItems('pending') === 0);
  }
}

function countWriteTypes(writes) {
  const counts = {};
  for (const name of writes.map(({ recordType, action }) => `${recordType}.${action}`).sort()) {
    counts[name] = (counts[name] ?? 0) + 1;
  }
  return counts;
}

function printCounts(title, counts) {
  console.log(title);
  for (const [name, count] of Object.entries(counts)) {
    console.log(`${String(count).padStart(7)}  ${name}`);
  }
}

/** Appends a function to `cleanupFunctions` for each resource that it acquires. */
async function runFaultInjection(cleanupFunctions) {
  const { writeCount, seed } = parseOptions();
  const database = await createJournaledDatabase();
  cleanupFunctions.push(database.dropDatabase);
  const serverProcess = await startServerProcess(database.serverDatabaseUrl);
  cleanupFunctions.push(serverProcess.killProcess);
  const app = await createApp(database.credentials);
  const injector = createFaultInjector({ seed, database, serverProcess, app });
  const proxy = await startProxy({
    getServerPort: serverProcess.getPort,
    onWrite: injector.injectFault,
  });
  cleanupFunctions.push(proxy.close, app.close, injector.waitForFaults);

  const { profileId, stepId } = database;
  const writes = generateWrites({ seed, writeCount, profileId, stepId });
  await app.startSession(proxy.url);
  await sendWrites(app, writes);
  await injector.waitForFaults();

  const defectCounts = {
    ...countDefects(writes, await database.readStoredData()),
    rejected: app.countItems('rejected'),
  };
  printCounts(`Writes (${writeCount}, seed ${seed})`, countWriteTypes(writes));
  printCounts('Requests, including retries', injector.requestCounts);
  printCounts('Injected faults', injector.faultCounts);
  printCounts('Failed attempts by HTTP status', app.failureCounts);
  printCounts('Defects', defectCounts);
  return Object.values(defectCounts).every((count) => count === 0);
}

/** Rejects on SIGINT, SIGTERM or a failure in the background, so that the cleanup still runs. */
function waitForInterruption() {
  return new Promise((_, reject) => {
    process.on('unhandledRejection', reject);
    waitForShutdownSignal().then((signal) => reject(new Error(`received ${signal}`)));
  });
}

function reportFailure(error) {
  console.error(error.message);
  return false;
}

const cleanupFunctions = [];
const run = Promise.race([runFaultInjection(cleanupFunctions), waitForInterruption()]);
const isSuccessful = await run.catch(reportFailure);
for (const cleanUp of cleanupFunctions.reverse()) {
  await Promise.resolve(cleanUp()).catch(reportFailure);
}
process.exit(isSuccessful ? 0 : 1);

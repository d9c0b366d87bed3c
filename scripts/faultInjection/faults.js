import { setTimeout as sleep } from 'node:timers/promises';

import { getFraction } from '../../server/dev/seed/random.js';

const CYCLE_REQUEST_COUNT = 200;
const FAULT_COUNTS_PER_CYCLE = {
  droppedRequest: 12,
  droppedResponse: 12,
  expiredSession: 2,
  appRestart: 6,
  serverKill: 1,
  databaseDisconnect: 3,
};
// About the duration of a write, so that a fault can fall before, inside or after its transaction.
const MAX_FAULT_DELAY_MS = 15;

/** Shuffles one cycle's faults, so that a run of CYCLE_REQUEST_COUNT writes has each of them. */
function buildCycle(seed, cycleIndex) {
  const faultNames = Object.entries(FAULT_COUNTS_PER_CYCLE).flatMap(([name, count]) =>
    Array(count).fill(name),
  );
  return Array.from({ length: CYCLE_REQUEST_COUNT }, (_, index) => ({
    faultName: faultNames[index],
    sortKey: getFraction(seed, 'fault', cycleIndex, index),
  }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ faultName }) => faultName);
}

function* generateFaultNames(seed) {
  for (let cycleIndex = 0; ; cycleIndex += 1) {
    yield* buildCycle(seed, cycleIndex);
  }
}

/** Returns `injectFault`, the proxy's `onWrite`, which applies a seeded fault to some requests. */
export function createFaultInjector({ seed, database, serverProcess, app }) {
  const faultNames = generateFaultNames(seed);
  const faultCounts = Object.fromEntries(
    Object.keys(FAULT_COUNTS_PER_CYCLE).map((name) => [name, 0]),
  );
  const requestCounts = { http: 0, socket: 0 };
  const faultResults = [];

  async function runDuringRequest(runFault) {
    await sleep(getFraction(seed, 'delay', faultResults.length) * MAX_FAULT_DELAY_MS);
    await runFault();
  }

  const faults = {
    droppedRequest: ({ dropRequest }) => dropRequest(),
    droppedResponse: ({ dropResponse }) => dropResponse(),
    expiredSession: database.deleteSessions,
    appRestart: () => runDuringRequest(app.restart),
    serverKill: () => runDuringRequest(serverProcess.killAndRestart),
    databaseDisconnect: () => runDuringRequest(database.terminateServerConnections),
  };

  function injectFault(request) {
    const faultName = faultNames.next().value;
    requestCounts[request.transport] += 1;
    if (faultName) {
      faultCounts[faultName] += 1;
      faultResults.push(faults[faultName](request));
    }
  }

  return {
    injectFault,
    faultCounts,
    requestCounts,
    waitForFaults: () => Promise.all(faultResults),
  };
}

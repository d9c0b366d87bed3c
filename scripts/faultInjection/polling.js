import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 120_000;

/** Resolves to the first truthy result of `getResult`. `description` names it in a timeout error. */
export async function waitUntil(description, getResult) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`timeout after ${TIMEOUT_MS} ms waiting for ${description}`);
}

/** Resolves to the body of a 2xx response, so that a factory fails where its request does. */
export async function getSuccessBody(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 300) {
    throw new Error(`expected a 2xx response, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Returns `[status, code]`, so that one assertion checks both. */
export function getFailure(response) {
  return [response.status, response.body.error?.code];
}

export function listSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}

export function runInParallel(taskCount, runTask) {
  return Promise.all(Array.from({ length: taskCount }, () => runTask()));
}

/** For many requests: in parallel, they can exceed the pool's timeout on a slow machine. */
export async function runInSequence(taskCount, runTask) {
  for (let index = 0; index < taskCount; index += 1) {
    await runTask();
  }
}

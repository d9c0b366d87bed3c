/** Returns `[status, code]`, so that one assertion checks both. */
export function getFailure(response) {
  return [response.status, response.body.error?.code];
}

export function listSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}

export function runInParallel(taskCount, runTask) {
  return Promise.all(Array.from({ length: taskCount }, (_, index) => runTask(index)));
}

/** `runExclusive(task)` runs async tasks one at a time, in call order, and returns each result. */
export function createMutex() {
  let lastTask = Promise.resolve();

  return {
    runExclusive(task) {
      const result = lastTask.then(task);
      // The caller receives the rejection through `result`; the next task runs regardless.
      lastTask = result.catch(() => {});
      return result;
    },
  };
}

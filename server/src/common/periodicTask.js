/** Runs `runTask` every `intervalMs` and logs its failures. Returns a function that stops it. */
export function startPeriodicTask({ name, intervalMs, logger }, runTask) {
  const timer = setInterval(async () => {
    try {
      await runTask();
    } catch (error) {
      logger.error({ error, task: name }, 'periodic task failed');
    }
  }, intervalMs);

  return () => clearInterval(timer);
}

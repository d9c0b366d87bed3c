import { startProductionServer } from '../../server/bench/serverProcess.js';
import { createMutex } from '../../src/utils/mutex.js';

/** Runs the production entry point in a child process. `getPort` returns null while it is down. */
export async function startServerProcess(databaseUrl) {
  const mutex = createMutex();
  let instance = await startProductionServer(databaseUrl);

  async function killInstance() {
    const killedInstance = instance;
    instance = null;
    await killedInstance?.killProcess();
  }

  function killAndRestart() {
    return mutex.runExclusive(async () => {
      await killInstance();
      instance = await startProductionServer(databaseUrl);
    });
  }

  return {
    getPort: () => instance?.port ?? null,
    killAndRestart,
    killProcess: () => mutex.runExclusive(killInstance),
  };
}

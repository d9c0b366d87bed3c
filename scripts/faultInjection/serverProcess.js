import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { createMutex } from '../../src/utils/mutex.js';

const ENTRY_PATH = fileURLToPath(new URL('../../server/src/index.js', import.meta.url));

async function spawnServer(databaseUrl) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      // Required settings that the run never uses, because the app signs in by password.
      SMTP_URL: 'smtp://smtp.invalid',
      MAIL_FROM: 'no-reply@example.org',
      PUBLIC_URL: 'https://sideplate.example.org',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('server listening')) {
        resolve(JSON.parse(line).port);
      }
    });
    exit.then(([exitCode]) => reject(new Error(`the server exited with status ${exitCode}`)));
  });

  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }

  return { getPort: () => (child.killed ? null : port), killProcess };
}

/** Runs the production entry point in a child process. `getPort` returns null while it is down. */
export async function startServerProcess(databaseUrl) {
  const mutex = createMutex();
  let instance = await spawnServer(databaseUrl);

  function killAndRestart() {
    return mutex.runExclusive(async () => {
      await instance.killProcess();
      instance = await spawnServer(databaseUrl);
    });
  }

  return {
    getPort: () => instance.getPort(),
    killAndRestart,
    killProcess: () => mutex.runExclusive(() => instance.killProcess()),
  };
}

import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const ADMIN_PATH = fileURLToPath(new URL('../../src/cli/admin.js', import.meta.url));

/** Runs the command line on the database of `server`. Resolves to `{ exitCode, stdout, stderr }`. */
export function runAdminCommand(server, commandArguments, variables) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl, ...variables };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [ADMIN_PATH, ...commandArguments],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

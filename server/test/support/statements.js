import pg from 'pg';
import { vi } from 'vitest';

/** Resolves to the number of SQL statements that Drizzle sends while `runTask` runs. */
export async function countStatements(runTask) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await runTask();
    // The Socket.IO adapter sends heartbeats and cleanups on a timer, as SQL strings.
    return querySpy.mock.calls.filter(([query]) => typeof query !== 'string').length;
  } finally {
    querySpy.mockRestore();
  }
}

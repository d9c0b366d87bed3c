import { sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';

/** Resolves to a connection with an open transaction, which is closed when the test ends. */
export async function beginTransaction(server) {
  const connection = await server.db.$client.connect();
  onTestFinished(() => connection.release(true));
  await connection.query('begin');
  return connection;
}

async function countLockWaits(server) {
  const { rowCount } = await server.db.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

export async function waitForBlockedStatements(server, statementCount) {
  await expect.poll(() => countLockWaits(server)).toBe(statementCount);
}

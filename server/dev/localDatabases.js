import { sql } from 'drizzle-orm';
import { createLogger } from '../src/common/logger.js';
import { createDatabase, requireConnection } from '../src/db/database.js';

const MAINTENANCE_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

/** Connects to the database of DATABASE_URL, which is used only to create and drop others. */
export async function withMaintenanceDatabase(runQueries) {
  const db = createDatabase({ databaseUrl: MAINTENANCE_DATABASE_URL, logger: createLogger() });
  try {
    await requireConnection(db);
    return await runQueries(db);
  } finally {
    await db.$client.end();
  }
}

/** Creates `databaseName` on the server of DATABASE_URL unless it exists, and returns its URL. */
export async function ensureLocalDatabase(databaseName) {
  await withMaintenanceDatabase(async (db) => {
    const { rowCount } = await db.execute(
      sql`select 1 from pg_database where datname = ${databaseName}`,
    );
    if (rowCount === 0) {
      await db.execute(
        sql`create database ${sql.identifier(databaseName)} template template0 encoding 'UTF8'`,
      );
    }
  });
  const databaseUrl = new URL(MAINTENANCE_DATABASE_URL);
  databaseUrl.pathname = databaseName;
  return databaseUrl.href;
}

export async function dropLocalDatabase(databaseName) {
  await withMaintenanceDatabase((db) =>
    db.execute(sql`drop database ${sql.identifier(databaseName)} with (force)`),
  );
}

import { randomBytes } from 'node:crypto';
import { dropLocalDatabase, ensureLocalDatabase } from '../../dev/localDatabases.js';
import { createDatabase, migrateDatabase } from '../../src/db/database.js';

/** Creates a migrated database with a unique name, so that several runs can share one server. */
export async function createTestDatabase(logger) {
  const databaseName = `sideplate_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = await ensureLocalDatabase(databaseName);
  const db = createDatabase({ databaseUrl, logger });
  await migrateDatabase(db);

  async function dropDatabase() {
    await db.$client.end();
    await dropLocalDatabase(databaseName);
  }

  return { db, databaseName, databaseUrl, dropDatabase };
}

import { runEntryPoint } from '../common/entryPoint.js';
import { createLogger } from '../common/logger.js';
import { loadDatabaseUrl } from '../config.js';
import { createDatabase, migrateDatabase, requireConnection } from '../db/database.js';

await runEntryPoint(async () => {
  const db = createDatabase({ databaseUrl: loadDatabaseUrl(process.env), logger: createLogger() });
  await requireConnection(db);
  await migrateDatabase(db);
  await db.$client.end();
  console.log('The database schema is up to date.');
});

import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { ConfigError } from '../config.js';

const MAX_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const UNDEFINED_TABLE_CODE = '42P01';
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/**
 * An `error` event without a listener crashes the process, and the pool listens only to idle
 * clients. A broken client is also released here, because Drizzle leaks it when BEGIN fails.
 */
function handleConnectionErrors(pool, logger) {
  const acquiredClients = new WeakSet();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_, client) => acquiredClients.delete(client));
  pool.on('error', () => {}); // Logged by the client's listener.
  pool.on('connect', (client) => {
    client.on('error', (error) => {
      logger.warn({ error }, 'database connection lost');
      if (acquiredClients.has(client)) {
        client.release(error);
        client.release = () => {}; // The owner's later release would throw.
      }
    });
  });
}

/** Connects on first use. Close it with `db.$client.end()`. */
export function createDatabase({ databaseUrl, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    // Dates arrive as text, and any other style would be misread without an error.
    onConnect: (client) => client.query('set DateStyle = ISO'),
    max: MAX_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  handleConnectionErrors(pool, logger);
  return drizzle({ client: pool });
}

/** Throws a ConfigError that says what to set when PostgreSQL is unreachable. */
export async function requireConnection(db) {
  try {
    await db.$client.query('select 1');
  } catch (error) {
    throw new ConfigError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`,
    );
  }
}

export async function migrateDatabase(db) {
  await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
}

async function countAppliedMigrations(db) {
  try {
    const { rowCount } = await db.$client.query('select 1 from drizzle.__drizzle_migrations');
    return rowCount;
  } catch (error) {
    if (error.code === UNDEFINED_TABLE_CODE) {
      return 0;
    }
    throw error;
  }
}

/** Throws a ConfigError when a migration is pending. */
export async function requireCurrentSchema(db) {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  if ((await countAppliedMigrations(db)) < migrations.length) {
    throw new ConfigError('The database has pending migrations. Run "npm run migrate".');
  }
}

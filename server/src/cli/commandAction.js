import { ApiError } from '../common/apiError.js';
import { systemClock } from '../common/clock.js';
import { createLogger } from '../common/logger.js';
import { OperatorError } from '../common/operatorError.js';
import { loadDatabaseUrl } from '../config.js';
import { createDatabase, requireConnection } from '../db/database.js';

const UNDEFINED_TABLE_CODE = '42P01';

/** Returns the message for an error that the operator can correct, and otherwise undefined. */
function describeOperatorError(error) {
  if (error.cause?.code === UNDEFINED_TABLE_CODE) {
    return 'The database schema is missing. Run `npm run migrate` first.';
  }
  const isFileError = 'syscall' in error;
  const isExpected = error instanceof OperatorError || error instanceof ApiError || isFileError;
  return isExpected ? error.message : undefined;
}

/**
 * Returns a commander action that connects to the database, calls
 * `runCommand({ db, clock, logger }, ...arguments, options)` and prints the text that it returns.
 */
export function createCommandAction(runCommand) {
  return async function handleCommand(...actionArguments) {
    const logger = createLogger({ destination: process.stderr });
    const db = createDatabase({ databaseUrl: loadDatabaseUrl(process.env), logger });
    await requireConnection(db);

    try {
      console.log(await runCommand({ db, clock: systemClock, logger }, ...actionArguments));
    } catch (error) {
      const message = describeOperatorError(error);
      if (!message) {
        throw error;
      }
      console.error(`error: ${message}`);
      process.exitCode = 1;
    } finally {
      await db.$client.end();
    }
  };
}

import { ApiError } from '../common/apiError.js';
import { systemClock } from '../common/clock.js';
import { createLogger } from '../common/logger.js';
import { OperatorError } from '../common/operatorError.js';
import { loadDatabaseUrl } from '../config.js';
import { createDatabase, requireConnection, requireCurrentSchema } from '../db/database.js';

function isCorrectableByOperator(error) {
  const isFileError = 'syscall' in error;
  return error instanceof OperatorError || error instanceof ApiError || isFileError;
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
    await requireCurrentSchema(db);

    try {
      console.log(await runCommand({ db, clock: systemClock, logger }, ...actionArguments));
    } catch (error) {
      if (!isCorrectableByOperator(error)) {
        throw error;
      }
      console.error(`error: ${error.message}`);
      process.exitCode = 1;
    } finally {
      await db.$client.end();
    }
  };
}

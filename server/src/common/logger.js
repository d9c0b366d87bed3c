import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import pino from 'pino';

/** Drizzle quotes bound values, PostgreSQL quotes rejected input, and SMTP quotes the recipient. */
function canContainUserData(error) {
  return (
    error instanceof DrizzleQueryError || error instanceof pg.DatabaseError || 'response' in error
  );
}

function listStackFrames(error) {
  return (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line.startsWith('at '));
}

/** Copies an allowlist of properties, because `params` and `detail` contain health data. */
function serializeError(error) {
  if (!(error instanceof Error)) {
    return undefined;
  }
  return {
    type: error.constructor.name,
    message: canContainUserData(error) ? undefined : error.message,
    code: error.code,
    responseCode: error.responseCode,
    constraint: error.constraint,
    query: error.query,
    stack: listStackFrames(error),
    cause: serializeError(error.cause),
  };
}

/**
 * Log errors as `logger.error({ error }, 'message')`. Always pass the message string: without one,
 * pino can use the error's own message.
 */
export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { error: serializeError, err: serializeError } }, destination);
}

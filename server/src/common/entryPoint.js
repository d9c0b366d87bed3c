import { ConfigError } from '../config.js';
import { createLogger } from './logger.js';

/** Exits with status 1. A ConfigError prints as one line; any other goes through the logger. */
export function exitWithError(error) {
  if (error instanceof ConfigError) {
    console.error(error.message);
  } else {
    createLogger({ destination: process.stderr }).fatal({ error }, 'program failed');
  }
  process.exit(1);
}

export async function runEntryPoint(runProgram) {
  try {
    await runProgram();
  } catch (error) {
    exitWithError(error);
  }
}

/** Resolves on the first SIGINT or SIGTERM. npm forwards Ctrl-C, so repeats are ignored. */
export function waitForShutdownSignal() {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

// Preloaded into a server process, where SIGUSR2 then causes an unhandled rejection.
import { DrizzleQueryError } from 'drizzle-orm';

process.on('SIGUSR2', () => Promise.reject(new DrizzleQueryError('select $1', ['MARKER'])));

import { withMaintenanceDatabase } from '../../dev/localDatabases.js';
import { runEntryPoint } from '../../src/common/entryPoint.js';

/** Ends the run with one line when PostgreSQL is unreachable, instead of failing every file. */
export async function setup() {
  await runEntryPoint(() => withMaintenanceDatabase(() => {}));
}

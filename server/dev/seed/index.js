import { hashSecret } from '../../src/auth/secrets.js';
import * as schema from '../../src/db/schema/index.js';
import { importProviders } from '../../src/providers/importProviders.js';
import { importResources } from '../../src/resources/importResources.js';
import { buildUserRows, CLINIC } from './accounts.js';
import { createCalendar } from './calendar.js';
import { buildEntryRows } from './entryRows.js';
import { PATIENTS } from './patients/index.js';
import { buildPlanRows } from './planRows.js';
import { PLAN_TEMPLATE } from './planTemplate.js';
import { buildProfileRows } from './profileRows.js';
import { buildProviders } from './providers.js';
import { TEST_PASSWORD } from './testLogins.js';
import { insertThreads } from './threads.js';

/** The keys of `rowsByTable` are exports of the schema, in foreign key order. */
async function insertRows(db, rowsByTable) {
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    if (rows.length > 0) {
      await db.insert(schema[tableName]).values(rows);
    }
  }
}

/** Fills an empty database with a fictional clinic whose history ends today. */
export async function seedDemoData({ db, clock }) {
  const calendar = createCalendar(clock);
  const passwordHash = await hashSecret(TEST_PASSWORD);

  await insertRows(db, {
    clinics: [CLINIC],
    users: buildUserRows(passwordHash),
    planTemplates: [{ ...PLAN_TEMPLATE, createdAt: calendar.getInstant(35, '16:20') }],
  });
  for (const patient of PATIENTS) {
    await insertRows(db, {
      ...buildProfileRows(patient, calendar),
      ...buildPlanRows(patient, calendar),
      ...buildEntryRows(patient, calendar),
    });
  }
  await insertThreads(db, PATIENTS, calendar);
  await importProviders(db, buildProviders());
  await importResources({ db, clock });
}

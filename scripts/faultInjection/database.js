import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { hashSecret } from '../../server/src/auth/secrets.js';
import { systemClock } from '../../server/src/common/clock.js';
import { createLogger } from '../../server/src/common/logger.js';
import { saveDraft } from '../../server/src/plans/drafts.js';
import { publishDraft } from '../../server/src/plans/publishing.js';
import { createActiveProfile, createFamilyClient } from '../../server/test/support/factories.js';
import { buildDraft, buildStep } from '../../server/test/support/recordFactories.js';
import { createTestDatabase } from '../../server/test/support/testDatabase.js';

const SERVER_APPLICATION_NAME = 'fault_injection_server';

/** Creates a caregiver with a password, and their profile with a plan of one step. */
async function seedDatabase(db) {
  const server = { db, clock: systemClock };
  const password = randomUUID();
  const family = await createFamilyClient(server, { passwordHash: await hashSecret(password) });
  const { profile, clinician } = await createActiveProfile(server, { family });

  const change = { user: clinician.user, now: new Date(), timeZone: profile.timeZone };
  const draftRequest = buildDraft(profile, { steps: [buildStep()] });
  const { profileId, revision } = await saveDraft(db, { ...change, request: draftRequest });
  const plan = await publishDraft(db, { ...change, request: { profileId, revision } });
  return {
    credentials: { email: family.user.email, password },
    profileId,
    stepId: plan.steps[0].id,
  };
}

/** Creates a temporary database on the PostgreSQL server of DATABASE_URL. */
export async function createJournaledDatabase() {
  const { db, databaseUrl, dropDatabase } = await createTestDatabase(createLogger());
  const pool = db.$client;
  await pool.query(await readFile(new URL('./journal.sql', import.meta.url), 'utf8'));
  const serverDatabaseUrl = new URL(databaseUrl);
  serverDatabaseUrl.searchParams.set('application_name', SERVER_APPLICATION_NAME);

  function terminateServerConnections() {
    return pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = $1`,
      [SERVER_APPLICATION_NAME],
    );
  }

  async function readStoredData() {
    const versions = await pool.query('select content from row_versions order by sequence');
    const liveRecords = await pool.query('select id, fields from live_records');
    return { rowVersions: versions.rows.map((row) => row.content), liveRecords: liveRecords.rows };
  }

  return {
    ...(await seedDatabase(db)),
    serverDatabaseUrl: serverDatabaseUrl.href,
    deleteSessions: () => pool.query('delete from sessions'),
    terminateServerConnections,
    readStoredData,
    dropDatabase,
  };
}

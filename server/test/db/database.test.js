import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createActiveProfile } from '../support/factories.js';
import { createMealLog } from '../support/recordFactories.js';
import { startSecondInstance, useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('createDatabase', () => {
  it("reads dates and timestamps regardless of the database's DateStyle and TimeZone", async () => {
    const database = sql.identifier(server.databaseName);
    await server.db.execute(sql`alter database ${database} set DateStyle = 'SQL, DMY'`);
    await server.db.execute(sql`alter database ${database} set TimeZone = 'Asia/Kathmandu'`);
    const { profile, family } = await createActiveProfile(await startSecondInstance(server));

    const mealLog = await createMealLog(family, profile);

    expect(mealLog).toMatchObject({ date: '2027-01-13', recordedAt: '2027-01-13T12:00:00.000Z' });
  });
});

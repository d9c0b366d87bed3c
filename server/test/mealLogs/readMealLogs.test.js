import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/db/schema/index.js';
import { addMember, createActiveProfile } from '../support/factories.js';
import { createMealLog, listMealLogs } from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('GET /meal-logs', () => {
  it('orders by date, then by recordedAt, newest first', async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    await createMealLog(family, profile, { mealType: 'lunch', recordedAt: '2027-01-13T11:00:00Z' });
    await createMealLog(family, profile, { mealType: 'dinner', date: '2027-01-12' });
    await createMealLog(family, profile, { mealType: 'snack', recordedAt: '2027-01-13T09:00:00Z' });

    const items = await listMealLogs(clinician, profile);

    expect(items.map((item) => item.mealType)).toEqual(['lunch', 'snack', 'dinner']);
  });

  it('pages meals with equal recordedAt without a gap or a duplicate', async () => {
    const { profile, family } = await createActiveProfile(server);
    await Promise.all([1, 2, 3].map((calmness) => createMealLog(family, profile, { calmness })));
    const query = { profileId: profile.id, limit: 2 };

    const { body: firstPage } = await family.get('/meal-logs', query);
    const { body: lastPage } = await family.get('/meal-logs', {
      ...query,
      cursor: firstPage.nextCursor,
    });

    const items = [...firstPage.items, ...lastPage.items];
    expect(items.map((item) => item.calmness).sort()).toEqual([1, 2, 3]);
    expect(lastPage.nextCursor).toBeNull();
  });

  it("lists a deleted account's meals without an author", async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const family = await addMember(server, profile, { name: 'Sam' });
    await createMealLog(family, profile);
    await server.db.delete(users).where(eq(users.id, family.user.id));

    const items = await listMealLogs(clinician, profile);

    expect(items).toMatchObject([{ createdBy: null, authorName: null }]);
  });

  it('returns 403 for another family', async () => {
    const { profile } = await createActiveProfile(server);
    const other = await createActiveProfile(server);

    const response = await other.family.get('/meal-logs', { profileId: profile.id });

    expect(response.status).toBe(403);
  });
});

describe('GET /meal-logs/{id}', () => {
  it('returns the meal to a clinician of the profile', async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const mealLog = await createMealLog(family, profile);

    const response = await clinician.get(`/meal-logs/${mealLog.id}`);

    expect(response.body).toEqual(mealLog);
  });

  it('returns 404 for a deleted meal', async () => {
    const { profile, family } = await createActiveProfile(server);
    const mealLog = await createMealLog(family, profile);
    await family.delete(`/meal-logs/${mealLog.id}`);

    const response = await family.get(`/meal-logs/${mealLog.id}`);

    expect(response.status).toBe(404);
  });

  it('returns 403 for another family', async () => {
    const { profile, family } = await createActiveProfile(server);
    const mealLog = await createMealLog(family, profile);
    const other = await createActiveProfile(server);

    const response = await other.family.get(`/meal-logs/${mealLog.id}`);

    expect(response.status).toBe(403);
  });
});

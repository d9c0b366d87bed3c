import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { foods, mealFoods, mealLogs } from '../../src/db/schema/index.js';
import { addMember, createActiveProfile } from '../support/factories.js';
import { buildMealLog, createMealLog, listMealLogs } from '../support/recordFactories.js';
import { listSortedStatuses, runInParallel } from '../support/responses.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const LATER_RECORDED_AT = '2027-01-13T12:05:00Z';

async function createProfileWithMeal() {
  const { profile, clinician, family } = await createActiveProfile(server);
  const request = buildMealLog(profile);
  const mealLog = await createMealLog(family, profile, request);
  return { profile, clinician, family, request, mealLog };
}

function editMealLog(client, request, overrides) {
  return client.put(`/meal-logs/${request.id}`, {
    ...request,
    recordedAt: LATER_RECORDED_AT,
    ...overrides,
  });
}

describe('a repeated write', () => {
  it.each([
    ['an equal', '2027-01-13T12:00:00Z'],
    ['an older', '2027-01-13T11:59:59Z'],
    ['an equal instant in another offset as', '2027-01-13T21:00:00+09:00'],
  ])('returns 200 with the stored meal for %s recordedAt', async (_, recordedAt) => {
    const { family, request, mealLog } = await createProfileWithMeal();

    const response = await family.post('/meal-logs', { ...request, calmness: 1, recordedAt });

    expect(response).toMatchObject({ status: 200, body: mealLog });
  });

  it('creates one meal for concurrent requests with the same id', async () => {
    const { profile, family } = await createActiveProfile(server);
    const request = buildMealLog(profile);

    const responses = await runInParallel(4, () => family.post('/meal-logs', request));

    expect(listSortedStatuses(responses)).toEqual([200, 200, 200, 201]);
    expect(await listMealLogs(family, profile)).toMatchObject([{ foods: [{ name: 'Pasta' }] }]);
  });

  it('does not recreate a typed food that was renamed', async () => {
    const { profile, clinician, family, request, mealLog } = await createProfileWithMeal();
    await clinician.patch(`/foods/${mealLog.foods[0].foodId}`, { name: 'Penne' });

    await family.post('/meal-logs', request);

    expect(await server.db.$count(foods, eq(foods.profileId, profile.id))).toBe(1);
  });
});

describe('PUT /meal-logs/{id}', () => {
  it('replaces the fields and foods when recordedAt is newer', async () => {
    const { family, request } = await createProfileWithMeal();

    const response = await editMealLog(family, request, {
      mealType: 'dinner',
      foods: [{ freeName: 'Rice', level: 3 }],
    });

    expect(response).toMatchObject({
      status: 200,
      body: { mealType: 'dinner', foods: [{ name: 'Rice', level: 3 }] },
    });
  });

  it('clears an omitted note', async () => {
    const { profile, family } = await createActiveProfile(server);
    const { id } = await createMealLog(family, profile, { note: 'Sat with us' });

    const response = await editMealLog(family, buildMealLog(profile, { id }));

    expect(response.body.note).toBeNull();
  });

  it('copies a changed date to the meal foods', async () => {
    const { family, request } = await createProfileWithMeal();

    await editMealLog(family, request, { date: '2027-01-11' });

    const rows = await server.db
      .select()
      .from(mealFoods)
      .where(eq(mealFoods.mealLogId, request.id));
    expect(rows).toMatchObject([{ date: '2027-01-11' }]);
  });

  it('creates the meal when it arrives before its POST, which then changes nothing', async () => {
    const { profile, family } = await createActiveProfile(server);
    const request = buildMealLog(profile);

    const response = await editMealLog(family, request, { calmness: 2 });
    await family.post('/meal-logs', request);

    expect(response.status).toBe(201);
    expect(await listMealLogs(family, profile)).toMatchObject([{ calmness: 2 }]);
  });

  it('keeps only the newest of concurrent writes', async () => {
    const { profile, family } = await createActiveProfile(server);
    const request = buildMealLog(profile);

    await Promise.all(
      [1, 3, 5, 4, 2].map((minute) =>
        editMealLog(family, request, {
          calmness: minute,
          foods: [{ freeName: `Food ${minute}`, level: 1 }],
          recordedAt: `2027-01-13T12:0${minute}:00Z`,
        }),
      ),
    );

    expect(await listMealLogs(family, profile)).toMatchObject([
      { calmness: 5, foods: [{ name: 'Food 5' }] },
    ]);
  });

  it('returns 400 when the ids in the path and the body differ', async () => {
    const { family, request } = await createProfileWithMeal();

    const response = await editMealLog(family, request, { id: randomUUID() });

    expect(response.status).toBe(400);
  });

  it("returns 403 for another member's meal and leaves it unchanged", async () => {
    const { profile, family, request, mealLog } = await createProfileWithMeal();
    const otherMember = await addMember(server, profile);

    const response = await editMealLog(otherMember, request, { calmness: 1 });

    expect(response.status).toBe(403);
    expect(await listMealLogs(family, profile)).toEqual([mealLog]);
  });

  it("returns 403 when the id belongs to the author's meal in another profile", async () => {
    const { family, request } = await createProfileWithMeal();
    const sibling = await createActiveProfile(server, { family });

    const response = await editMealLog(family, request, { profileId: sibling.profile.id });

    expect(response.status).toBe(403);
  });
});

describe('DELETE /meal-logs/{id}', () => {
  it('removes the meal from the list and keeps its row', async () => {
    const { profile, family, request } = await createProfileWithMeal();

    await family.delete(`/meal-logs/${request.id}`);

    const rows = await server.db.select().from(mealLogs).where(eq(mealLogs.id, request.id));
    expect(await listMealLogs(family, profile)).toEqual([]);
    expect(rows).toMatchObject([{ deletedAt: new Date('2027-01-13T12:00:00Z') }]);
  });

  it('returns 204 for a repeat', async () => {
    const { family, request } = await createProfileWithMeal();
    await family.delete(`/meal-logs/${request.id}`);

    const response = await family.delete(`/meal-logs/${request.id}`);

    expect(response.status).toBe(204);
  });

  it('wins over a later write with a newer recordedAt', async () => {
    const { profile, family, request } = await createProfileWithMeal();
    await family.delete(`/meal-logs/${request.id}`);

    const response = await editMealLog(family, request);

    expect(response.status).toBe(200);
    expect(await listMealLogs(family, profile)).toEqual([]);
  });

  it('wins when it arrives before the first write', async () => {
    const { profile, family } = await createActiveProfile(server);
    const id = randomUUID();
    await family.delete(`/meal-logs/${id}`);

    await createMealLog(family, profile, { id });

    expect(await listMealLogs(family, profile)).toEqual([]);
  });

  it('wins over a concurrent first write', async () => {
    const { profile, family } = await createActiveProfile(server);
    const ids = Array.from({ length: 10 }, () => randomUUID());

    await Promise.all(
      ids.flatMap((id) => [
        createMealLog(family, profile, { id }),
        family.delete(`/meal-logs/${id}`),
      ]),
    );

    expect(await listMealLogs(family, profile)).toEqual([]);
  });

  it("does not affect another member's later first write with the same id", async () => {
    const { profile, family } = await createActiveProfile(server);
    const otherMember = await addMember(server, profile);
    const id = randomUUID();
    await otherMember.delete(`/meal-logs/${id}`);

    await createMealLog(family, profile, { id });

    expect(await listMealLogs(family, profile)).toMatchObject([{ id }]);
  });

  it("returns 403 for another member's meal", async () => {
    const { profile, request } = await createProfileWithMeal();
    const otherMember = await addMember(server, profile);

    const response = await otherMember.delete(`/meal-logs/${request.id}`);

    expect(response.status).toBe(403);
  });
});

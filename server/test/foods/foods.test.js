import { describe, expect, it } from 'vitest';
import { createActiveProfile } from '../support/factories.js';
import { createFood, createMealLog, listMealLogs } from '../support/recordFactories.js';
import { getFailure } from '../support/responses.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('POST /foods', () => {
  it('returns 201 with the trimmed name of a new food', async () => {
    const { profile, clinician } = await createActiveProfile(server);

    const response = await clinician.post('/foods', { profileId: profile.id, name: ' Carrot ' });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: expect.any(String),
      profileId: profile.id,
      name: 'Carrot',
    });
  });

  it.each(['crème brûlée', 'CREME BRULEE', ' Crème \u00a0 brûlée', 'Cre\u0300me brûlée'])(
    'returns the existing food for %j',
    async (name) => {
      const { profile, clinician } = await createActiveProfile(server);
      const food = await createFood(clinician, profile, 'Crème brûlée');

      const response = await clinician.post('/foods', { profileId: profile.id, name });

      expect(response).toMatchObject({ status: 200, body: { id: food.id, name: 'Crème brûlée' } });
    },
  );

  it('creates one food for concurrent requests with the same name', async () => {
    const { profile, clinician } = await createActiveProfile(server);

    const foods = await Promise.all(
      ['Pea', 'pea', 'PEA'].map((name) => createFood(clinician, profile, name)),
    );

    expect(new Set(foods.map((food) => food.id)).size).toBe(1);
  });

  it('creates separate foods for two profiles', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const other = await createActiveProfile(server, { clinician });
    const food = await createFood(clinician, profile, 'Carrot');

    const otherFood = await createFood(clinician, other.profile, 'Carrot');

    expect(otherFood.id).not.toBe(food.id);
  });

  it.each(['', '  ', '\u0301', 'a'.repeat(81)])('returns 400 for the name %j', async (name) => {
    const { profile, clinician } = await createActiveProfile(server);

    const response = await clinician.post('/foods', { profileId: profile.id, name });

    expect(response.status).toBe(400);
  });

  it('accepts the name with the longest normalized form', async () => {
    const { profile, clinician } = await createActiveProfile(server);

    const response = await clinician.post('/foods', {
      profileId: profile.id,
      name: '\ufdfa'.repeat(80),
    });

    expect(response.status).toBe(201);
  });
});

describe('PATCH /foods/{id}', () => {
  it('renames the food in existing meals', async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const mealLog = await createMealLog(family, profile, {
      foods: [{ freeName: 'carot', level: 1 }],
    });

    await clinician.patch(`/foods/${mealLog.foods[0].foodId}`, { name: 'Carrot' });

    expect(await listMealLogs(family, profile)).toMatchObject([{ foods: [{ name: 'Carrot' }] }]);
  });

  it('accepts a name that differs only in case', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const food = await createFood(clinician, profile, 'carrot');

    const response = await clinician.patch(`/foods/${food.id}`, { name: 'Carrot' });

    expect(response).toMatchObject({ status: 200, body: { id: food.id, name: 'Carrot' } });
  });

  it('returns 409 when the name matches another food of the profile', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    await createFood(clinician, profile, 'Carrot');
    const food = await createFood(clinician, profile, 'carot');

    const response = await clinician.patch(`/foods/${food.id}`, { name: 'CARROT' });

    expect(getFailure(response)).toEqual([409, 'food_name_taken']);
  });

  it('returns 403 for a member', async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const food = await createFood(clinician, profile, 'Carrot');

    const response = await family.patch(`/foods/${food.id}`, { name: 'Pea' });

    expect(response.status).toBe(403);
  });
});

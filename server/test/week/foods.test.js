import { describe, expect, it } from 'vitest';
import {
  completeStep,
  createPatient,
  getWeek,
  logLevels,
  publishCategoryAt,
} from '../support/progressFactories.js';
import { buildMealLog, createMealLog } from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

// The current week starts on 2027-01-07, and the previous week on 2026-12-31.
const server = useTestServer();

describe('GET /week foods', () => {
  it('treats the typed "Carrot " and the picked "carrot" as one food', async () => {
    const patient = await createPatient(server);
    const { clinician, family, profile, food } = patient;
    await clinician.patch(`/foods/${food.id}`, { profileId: profile.id, name: 'carrot' });
    await logLevels(patient, 'Carrot ', { '2027-01-06': 1 });
    await createMealLog(family, profile, {
      date: '2027-01-07',
      foods: [{ foodId: food.id, level: 3 }],
    });

    const week = await getWeek(patient);

    expect(week.levelIncreases).toEqual([
      { foodId: food.id, name: 'carrot', previousMaxLevel: 1, maxLevel: 3 },
    ]);
  });

  it.each([
    ['a rise from level 0', { '2026-12-31': 0, '2027-01-13': 1 }, 1, 0],
    ['an equal best level', { '2027-01-02': 3, '2027-01-05': 1, '2027-01-12': 3 }, 0, 0],
    ['a lower best level', { '2027-01-05': 4, '2027-01-12': 2 }, 0, 0],
    ['a level only in the previous week', { '2027-01-06': 2 }, 0, 0],
    ['a first level of 0', { '2027-01-12': 0 }, 0, 1],
    ['a baseline before the previous week', { '2026-12-30': 1, '2027-01-12': 4 }, 0, 1],
  ])(
    'classifies %s',
    async (_, levelByDate, expectedIncreaseCount, expectedWithoutBaselineCount) => {
      const patient = await createPatient(server);
      await logLevels(patient, 'Carrot', levelByDate);

      const week = await getWeek(patient);

      expect(week.levelIncreases).toHaveLength(expectedIncreaseCount);
      expect(week.foodsWithoutBaseline).toHaveLength(expectedWithoutBaselineCount);
    },
  );

  it('lists a typed food without a baseline, but not a safe food', async () => {
    const patient = await createPatient(server);
    await publishCategoryAt(server, patient, '2027-01-01', 'safe');
    await logLevels(patient, 'Carrot', { '2027-01-12': 5 });
    await logLevels(patient, 'Banana', { '2027-01-12': 1 });

    const week = await getWeek(patient);

    expect(week.foodsWithoutBaseline).toEqual([
      { foodId: expect.any(String), name: 'Banana', maxLevel: 1 },
    ]);
  });

  it('returns the best level of each day from meals and done practice', async () => {
    const patient = await createPatient(server);
    await logLevels(patient, 'Carrot', { '2027-01-07': 0, '2027-01-09': 1, '2027-01-11': 4 });
    await completeStep(patient, '2027-01-09', { levelReached: 2 });
    await completeStep(patient, '2027-01-11', { levelReached: 3 });
    await completeStep(patient, '2027-01-12', { state: 'skipped', levelReached: 5 });
    await completeStep(patient, '2027-01-13', { levelReached: null });

    const week = await getWeek(patient);

    expect(week.foodLevels).toEqual([
      {
        foodId: patient.food.id,
        name: 'Carrot',
        category: 'explore',
        targetLevel: 3,
        dailyMaxLevels: [0, null, 2, null, 4, null, null],
      },
    ]);
  });

  it('counts only the new date, level and calmness of an edited meal', async () => {
    const patient = await createPatient(server);
    const [{ id }] = await logLevels(patient, 'Carrot', { '2027-01-13': 5 });
    await patient.family.put(
      `/meal-logs/${id}`,
      buildMealLog(patient.profile, {
        id,
        date: '2027-01-12',
        calmness: 1,
        foods: [{ freeName: 'Carrot', level: 2 }],
        recordedAt: '2027-01-13T12:05:00Z',
      }),
    );

    const week = await getWeek(patient);

    expect(week.foodLevels[0].dailyMaxLevels).toEqual([null, null, null, null, null, 2, null]);
    expect(week.calmness.average).toBe(1);
  });

  it('counts a deleted meal nowhere', async () => {
    const patient = await createPatient(server);
    const [mealLog] = await logLevels(patient, 'Carrot', { '2027-01-13': 5 });
    await patient.family.delete(`/meal-logs/${mealLog.id}`);

    const week = await getWeek(patient);

    expect(week).toMatchObject({
      calmness: { average: null },
      foodsWithoutBaseline: [],
      foodLevels: [],
    });
  });
});

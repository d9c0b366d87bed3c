import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addMember } from '../support/factories.js';
import { listAllPages } from '../support/pages.js';
import { completeStep, createPatient, logLevels } from '../support/progressFactories.js';
import {
  buildPlanFood,
  createFood,
  createMealLog,
  publishPlan,
  saveDraft,
} from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function listFoods({ family, profile }, limit) {
  return listAllPages(family, '/food-progress', { profileId: profile.id, limit });
}

function getFood({ family, profile, food }) {
  return family.get(`/food-progress/${food.id}`, { profileId: profile.id });
}

function listNames(foods) {
  return foods.map((food) => food.name);
}

/** Publishes Crackers > Straws > Carrot > Roasted carrot, and the branch Crackers > Toast. */
async function publishChain({ clinician, profile, food }) {
  const [crackers, straws, roastedCarrot, toast] = await Promise.all(
    ['Crackers', 'Straws', 'Roasted carrot', 'Toast'].map((name) =>
      createFood(clinician, profile, name),
    ),
  );
  const buildLink = (source, target) =>
    buildPlanFood(target, { category: 'chain', chainFromFoodId: source.id });
  await publishPlan(clinician, profile, {
    foods: [
      buildLink(food, roastedCarrot),
      buildLink(straws, food),
      buildLink(crackers, straws),
      buildLink(crackers, toast),
      buildPlanFood(crackers, { category: 'safe' }),
    ],
  });
}

describe('GET /food-progress', () => {
  it('aggregates meals and done practice, with the best recent level over 14 days', async () => {
    const patient = await createPatient(server);
    await logLevels(patient, 'Carrot', { '2026-12-30': 4, '2026-12-31': 2 });
    await completeStep(patient, '2027-01-11', { levelReached: 1 });
    await completeStep(patient, '2027-01-12', { state: 'skipped' });

    const foods = await listFoods(patient);

    expect(foods).toEqual([
      {
        foodId: patient.food.id,
        name: 'Carrot',
        category: 'explore',
        targetLevel: 3,
        chainFromFoodId: null,
        offerCount: 3,
        bestLevel: 4,
        bestRecentLevel: 2,
        firstOfferDate: '2026-12-30',
        lastOfferDate: '2027-01-11',
      },
    ]);
  });

  it.each([
    [2, 4, 4],
    [3, 3, 3],
  ])(
    "counts two members' practice at levels %i and %i as one offer at %i",
    async (firstLevel, secondLevel, expectedLevel) => {
      const patient = await createPatient(server);
      const family = await addMember(server, patient.profile);
      await completeStep(patient, '2027-01-12', { levelReached: firstLevel });
      await completeStep({ ...patient, family }, '2027-01-12', { levelReached: secondLevel });

      const foods = await listFoods(patient);

      expect(foods).toMatchObject([{ offerCount: 1, bestLevel: expectedLevel }]);
    },
  );

  it("counts a member's practice after another member undoes a higher level", async () => {
    const patient = await createPatient(server);
    const family = await addMember(server, patient.profile);
    await completeStep(patient, '2027-01-12', { levelReached: 1 });
    const completion = await completeStep({ ...patient, family }, '2027-01-12', {
      levelReached: 5,
    });
    await family.delete(`/completions/${completion.id}`);

    const foods = await listFoods(patient);

    expect(foods).toMatchObject([{ offerCount: 1, bestLevel: 1 }]);
  });

  it('counts no offer from a meal whose delete arrived before its first write', async () => {
    const patient = await createPatient(server);
    const { family, profile, food } = patient;
    const id = randomUUID();
    await family.delete(`/meal-logs/${id}`);
    await createMealLog(family, profile, { id, foods: [{ foodId: food.id, level: 5 }] });

    const foods = await listFoods(patient);

    expect(foods).toMatchObject([{ offerCount: 0 }]);
  });

  it('returns null levels for a plan food without an offer', async () => {
    const patient = await createPatient(server);

    const foods = await listFoods(patient);

    expect(foods).toMatchObject([{ offerCount: 0, bestLevel: null, bestRecentLevel: null }]);
  });

  it('omits foods that occur only in a draft or a deleted meal', async () => {
    const patient = await createPatient(server);
    const { clinician, family, profile } = patient;
    await saveDraft(clinician, profile, {
      foods: [buildPlanFood(await createFood(clinician, profile, 'Peas'))],
    });
    const [mealLog] = await logLevels(patient, 'Bananna', { '2027-01-12': 1 });
    await family.delete(`/meal-logs/${mealLog.id}`);

    const foods = await listFoods(patient);

    expect(listNames(foods)).toEqual(['Carrot']);
  });

  it('pages chain foods, then safe foods, then typed foods', async () => {
    const patient = await createPatient(server);
    await publishChain(patient);
    await logLevels(patient, 'Apple', { '2027-01-12': 1 });

    const foods = await listFoods(patient, 2);

    expect(listNames(foods)).toEqual([
      'Carrot',
      'Roasted carrot',
      'Straws',
      'Toast',
      'Crackers',
      'Apple',
    ]);
  });
});

describe('GET /food-progress/{id}', () => {
  it('returns the best level of each day with an offer, oldest first', async () => {
    const patient = await createPatient(server);
    await logLevels(patient, 'Carrot', { '2027-01-12': 1, '2026-12-07': 0 });
    await completeStep(patient, '2027-01-12', { levelReached: 3 });

    const { body } = await getFood(patient);

    expect(body.dailyLevels).toEqual([
      { date: '2026-12-07', level: 0 },
      { date: '2027-01-12', level: 3 },
    ]);
  });

  it('returns the recent offers with their entries, newest first', async () => {
    const patient = await createPatient(server);
    const completion = await completeStep(patient, '2027-01-13', {
      levelReached: 3,
      note: 'Giggles',
    });
    const [mealLog] = await logLevels(patient, 'Carrot', { '2027-01-11': 2 });

    const { body } = await getFood(patient);

    expect(body.recentOffers).toMatchObject([
      { source: 'practice', entryId: completion.id, stepTitle: 'Build a tower', note: 'Giggles' },
      { source: 'meal', entryId: mealLog.id, date: '2027-01-11', level: 2, mealType: 'lunch' },
    ]);
  });

  it('returns the chain through the food without its side branches', async () => {
    const patient = await createPatient(server);
    await publishChain(patient);

    const { body } = await getFood(patient);

    expect(listNames(body.chain)).toEqual(['Crackers', 'Straws', 'Carrot', 'Roasted carrot']);
  });

  it('returns an empty chain for a food outside any chain', async () => {
    const patient = await createPatient(server);

    const { body } = await getFood(patient);

    expect(body.chain).toEqual([]);
  });

  it("returns 404 for another profile's food with one's own profileId", async () => {
    const patient = await createPatient(server);
    const { food } = await createPatient(server);

    const response = await getFood({ ...patient, food });

    expect(response.status).toBe(404);
  });
});

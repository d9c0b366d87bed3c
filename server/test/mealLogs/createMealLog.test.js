import { describe, expect, it } from 'vitest';
import { addMember, createActiveProfile } from '../support/factories.js';
import { createPhoto } from '../support/photoFactories.js';
import {
  buildMealLog,
  createFood,
  createMealLog,
  listMealLogs,
} from '../support/recordFactories.js';
import { getFailure } from '../support/responses.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('POST /meal-logs', () => {
  it('returns 201 with the picked and typed foods in request order', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const family = await addMember(server, profile, { name: 'Sam' });
    const pasta = await createFood(clinician, profile, 'Pasta');
    const request = buildMealLog(profile, {
      foods: [
        { foodId: pasta.id, level: 5 },
        { freeName: 'Carrot', level: 2 },
      ],
      note: ' Sat with us ',
      recordedAt: '2027-01-13T04:00:00-08:00',
    });

    const response = await family.post('/meal-logs', request);

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: request.id,
      profileId: profile.id,
      date: '2027-01-13',
      mealType: 'lunch',
      calmness: 4,
      foods: [
        { foodId: pasta.id, name: 'Pasta', level: 5 },
        { foodId: expect.any(String), name: 'Carrot', level: 2 },
      ],
      note: 'Sat with us',
      photoId: null,
      photoUrl: null,
      createdBy: family.user.id,
      authorName: 'Sam',
      recordedAt: '2027-01-13T12:00:00.000Z',
    });
  });

  it("emits profile:changed to the clinician's socket", async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const event = waitForEvent(await connectSocket(server, clinician), 'profile:changed');

    await createMealLog(family, profile);

    expect(await event).toEqual({ profileId: profile.id });
  });

  it.each([
    ['2020-02-29', 201],
    ['2027-01-14', 201],
    ['2027-01-15', 422],
  ])('answers the date %s with %i on 2027-01-13 UTC', async (date, expectedStatus) => {
    const { profile, family } = await createActiveProfile(server);

    const response = await family.post('/meal-logs', buildMealLog(profile, { date }));

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['calmness 0', { calmness: 0 }],
    ['level 6', { foods: [{ freeName: 'Pea', level: 6 }] }],
    ['a food without foodId or freeName', { foods: [{ level: 1 }] }],
    ['31 foods', { foods: Array(31).fill({ freeName: 'Pea', level: 1 }) }],
    ['a note of 2,001 characters', { note: 'a'.repeat(2001) }],
    ['a recordedAt without an offset', { recordedAt: '2027-01-13T12:00:00' }],
  ])('returns 400 for %s', async (_, overrides) => {
    const { profile, family } = await createActiveProfile(server);

    const response = await family.post('/meal-logs', buildMealLog(profile, overrides));

    expect(response.status).toBe(400);
  });

  it('returns 403 for a clinician of the profile', async () => {
    const { profile, clinician } = await createActiveProfile(server);

    const response = await clinician.post('/meal-logs', buildMealLog(profile));

    expect(response.status).toBe(403);
  });
});

describe('the foods of a meal', () => {
  it('merges a food that is both typed and picked, keeping the highest level', async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const carrot = await createFood(clinician, profile, 'carrot');

    const mealLog = await createMealLog(family, profile, {
      foods: [
        { freeName: 'Carrot ', level: 4 },
        { foodId: carrot.id, level: 2 },
      ],
    });

    expect(mealLog.foods).toEqual([{ foodId: carrot.id, name: 'carrot', level: 4 }]);
  });

  it('merges two spellings of a new food under the first spelling', async () => {
    const { profile, family } = await createActiveProfile(server);

    const mealLog = await createMealLog(family, profile, {
      foods: [
        { freeName: 'Purée', level: 1 },
        { freeName: 'puree', level: 3 },
      ],
    });

    expect(mealLog.foods).toMatchObject([{ name: 'Purée', level: 3 }]);
  });

  it('shares the new foods of concurrent meals that list them in opposite orders', async () => {
    const { profile, family } = await createActiveProfile(server);
    const foods = Array.from({ length: 30 }, (_, index) => ({
      freeName: `Food ${index}`,
      level: 1,
    }));

    const [first, second] = await Promise.all([
      createMealLog(family, profile, { foods }),
      createMealLog(family, profile, { foods: foods.toReversed() }),
    ]);

    expect(second.foods).toEqual(first.foods.toReversed());
  });

  it('accepts an empty list', async () => {
    const { profile, family } = await createActiveProfile(server);

    const mealLog = await createMealLog(family, profile, { foods: [] });

    expect(mealLog.foods).toEqual([]);
  });

  it("returns 422 for a sibling profile's foodId and stores no meal", async () => {
    const { profile, family } = await createActiveProfile(server);
    const sibling = await createActiveProfile(server, { family });
    const food = await createFood(sibling.clinician, sibling.profile, 'Carrot');

    const response = await family.post(
      '/meal-logs',
      buildMealLog(profile, { foods: [{ foodId: food.id, level: 1 }] }),
    );

    expect(getFailure(response)).toEqual([422, 'unknown_food']);
    expect(await listMealLogs(family, profile)).toEqual([]);
  });
});

describe('the photo of a meal', () => {
  it("returns the photoUrl of the author's upload", async () => {
    const { profile, family } = await createActiveProfile(server);
    const { id: photoId } = await createPhoto(family, profile);

    const mealLog = await createMealLog(family, profile, { photoId });

    expect(mealLog).toMatchObject({ photoId, photoUrl: `/photos/${photoId}` });
  });

  it("returns 422 for a sibling profile's photo", async () => {
    const { profile, family } = await createActiveProfile(server);
    const sibling = await createActiveProfile(server, { family });
    const { id: photoId } = await createPhoto(family, sibling.profile);

    const response = await family.post('/meal-logs', buildMealLog(profile, { photoId }));

    expect(response.status).toBe(422);
  });

  it("returns 422 for another member's photo", async () => {
    const { profile, family } = await createActiveProfile(server);
    const { id: photoId } = await createPhoto(await addMember(server, profile), profile);

    const response = await family.post('/meal-logs', buildMealLog(profile, { photoId }));

    expect(response.status).toBe(422);
  });
});

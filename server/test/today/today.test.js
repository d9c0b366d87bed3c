import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { profiles } from '../../src/db/schema/index.js';
import { createActiveProfile } from '../support/factories.js';
import {
  buildStep,
  createCompletion,
  createMealLog,
  createProfileWithPlan,
  getToday,
  publishPlan,
  saveDraft,
} from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function buildTypedFoods(names) {
  return names.map((freeName) => ({ freeName, level: 1 }));
}

describe('GET /today', () => {
  it('returns an empty day for a profile that has only a draft', async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    await saveDraft(clinician, profile);

    const today = await getToday(family, profile);

    expect(today).toEqual({
      date: '2027-01-13',
      plan: null,
      completions: [],
      mealLogs: [],
      diaryEntry: null,
      recentFoods: [],
      lastMeals: [],
      lastPracticeResults: [],
    });
  });

  it("defaults date to today in the profile's time zone", async () => {
    const { profile, family } = await createActiveProfile(server, { timeZone: 'Pacific/Auckland' });

    const response = await family.get('/today', { profileId: profile.id });

    expect(response.body.date).toBe('2027-01-14');
  });

  it('returns only the entries of the requested date', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    await createMealLog(family, profile, { date: '2027-01-12' });
    await createCompletion(family, profile, step, { date: '2027-01-12' });
    const mealLog = await createMealLog(family, profile);
    const completion = await createCompletion(family, profile, step);

    const today = await getToday(family, profile);

    expect(today).toMatchObject({ mealLogs: [mealLog], completions: [completion] });
  });

  it('excludes a deleted meal from the entries and the suggestions', async () => {
    const { profile, family } = await createActiveProfile(server);
    const { id } = await createMealLog(family, profile);
    await family.delete(`/meal-logs/${id}`);

    const today = await getToday(family, profile);

    expect(today).toMatchObject({ mealLogs: [], recentFoods: [], lastMeals: [] });
  });

  it('returns 403 for another family', async () => {
    const { profile } = await createActiveProfile(server);
    const other = await createActiveProfile(server);

    const response = await other.family.get('/today', { profileId: profile.id });

    expect(response.status).toBe(403);
  });
});

describe('plan', () => {
  it('includes the steps of other weekdays', async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const plan = await publishPlan(clinician, profile, { steps: [buildStep({ weekdays: [4] })] });

    const today = await getToday(family, profile);

    expect(today.plan).toEqual(plan);
  });

  it.each([
    ['2027-01-12', null],
    ['2027-01-14', { version: 1 }],
    ['2027-01-15', { version: 2 }],
    ['2027-01-16', { version: 2 }],
  ])('on %s is %j after publishes on January 13 and 15', async (date, expectedPlan) => {
    const { profile, clinician, family } = await createProfileWithPlan(server);
    server.clock.advanceBy({ days: 2 });
    await publishPlan(clinician, profile);

    const today = await getToday(family, profile, date);

    expect(today).toMatchObject({ plan: expectedPlan });
  });

  it('is the active version when a time zone change puts today before its effectiveDate', async () => {
    const { profile, family } = await createProfileWithPlan(server, {
      timeZone: 'Pacific/Auckland',
    });
    await server.db.update(profiles).set({ timeZone: 'UTC' }).where(eq(profiles.id, profile.id));

    const today = await getToday(family, profile, '2027-01-13');

    expect(today.plan).toMatchObject({ status: 'active', effectiveDate: '2027-01-14' });
  });
});

describe('recentFoods', () => {
  it('lists each food once, most recent meal first', async () => {
    const { profile, family } = await createActiveProfile(server);
    await createMealLog(family, profile, { foods: buildTypedFoods(['Rice', 'Pea']) });
    await createMealLog(family, profile, {
      date: '2027-01-12',
      foods: buildTypedFoods(['Apple', 'Rice']),
    });

    const { recentFoods } = await getToday(family, profile);

    expect(recentFoods.map((food) => food.name)).toEqual(['Rice', 'Pea', 'Apple']);
  });

  it('has at most 12 foods', async () => {
    const { profile, family } = await createActiveProfile(server);
    const names = Array.from({ length: 13 }, (_, index) => `Food ${index}`);
    await createMealLog(family, profile, { foods: buildTypedFoods(names) });

    const { recentFoods } = await getToday(family, profile);

    expect(recentFoods).toHaveLength(12);
  });
});

describe('lastMeals', () => {
  it('has the latest meal of each type', async () => {
    const { profile, family } = await createActiveProfile(server);
    await createMealLog(family, profile, { date: '2027-01-12', foods: buildTypedFoods(['Rice']) });
    await createMealLog(family, profile, { date: '2027-01-11' });
    await createMealLog(family, profile, { date: '2026-12-01', mealType: 'snack' });

    const { lastMeals } = await getToday(family, profile);

    expect(lastMeals).toEqual([
      {
        mealType: 'lunch',
        date: '2027-01-12',
        foods: [{ foodId: expect.any(String), name: 'Rice' }],
      },
      {
        mealType: 'snack',
        date: '2026-12-01',
        foods: [{ foodId: expect.any(String), name: 'Pasta' }],
      },
    ]);
  });
});

describe('lastPracticeResults', () => {
  it('has the latest done practice before the date, across plan versions', async () => {
    const { profile, clinician, family, plan, step } = await createProfileWithPlan(server);
    await createCompletion(family, profile, step, { date: '2027-01-09', levelReached: 4 });
    await createCompletion(family, profile, step, { date: '2027-01-10', levelReached: 2 });
    await createCompletion(family, profile, step, { date: '2027-01-12', state: 'skipped' });
    await createCompletion(family, profile, step, { date: '2027-01-13', levelReached: 5 });
    await publishPlan(clinician, profile, plan);

    const { lastPracticeResults } = await getToday(family, profile);

    expect(lastPracticeResults).toEqual([
      { seriesId: step.seriesId, date: '2027-01-10', levelReached: 2 },
    ]);
  });

  it('excludes an undone completion', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const { id } = await createCompletion(family, profile, step, { date: '2027-01-12' });
    await family.delete(`/completions/${id}`);

    const { lastPracticeResults } = await getToday(family, profile);

    expect(lastPracticeResults).toEqual([]);
  });

  it("excludes another profile's completion with the same seriesId", async () => {
    const other = await createProfileWithPlan(server);
    await createCompletion(other.family, other.profile, other.step, { date: '2027-01-12' });
    const { profile, clinician, family, plan, step } = await createProfileWithPlan(server);
    await publishPlan(clinician, profile, {
      ...plan,
      steps: [{ ...step, seriesId: other.step.seriesId }],
    });

    const { lastPracticeResults } = await getToday(family, profile);

    expect(lastPracticeResults).toEqual([]);
  });
});

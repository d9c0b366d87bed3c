import { describe, expect, it } from 'vitest';
import { createInvitedProfile } from '../support/factories.js';
import {
  buildDraft,
  buildPlanFood,
  buildPracticeStep,
  buildStep,
  createFood,
  getDraft,
  publishPlan,
  publishPracticePlan,
  saveDraft,
} from '../support/recordFactories.js';
import { getFailure } from '../support/responses.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('GET /plans/draft', () => {
  it('returns an empty draft for a profile without a plan', async () => {
    const { profile, clinician } = await createInvitedProfile(server);

    const draft = await getDraft(clinician, profile);

    expect(draft).toEqual({
      id: null,
      profileId: profile.id,
      version: 1,
      revision: 0,
      status: 'draft',
      routineText: '',
      effectiveDate: null,
      updatedAt: null,
      foods: [],
      steps: [],
      activePlan: null,
    });
  });

  it('returns a copy of the active plan when no draft is saved', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const { plan } = await publishPracticePlan(clinician, profile);

    const draft = await getDraft(clinician, profile);

    expect(draft).toMatchObject({
      id: null,
      version: 2,
      revision: 2,
      status: 'draft',
      foods: plan.foods,
      steps: plan.steps,
      activePlan: plan,
    });
  });

  it('returns the saved draft beside the unchanged active plan', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    await publishPlan(clinician, profile, { routineText: 'Published' });
    await saveDraft(clinician, profile, { routineText: 'Edited' });

    const draft = await getDraft(clinician, profile);

    expect(draft).toMatchObject({
      revision: 3,
      routineText: 'Edited',
      activePlan: { routineText: 'Published' },
    });
  });
});

describe('PUT /plans/draft', () => {
  it('accepts an incomplete step', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const step = buildStep({ kind: 'practice', title: '', instructions: null, weekdays: [] });

    const draft = await saveDraft(clinician, profile, { steps: [step] });

    expect(draft.steps).toMatchObject([
      { title: '', instructions: '', foodId: null, weekdays: [] },
    ]);
  });

  it('stores the array index of each step as its order', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const steps = [buildStep({ title: 'Wash hands' }), buildStep({ title: 'Sit down' })];
    await saveDraft(clinician, profile, { steps });

    const draft = await saveDraft(clinician, profile, { steps: steps.toReversed() });

    expect(draft.steps).toMatchObject([
      { title: 'Sit down', order: 0 },
      { title: 'Wash hands', order: 1 },
    ]);
  });

  it('sorts and deduplicates weekdays', async () => {
    const { profile, clinician } = await createInvitedProfile(server);

    const draft = await saveDraft(clinician, profile, {
      steps: [buildStep({ weekdays: [3, 1, 3] })],
    });

    expect(draft.steps[0].weekdays).toEqual([1, 3]);
  });

  it('clears the chain source of a food in another category', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const source = await createFood(clinician, profile, 'Crackers');
    const food = await createFood(clinician, profile, 'Toast');

    const draft = await saveDraft(clinician, profile, {
      foods: [buildPlanFood(food, { category: 'safe', chainFromFoodId: source.id })],
    });

    expect(draft.foods[0].chainFromFoodId).toBeNull();
  });

  it.each([
    ['a repeated foodId', (food) => ({ foods: [buildPlanFood(food), buildPlanFood(food)] })],
    ['a repeated seriesId', () => ({ steps: Array(2).fill(buildStep()) })],
    ['101 steps', () => ({ steps: Array.from({ length: 101 }, () => buildStep()) })],
    ['weekday 8', () => ({ steps: [buildStep({ weekdays: [8] })] })],
    ['a revision past 32 bits', () => ({ revision: 2 ** 31 })],
  ])('returns 400 for %s', async (_, buildOverrides) => {
    const { profile, clinician } = await createInvitedProfile(server);
    const food = await createFood(clinician, profile, 'Carrot');

    const response = await clinician.put('/plans/draft', buildDraft(profile, buildOverrides(food)));

    expect(response.status).toBe(400);
  });

  it.each([
    ['plan food', ({ otherFood }) => ({ foods: [buildPlanFood(otherFood)] })],
    ['step food', ({ otherFood }) => ({ steps: [buildPracticeStep(otherFood)] })],
    [
      'chain source',
      ({ food, otherFood }) => ({
        foods: [buildPlanFood(food, { category: 'chain', chainFromFoodId: otherFood.id })],
      }),
    ],
  ])('returns 422 for a %s of another profile', async (_, buildOverrides) => {
    const { profile, clinician } = await createInvitedProfile(server);
    const other = await createInvitedProfile(server, { clinician });
    const food = await createFood(clinician, profile, 'Carrot');
    const otherFood = await createFood(clinician, other.profile, 'Pea');

    const response = await clinician.put(
      '/plans/draft',
      buildDraft(profile, buildOverrides({ food, otherFood })),
    );

    expect(getFailure(response)).toEqual([422, 'unknown_food']);
  });
});

describe('DELETE /plans/draft', () => {
  it('restores the copy of the active plan without resetting the revision', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    await publishPlan(clinician, profile, { routineText: 'Published' });
    const { revision } = await saveDraft(clinician, profile, { routineText: 'Edited' });

    await clinician.delete('/plans/draft', { profileId: profile.id, revision });

    expect(await getDraft(clinician, profile)).toMatchObject({
      id: null,
      revision: 4,
      routineText: 'Published',
    });
  });

  it('returns 204 for a retry', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const { revision } = await saveDraft(clinician, profile);
    await clinician.delete('/plans/draft', { profileId: profile.id, revision });

    const response = await clinician.delete('/plans/draft', { profileId: profile.id, revision });

    expect(response.status).toBe(204);
  });

  it('returns 409 for a stale revision', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    await saveDraft(clinician, profile);

    const response = await clinician.delete('/plans/draft', { profileId: profile.id, revision: 0 });

    expect(response.status).toBe(409);
  });
});

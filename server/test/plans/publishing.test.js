import { describe, expect, it } from 'vitest';
import { createActiveProfile, createInvitedProfile } from '../support/factories.js';
import {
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
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('POST /plans/publish', () => {
  it('publishes a three-link chain with a Monday and Wednesday practice step', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const crackers = await createFood(clinician, profile, 'Crackers');
    const straws = await createFood(clinician, profile, 'Veggie straws');
    const carrot = await createFood(clinician, profile, 'Carrot');

    const plan = await publishPlan(clinician, profile, {
      foods: [
        buildPlanFood(crackers, { category: 'safe' }),
        buildPlanFood(straws, { category: 'chain', chainFromFoodId: crackers.id }),
        buildPlanFood(carrot, { category: 'chain', chainFromFoodId: straws.id }),
      ],
      steps: [buildPracticeStep(carrot, { weekdays: [1, 3] })],
    });

    expect(plan).toMatchObject({
      version: 1,
      status: 'active',
      foods: [
        { name: 'Crackers', chainFromFoodId: null },
        { name: 'Veggie straws', chainFromFoodId: crackers.id },
        { name: 'Carrot', chainFromFoodId: straws.id },
      ],
      steps: [{ kind: 'practice', foodId: carrot.id, weekdays: [1, 3] }],
    });
  });

  it.each([
    ['Pacific/Pago_Pago', '2027-01-12'],
    ['Europe/Berlin', '2027-01-13'],
    ['Pacific/Kiritimati', '2027-01-14'],
  ])('sets effectiveDate in the time zone %s to %s', async (timeZone, expectedDate) => {
    server.clock.setTime('2027-01-13T10:30:00Z');
    const { profile, clinician } = await createInvitedProfile(server, { timeZone });

    const plan = await publishPlan(clinician, profile);

    expect(plan.effectiveDate).toBe(expectedDate);
  });

  it('returns 422 with each problem and leaves the draft unchanged', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const food = await createFood(clinician, profile, 'Carrot');
    const step = buildStep({ weekdays: [] });
    const draft = await saveDraft(clinician, profile, {
      foods: [buildPlanFood(food, { category: 'chain' })],
      steps: [step],
    });

    const response = await clinician.post('/plans/publish', { profileId: profile.id, revision: 1 });

    expect(getFailure(response)).toEqual([422, 'plan_invalid']);
    expect(response.body.error.problems).toEqual([
      { code: 'chain_source_missing', foodId: food.id, seriesId: null },
      { code: 'step_weekdays_missing', foodId: null, seriesId: step.seriesId },
    ]);
    expect(await getDraft(clinician, profile)).toEqual({ ...draft, activePlan: null });
  });

  it("emits profile:changed to the family's socket", async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const { revision } = await saveDraft(clinician, profile);
    const event = waitForEvent(await connectSocket(server, family), 'profile:changed');

    await clinician.post('/plans/publish', { profileId: profile.id, revision });

    expect(await event).toEqual({ profileId: profile.id });
  });

  it("keeps a food's id across versions", async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const { food } = await publishPracticePlan(clinician, profile);
    const draft = await getDraft(clinician, profile);

    const plan = await publishPlan(clinician, profile, {
      foods: [{ ...draft.foods[0], targetLevel: 4 }],
    });

    expect(plan).toMatchObject({ version: 2, foods: [{ foodId: food.id, targetLevel: 4 }] });
  });
});

describe('seriesId', () => {
  it('is kept when title, instructions and weekdays change', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const { plan, step } = await publishPracticePlan(clinician, profile);
    const editedStep = { ...step, title: 'Smell it', instructions: 'Slowly', weekdays: [2] };

    const { steps } = await publishPlan(clinician, profile, { ...plan, steps: [editedStep] });

    expect(steps[0].seriesId).toBe(step.seriesId);
  });

  it('is replaced when the kind changes', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const { plan, step } = await publishPracticePlan(clinician, profile);

    const { steps } = await publishPlan(clinician, profile, {
      ...plan,
      steps: [{ ...step, kind: 'safe' }],
    });

    expect(steps[0].seriesId).not.toBe(step.seriesId);
  });

  it('is replaced when the food differs from any earlier version of the series', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const { step } = await publishPracticePlan(clinician, profile);
    await publishPlan(clinician, profile, { steps: [] });
    const pea = await createFood(clinician, profile, 'Pea');

    const { steps } = await publishPlan(clinician, profile, {
      foods: [buildPlanFood(pea)],
      steps: [{ ...step, foodId: pea.id }],
    });

    expect(steps[0].seriesId).not.toBe(step.seriesId);
  });

  it('is kept when a change of kind is reverted before the publish', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const { plan, step } = await publishPracticePlan(clinician, profile);
    const draft = await saveDraft(clinician, profile, {
      ...plan,
      steps: [{ ...step, kind: 'safe' }],
    });

    const { steps } = await publishPlan(clinician, profile, {
      ...draft,
      steps: [{ ...draft.steps[0], kind: 'practice' }],
    });

    expect(steps[0].seriesId).toBe(step.seriesId);
  });
});

import { describe, expect, it } from 'vitest';
import { addMember, createActiveProfile } from '../support/factories.js';
import {
  buildCompletion,
  buildStep,
  createCompletion,
  createProfileWithPlan,
  getToday,
  publishPlan,
  saveDraft,
} from '../support/recordFactories.js';
import { getFailure } from '../support/responses.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const LATER_RECORDED_AT = '2027-01-13T12:05:00Z';

describe('POST /completions', () => {
  it('returns 201 with the series, title and food of the step', async () => {
    const { profile, family, step, food } = await createProfileWithPlan(server);
    const request = buildCompletion(profile, step, { levelReached: 3, note: 'Stacked two' });

    const response = await family.post('/completions', request);

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: request.id,
      profileId: profile.id,
      stepId: step.id,
      seriesId: step.seriesId,
      date: '2027-01-13',
      state: 'done',
      levelReached: 3,
      note: 'Stacked two',
      createdBy: family.user.id,
      authorName: null,
      recordedAt: '2027-01-13T12:00:00.000Z',
      stepKind: 'practice',
      stepTitle: 'Build a tower',
      foodId: food.id,
      foodName: 'Carrot',
    });
  });

  it('stores no levelReached for a skipped step', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);

    const completion = await createCompletion(family, profile, step, {
      state: 'skipped',
      levelReached: 3,
    });

    expect(completion.levelReached).toBeNull();
  });

  it('returns 200 with the stored completion when recordedAt is not newer', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const completion = await createCompletion(family, profile, step);

    const response = await family.post('/completions', { ...completion, state: 'skipped' });

    expect(response).toMatchObject({ status: 200, body: completion });
  });

  it('edits the completion when recordedAt is newer', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const completion = await createCompletion(family, profile, step);
    const changes = { levelReached: 4, date: '2027-01-12' };

    const response = await family.post('/completions', {
      ...completion,
      ...changes,
      recordedAt: LATER_RECORDED_AT,
    });

    expect(response).toMatchObject({ status: 200, body: changes });
  });

  it('returns 409 for an edit to a date that has another completion of the series', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    await createCompletion(family, profile, step, { date: '2027-01-12' });
    const completion = await createCompletion(family, profile, step);

    const response = await family.post('/completions', {
      ...completion,
      date: '2027-01-12',
      recordedAt: LATER_RECORDED_AT,
    });

    expect(getFailure(response)).toEqual([409, 'completion_conflict']);
  });

  it('returns 409 for an edit that names a step of another series', async () => {
    const { profile, clinician, family, step } = await createProfileWithPlan(server);
    const completion = await createCompletion(family, profile, step);
    const { steps } = await publishPlan(clinician, profile, { steps: [buildStep()] });

    const response = await family.post('/completions', {
      ...completion,
      stepId: steps[0].id,
      recordedAt: LATER_RECORDED_AT,
    });

    expect(getFailure(response)).toEqual([409, 'completion_conflict']);
  });

  it('returns 422 for a date two days ahead', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);

    const response = await family.post(
      '/completions',
      buildCompletion(profile, step, { date: '2027-01-15' }),
    );

    expect(getFailure(response)).toEqual([422, 'date_in_future']);
  });

  it("returns 422 for another profile's step", async () => {
    const { profile, family } = await createActiveProfile(server);
    const other = await createProfileWithPlan(server);

    const response = await family.post('/completions', buildCompletion(profile, other.step));

    expect(getFailure(response)).toEqual([422, 'unknown_step']);
  });

  it("returns 403 for the id of another member's completion", async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const completion = await createCompletion(family, profile, step);
    const otherMember = await addMember(server, profile);

    const response = await otherMember.post('/completions', completion);

    expect(response.status).toBe(403);
  });
});

describe('completions across plan versions', () => {
  it('keeps a step completed after a publish', async () => {
    const { profile, clinician, family, plan, step } = await createProfileWithPlan(server);
    await createCompletion(family, profile, step);

    await publishPlan(clinician, profile, { ...plan, steps: [{ ...step, title: 'Taller tower' }] });

    expect(await getToday(family, profile)).toMatchObject({
      plan: { version: 2, steps: [{ seriesId: step.seriesId }] },
      completions: [{ seriesId: step.seriesId, stepId: step.id, state: 'done' }],
    });
  });

  it('accepts a superseded step', async () => {
    const { profile, clinician, family, step } = await createProfileWithPlan(server);
    await publishPlan(clinician, profile, { steps: [] });

    const response = await family.post('/completions', buildCompletion(profile, step));

    expect(response.status).toBe(201);
  });

  it("keeps the stepId when an edit names the next version's step", async () => {
    const { profile, clinician, family, plan, step } = await createProfileWithPlan(server);
    const { id } = await createCompletion(family, profile, step);
    const { steps } = await publishPlan(clinician, profile, plan);

    const completion = await createCompletion(family, profile, steps[0], {
      levelReached: 5,
      recordedAt: LATER_RECORDED_AT,
    });

    expect(completion).toMatchObject({ id, stepId: step.id, levelReached: 5 });
  });

  it('returns 422 for a step of the draft', async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const { steps } = await saveDraft(clinician, profile, { steps: [buildStep()] });

    const response = await family.post('/completions', buildCompletion(profile, steps[0]));

    expect(getFailure(response)).toEqual([422, 'unknown_step']);
  });
});

describe('a second id for the same member, series and date', () => {
  it.each([
    ['a newer', LATER_RECORDED_AT, 5],
    ['an older', '2027-01-13T11:00:00Z', 1],
  ])(
    'with %s recordedAt (%s) leaves one completion at level %i',
    async (_, recordedAt, expectedLevel) => {
      const { profile, family, step } = await createProfileWithPlan(server);
      const { id } = await createCompletion(family, profile, step, { levelReached: 1 });

      await createCompletion(family, profile, step, { levelReached: 5, recordedAt });

      const { completions } = await getToday(family, profile);
      expect(completions).toMatchObject([{ id, levelReached: expectedLevel }]);
    },
  );

  it('leaves only the newest of concurrent writes', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);

    await Promise.all(
      [1, 3, 5, 4, 2].map((level) =>
        createCompletion(family, profile, step, {
          levelReached: level,
          recordedAt: `2027-01-13T12:0${level}:00Z`,
        }),
      ),
    );

    const { completions } = await getToday(family, profile);
    expect(completions).toMatchObject([{ levelReached: 5 }]);
  });
});

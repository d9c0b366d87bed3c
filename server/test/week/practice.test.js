import { describe, expect, it } from 'vitest';
import { addMember, createActiveProfile } from '../support/factories.js';
import {
  completeStep,
  createPatient,
  getWeek,
  publishCategoryAt,
  publishPlanAt,
} from '../support/progressFactories.js';
import {
  buildPlanFood,
  buildPracticeStep,
  buildStep,
  saveDraft,
} from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

// The current week is Thursday 2027-01-07 to Wednesday 2027-01-13.
const server = useTestServer();

function republishStep(patient, time, weekdays) {
  return publishPlanAt(server, patient, time, {
    foods: [buildPlanFood(patient.food)],
    steps: [buildPracticeStep(patient.food, { seriesId: patient.step.seriesId, weekdays })],
  });
}

function listScheduledCounts(week) {
  return week.dailySummaries.map((day) => day.practice.scheduledCount);
}

describe('GET /week practice', () => {
  it('is 75 percent when 3 of 4 scheduled steps are done', async () => {
    const patient = await createPatient(server, { weekdays: [1, 3, 5, 7] });
    await completeStep(patient, '2027-01-08');
    await completeStep(patient, '2027-01-10');
    await completeStep(patient, '2027-01-13');

    const week = await getWeek(patient);

    expect(week.practice).toEqual({ doneCount: 3, scheduledCount: 4, percent: 75 });
  });

  it('rounds 2 of 3 to 67 percent', async () => {
    const patient = await createPatient(server, { weekdays: [1, 2, 3] });
    await completeStep(patient, '2027-01-11');
    await completeStep(patient, '2027-01-12');

    const week = await getWeek(patient);

    expect(week.practice.percent).toBe(67);
  });

  it('has a null percent when nothing is scheduled', async () => {
    const patient = await createActiveProfile(server);

    const week = await getWeek(patient);

    expect(week.practice).toEqual({ doneCount: 0, scheduledCount: 0, percent: null });
  });

  it('uses each schedule for its own days when the plan is republished mid-week', async () => {
    const patient = await createPatient(server, { weekdays: [1, 4, 5] });
    await republishStep(patient, '2027-01-11', [2, 3, 6]);

    const week = await getWeek(patient);

    expect(listScheduledCounts(week)).toEqual([1, 1, 0, 0, 0, 1, 1]);
  });

  it('uses the last of two versions published on one day', async () => {
    const patient = await createPatient(server, { weekdays: [4] });
    await republishStep(patient, '2027-01-11T09:00:00Z', [1, 2]);
    await republishStep(patient, '2027-01-11T15:00:00Z', [3]);

    const week = await getWeek(patient);

    expect(listScheduledCounts(week)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });

  it('schedules nothing from a version without practice steps', async () => {
    const patient = await createPatient(server);
    await publishCategoryAt(server, patient, '2027-01-09', 'safe');

    const week = await getWeek(patient);

    expect(listScheduledCounts(week)).toEqual([1, 1, 0, 0, 0, 0, 0]);
  });

  it('schedules nothing before the first publish', async () => {
    const patient = await createPatient(server, { publishedAt: '2027-01-12' });

    const week = await getWeek(patient);

    expect(listScheduledCounts(week)).toEqual([0, 0, 0, 0, 0, 1, 1]);
  });

  it('schedules nothing before activatedDate for a family that joined mid-week', async () => {
    const patient = await createPatient(server, { activatedDate: '2027-01-11' });

    const week = await getWeek(patient);

    expect(listScheduledCounts(week)).toEqual([0, 0, 0, 0, 1, 1, 1]);
  });

  it('ignores a draft', async () => {
    const patient = await createPatient(server);
    await saveDraft(patient.clinician, patient.profile, { steps: [] });

    const week = await getWeek(patient);

    expect(week.practice.scheduledCount).toBe(7);
  });

  it.each(['routine', 'safe', 'note'])('ignores a completed %s step', async (kind) => {
    const patient = await createPatient(server);
    const plan = await publishPlanAt(server, patient, '2027-01-01', {
      foods: [buildPlanFood(patient.food)],
      steps: [buildStep({ kind, foodId: patient.food.id })],
    });
    await completeStep({ ...patient, step: plan.steps[0] }, '2027-01-12');

    const week = await getWeek(patient);

    expect(week.practice).toEqual({ doneCount: 0, scheduledCount: 0, percent: null });
  });

  it.each([
    ['skipped', 'scheduled', '2027-01-11', { doneCount: 0, scheduledCount: 1, percent: 0 }],
    ['done', 'unscheduled', '2027-01-12', { doneCount: 1, scheduledCount: 2, percent: 50 }],
    ['skipped', 'unscheduled', '2027-01-12', { doneCount: 0, scheduledCount: 2, percent: 0 }],
  ])('counts a %s step on a %s weekday as scheduled', async (state, _, date, expectedPractice) => {
    const patient = await createPatient(server, { weekdays: [1] });
    await completeStep(patient, date, { state });

    const week = await getWeek(patient);

    expect(week.practice).toEqual(expectedPractice);
  });

  it.each(['done', 'skipped'])(
    'counts a done step once when a second member records %s',
    async (state) => {
      const patient = await createPatient(server, { weekdays: [1] });
      const secondMember = await addMember(server, patient.profile);
      await completeStep(patient, '2027-01-11');
      await completeStep({ ...patient, family: secondMember }, '2027-01-11', { state });

      const week = await getWeek(patient);

      expect(week.practice).toEqual({ doneCount: 1, scheduledCount: 1, percent: 100 });
    },
  );

  it('counts a step once when it is completed before a publish on the same day', async () => {
    const patient = await createPatient(server, { weekdays: [3] });
    await completeStep(patient, '2027-01-13');
    await republishStep(patient, '2027-01-13T15:00:00Z', [3]);

    const week = await getWeek(patient);

    expect(week.practice).toEqual({ doneCount: 1, scheduledCount: 1, percent: 100 });
  });

  it('ignores an undone completion', async () => {
    const patient = await createPatient(server, { weekdays: [1] });
    const completion = await completeStep(patient, '2027-01-12');
    await patient.family.delete(`/completions/${completion.id}`);

    const week = await getWeek(patient);

    expect(week.practice).toEqual({ doneCount: 0, scheduledCount: 1, percent: 0 });
  });
});

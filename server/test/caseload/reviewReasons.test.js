import { describe, expect, it } from 'vitest';
import { archiveProfile } from '../../src/profiles/lifecycle.js';
import { createDiaryEntries } from '../support/diaryFactories.js';
import { addClinician, addMember, createInvitedProfile } from '../support/factories.js';
import { markMessageRead, sendMessage } from '../support/messageFactories.js';
import { completeStep, createPatient, logLevels } from '../support/progressFactories.js';
import { buildPlanFood, publishPlan } from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function listReasons({ clinician }, query) {
  const { body } = await clinician.get('/caseload', query);
  return body.items[0].reviewReasons;
}

/** Creates a patient who has no review reason. */
function createNewPatient(overrides) {
  return createPatient(server, { activatedDate: '2027-01-13', ...overrides });
}

describe('GET /caseload reviewReasons', () => {
  it('counts unread messages per clinician', async () => {
    const patient = await createNewPatient();
    const colleague = await addClinician(server, patient.profile);
    await sendMessage(patient.family, patient.profile);
    await markMessageRead(colleague, await sendMessage(patient.family, patient.profile));

    const reasons = await Promise.all(
      [patient, { clinician: colleague }].map((reader) => listReasons(reader)),
    );

    expect(reasons).toEqual([[{ type: 'unreadMessages', count: 2 }], []]);
  });

  it('has only noActivePlan for an invited profile without a plan', async () => {
    const patient = await createInvitedProfile(server);

    expect(await listReasons(patient)).toEqual([{ type: 'noActivePlan' }]);
  });

  it('is empty for an archived profile', async () => {
    const patient = await createPatient(server);
    await archiveProfile(server.db, patient.profile.id);

    expect(await listReasons(patient, { status: 'archived' })).toEqual([]);
  });

  it.each([
    ['2027-01-10', 'UTC', []],
    ['2027-01-09', 'UTC', [{ type: 'noRecentLog', dayCount: 4 }]],
    ['2027-01-10', 'Pacific/Auckland', [{ type: 'noRecentLog', dayCount: 4 }]],
  ])(
    'evaluates noRecentLog for a last meal on %s in %s',
    async (date, timeZone, expectedReasons) => {
      const patient = await createPatient(server, { timeZone });
      await logLevels(patient, 'Pasta', { [date]: 5 });

      expect(await listReasons(patient)).toEqual(expectedReasons);
    },
  );

  it('counts a completion as a log', async () => {
    const patient = await createPatient(server);
    await completeStep(patient, '2027-01-12', { state: 'skipped' });

    expect(await listReasons(patient)).toEqual([]);
  });

  it('counts noRecentLog from activatedDate when the only meal is deleted', async () => {
    const patient = await createPatient(server, { activatedDate: '2027-01-07' });
    const [mealLog] = await logLevels(patient, 'Pasta', { '2027-01-12': 5 });
    await patient.family.delete(`/meal-logs/${mealLog.id}`);

    expect(await listReasons(patient)).toEqual([{ type: 'noRecentLog', dayCount: 6 }]);
  });

  it.each([
    ['dependent', '2027-01-07', [4, 5, 4], [{ type: 'highStress', dayCount: 3 }]],
    ['dependent', '2027-01-07', [4, 5, 3], []],
    ['dependent', '2027-01-06', [4, 5, 4], []],
    ['dependent', '2027-01-07', [1, 1, 1], []],
    ['self', '2027-01-07', [2, 1, 2], [{ type: 'lowMood', dayCount: 3 }]],
    ['self', '2027-01-07', [2, 1, 3], []],
    ['self', '2027-01-07', [5, 5, 5], []],
  ])(
    'evaluates the diary of a %s profile from %s with scores %j',
    async (subjectType, firstDate, scores, expectedReasons) => {
      const patient = await createNewPatient({ subjectType });
      await createDiaryEntries(patient.family, patient.profile, {
        [firstDate]: scores[0],
        '2027-01-10': scores[1],
        '2027-01-13': scores[2],
      });

      expect(await listReasons(patient)).toEqual(expectedReasons);
    },
  );

  it("does not add up two caregivers' days of high stress", async () => {
    const patient = await createNewPatient();
    const secondMember = await addMember(server, patient.profile);
    await createDiaryEntries(patient.family, patient.profile, { '2027-01-10': 5, '2027-01-11': 5 });
    await createDiaryEntries(secondMember, patient.profile, { '2027-01-12': 5, '2027-01-13': 5 });

    expect(await listReasons(patient)).toEqual([]);
  });

  it('ignores the diary of a member who deleted their account', async () => {
    const patient = await createNewPatient();
    const secondMember = await addMember(server, patient.profile);
    await createDiaryEntries(secondMember, patient.profile, {
      '2027-01-11': 5,
      '2027-01-12': 5,
      '2027-01-13': 5,
    });

    await secondMember.delete('/account');

    expect(await listReasons(patient)).toEqual([]);
  });

  it('ignores a deleted meal among the last 3 offers', async () => {
    const patient = await createNewPatient();
    await logLevels(patient, 'Carrot', { '2027-01-10': 3, '2027-01-11': 3, '2027-01-12': 3 });
    const [mealLog] = await logLevels(patient, 'Carrot', { '2027-01-13': 0 });

    await patient.family.delete(`/meal-logs/${mealLog.id}`);

    expect(await listReasons(patient)).toMatchObject([{ type: 'targetReached' }]);
  });

  it('has targetReached when the last 3 offers from meals and practice reach the target', async () => {
    const patient = await createNewPatient();
    await logLevels(patient, 'Carrot', { '2026-10-01': 0, '2026-11-05': 3, '2027-01-12': 5 });
    await completeStep(patient, '2027-01-11', { levelReached: 3 });

    expect(await listReasons(patient)).toEqual([
      {
        type: 'targetReached',
        foods: [{ foodId: patient.food.id, name: 'Carrot', targetLevel: 3 }],
      },
    ]);
  });

  it.each([
    ['only 2 offers', { '2027-01-12': 5 }, 5],
    ['a lower meal among the last 3', { '2027-01-08': 5, '2027-01-10': 2, '2027-01-12': 5 }, 5],
    ['a lower practice among the last 3', { '2027-01-08': 5, '2027-01-10': 5, '2027-01-12': 5 }, 2],
  ])('has no targetReached with %s', async (_, levelByDate, levelReached) => {
    const patient = await createNewPatient();
    await logLevels(patient, 'Carrot', levelByDate);
    await completeStep(patient, '2027-01-11', { levelReached });

    expect(await listReasons(patient)).toEqual([]);
  });

  it.each([
    ['makes the food safe', { category: 'safe' }],
    ['raises the target', { targetLevel: 5 }],
  ])('drops targetReached when a publish %s', async (_, overrides) => {
    const patient = await createNewPatient();
    await logLevels(patient, 'Carrot', { '2027-01-10': 4, '2027-01-11': 4, '2027-01-12': 4 });

    await publishPlan(patient.clinician, patient.profile, {
      foods: [buildPlanFood(patient.food, overrides)],
    });

    expect(await listReasons(patient)).toEqual([]);
  });
});

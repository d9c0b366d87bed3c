import { describe, expect, it } from 'vitest';
import { createDiaryEntries, putDiaryEntry } from '../support/diaryFactories.js';
import { addMember, createActiveProfile } from '../support/factories.js';
import {
  completeStep,
  createPatient,
  logCalmness,
  logLevels,
  publishCategoryAt,
} from '../support/progressFactories.js';
import { buildMealLog, createMealLog } from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function getReport({ clinician, profile }, range = { startDate: '2027-01-04' }) {
  return clinician.get('/reports/visit', { profileId: profile.id, ...range });
}

describe('GET /reports/visit range', () => {
  it('defaults to the days from the last publish to today', async () => {
    const patient = await createPatient(server);
    await publishCategoryAt(server, patient, '2026-12-31', 'explore');

    const { body } = await getReport(patient, {});

    expect(body).toMatchObject({
      startDate: '2026-12-31',
      endDate: '2027-01-13',
      dayCount: 14,
      planVersions: [{ version: 2, effectiveDate: '2026-12-31' }],
    });
  });

  it.each([
    ['2026-11-02', '2026-11-02'],
    ['2024-01-01', '2026-01-13'],
    ['2027-01-14', '2027-01-13'],
  ])(
    'defaults without a plan and with activatedDate %s to %s',
    async (activatedDate, expectedStartDate) => {
      const patient = await createActiveProfile(server, { activatedDate });

      const { body } = await getReport(patient, {});

      expect(body.startDate).toBe(expectedStartDate);
    },
  );

  it.each([
    ['2026-01-13', '2027-01-13', 200],
    ['2026-01-12', '2027-01-13', 400],
    ['2027-01-13', '2027-01-12', 400],
    ['2027-01-01', '2027-01-15', 422],
  ])('answers %s to %s with status %i', async (startDate, endDate, expectedStatus) => {
    const patient = await createActiveProfile(server);

    const response = await getReport(patient, { startDate, endDate });

    expect(response.status).toBe(expectedStatus);
  });

  it('returns 403 for a member', async () => {
    const { family, profile } = await createActiveProfile(server);

    const response = await family.get('/reports/visit', { profileId: profile.id });

    expect(response.status).toBe(403);
  });
});

describe('GET /reports/visit figures', () => {
  it('counts done, skipped and unrecorded practice in total and per step', async () => {
    const patient = await createPatient(server, { weekdays: [1, 3] });
    await completeStep(patient, '2026-12-30');
    await completeStep(patient, '2027-01-04');
    await completeStep(patient, '2027-01-06', { state: 'skipped' });

    const { body } = await getReport(patient);

    const counts = {
      scheduledCount: 4,
      doneCount: 1,
      skippedCount: 1,
      notRecordedCount: 2,
      percent: 25,
    };
    expect(body.practice).toMatchObject({
      ...counts,
      steps: [{ ...counts, title: 'Build a tower', foodName: 'Carrot' }],
    });
  });

  it("returns each food's offers and its first, best and last level in the range", async () => {
    const patient = await createPatient(server);
    await logLevels(patient, 'Carrot', { '2027-01-12': 2, '2027-01-03': 5, '2027-01-04': 1 });
    await completeStep(patient, '2027-01-08', { levelReached: 4 });

    const { body } = await getReport(patient);

    expect(body.foods).toMatchObject([
      { name: 'Carrot', offerCount: 3, firstLevel: 1, bestLevel: 4, lastLevel: 2 },
    ]);
  });

  it("keeps the order of a day's offers when the earlier meal is edited", async () => {
    const patient = await createPatient(server);
    const [{ id, foods }] = await logLevels(patient, 'Carrot', { '2027-01-13': 1 });
    server.clock.advanceBy({ hours: 1 });
    await logLevels(patient, 'Carrot', { '2027-01-13': 3 });
    const edit = { id, foods, calmness: 2, recordedAt: '2027-01-13T14:00:00Z' };
    await patient.family.put(`/meal-logs/${id}`, buildMealLog(patient.profile, edit));

    const { body } = await getReport(patient);

    expect(body).toMatchObject({
      calmness: { average: 3 },
      foods: [{ firstLevel: 1, lastLevel: 3 }],
    });
  });

  it.each([
    ['in the range', { '2027-01-04': 'safe', '2027-01-10': 'safe' }, ['2027-01-04']],
    ['before the range', { '2027-01-03': 'safe', '2027-01-10': 'safe' }, []],
    ['after the range', { '2027-01-13': 'safe' }, []],
    ['and was moved back', { '2027-01-05': 'safe', '2027-01-10': 'explore' }, []],
  ])(
    'computes newSafeFoods for a food that became safe %s',
    async (_, categoryByDate, expectedDates) => {
      const patient = await createPatient(server);
      for (const [date, category] of Object.entries(categoryByDate)) {
        await publishCategoryAt(server, patient, date, category);
      }

      const { body } = await getReport(patient, { startDate: '2027-01-04', endDate: '2027-01-12' });

      expect(body.newSafeFoods.map((food) => food.date)).toEqual(expectedDates);
    },
  );

  it('omits from newSafeFoods a category that was corrected on its first day', async () => {
    const patient = await createPatient(server, { publishedAt: '2027-01-05T09:00:00Z' });
    await publishCategoryAt(server, patient, '2027-01-05T09:05:00Z', 'safe');

    const { body } = await getReport(patient);

    expect(body.newSafeFoods).toEqual([]);
  });

  it('averages calmness over the meals of the range', async () => {
    const patient = await createActiveProfile(server);
    await logCalmness(patient, '2027-01-03', [1]);
    await logCalmness(patient, '2027-01-04', [2, 3]);
    await logCalmness(patient, '2027-01-13', [5]);

    const { body } = await getReport(patient);

    expect(body.calmness).toEqual({ average: 3.3, mealCount: 3, mealDayCount: 2 });
  });

  it('averages the diary in total and per author', async () => {
    const patient = await createActiveProfile(server);
    const secondMember = await addMember(server, patient.profile, { name: 'Sam' });
    await createDiaryEntries(patient.family, patient.profile, { '2027-01-11': 1, '2027-01-12': 2 });
    await createDiaryEntries(secondMember, patient.profile, { '2027-01-11': 5 });

    const { body } = await getReport(patient);

    expect(body.diary).toEqual({
      kind: 'caregiverStress',
      average: 2.7,
      entryCount: 3,
      authors: [
        { authorId: patient.family.user.id, authorName: null, average: 1.5, entryCount: 2 },
        { authorId: secondMember.user.id, authorName: 'Sam', average: 5, entryCount: 1 },
      ],
    });
  });

  it('lists the notes of undeleted entries, oldest first', async () => {
    const patient = await createPatient(server);
    const { family, profile } = patient;
    await putDiaryEntry(family, profile, { date: '2027-01-12', note: 'A calm evening' });
    await completeStep(patient, '2027-01-08', { note: '<b>Giggles</b>' });
    await createMealLog(family, profile, { date: '2027-01-05', note: 'Stayed seated' });
    const deletedMealLog = await createMealLog(family, profile, { note: 'Wrong child' });
    await family.delete(`/meal-logs/${deletedMealLog.id}`);

    const { body } = await getReport(patient);

    expect(body.noteCount).toBe(3);
    expect(body.notes).toMatchObject([
      { source: 'meal', date: '2027-01-05', text: 'Stayed seated', mealType: 'lunch' },
      { source: 'completion', text: '<b>Giggles</b>', stepTitle: 'Build a tower' },
      { source: 'diary', date: '2027-01-12', text: 'A calm evening', authorName: null },
    ]);
  });
});

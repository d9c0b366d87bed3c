import { describe, expect, it } from 'vitest';
import { archiveProfile } from '../../src/profiles/lifecycle.js';
import { createDiaryEntries, putDiaryEntry } from '../support/diaryFactories.js';
import { addMember, createFamilyClient, createInvitedProfile } from '../support/factories.js';
import { listAllPages } from '../support/pages.js';
import { completeStep, createPatient, logLevels } from '../support/progressFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function listDays(client, profile, limit) {
  return listAllPages(client, '/history', { profileId: profile.id, limit });
}

function listDayDates(days) {
  return days.map((day) => day.date);
}

describe('GET /history', () => {
  it('groups meals, completions and the diary entry by day', async () => {
    const patient = await createPatient(server);
    const { family, profile, step, food } = patient;
    const date = '2027-01-12';
    const mealLogs = await logLevels(patient, 'Carrot', { [date]: 2 });
    const completion = await completeStep(patient, date);
    const { body: diaryEntry } = await putDiaryEntry(family, profile, { date });

    const days = await listDays(family, profile);

    expect(days).toEqual([
      {
        date,
        mealLogs,
        completions: [completion],
        scheduledPractice: [
          {
            date,
            seriesId: step.seriesId,
            title: 'Build a tower',
            foodId: food.id,
            foodName: 'Carrot',
            state: 'done',
          },
        ],
        diaryEntry,
      },
    ]);
  });

  it('distinguishes skipped practice from unrecorded practice for the care team', async () => {
    const patient = await createPatient(server, {
      activatedDate: '2027-01-07',
      weekdays: [1, 2, 5],
    });
    await completeStep(patient, '2027-01-08');
    await completeStep(patient, '2027-01-11', { state: 'skipped' });

    const days = await listDays(patient.clinician, patient.profile);

    expect(days.map((day) => [day.date, day.scheduledPractice[0].state])).toEqual([
      ['2027-01-12', 'notRecorded'],
      ['2027-01-11', 'skipped'],
      ['2027-01-08', 'done'],
    ]);
  });

  it("reveals neither the content nor the dates of another caregiver's diary", async () => {
    const patient = await createPatient(server);
    const secondMember = await addMember(server, patient.profile);
    await createDiaryEntries(secondMember, patient.profile, { '2027-01-11': 5, '2027-01-12': 5 });
    await completeStep(patient, '2027-01-12');

    const response = await patient.family.get('/history', {
      profileId: patient.profile.id,
      limit: 1,
    });

    expect(response.body).toMatchObject({
      items: [{ date: '2027-01-12', diaryEntry: null }],
      nextCursor: null,
    });
  });

  it('omits deleted meals and undone completions', async () => {
    const patient = await createPatient(server);
    const [mealLog] = await logLevels(patient, 'Carrot', { '2027-01-11': 2 });
    const completion = await completeStep(patient, '2027-01-12');
    await patient.family.delete(`/meal-logs/${mealLog.id}`);
    await patient.family.delete(`/completions/${completion.id}`);

    const days = await listDays(patient.family, patient.profile);

    expect(days).toEqual([]);
  });

  it.each([1, 2, 100])(
    'pages the entry days of a member across gaps with limit %i',
    async (limit) => {
      const patient = await createPatient(server);
      await logLevels(patient, 'Carrot', { '2025-06-01': 1, '2027-01-14': 2 });
      await completeStep(patient, '2026-12-24');
      await createDiaryEntries(patient.family, patient.profile, { '2026-12-25': 3 });

      const days = await listDays(patient.family, patient.profile, limit);

      expect(listDayDates(days)).toEqual(['2027-01-14', '2026-12-25', '2026-12-24', '2025-06-01']);
    },
  );

  it.each([1, 2, 100])(
    'pages entry days and scheduled days for the care team with limit %i',
    async (limit) => {
      const patient = await createPatient(server, { publishedAt: '2026-12-28', weekdays: [1] });
      await logLevels(patient, 'Carrot', { '2027-01-05': 1, '2027-01-06': 2 });

      const days = await listDays(patient.clinician, patient.profile, limit);

      expect(listDayDates(days)).toEqual([
        '2027-01-11',
        '2027-01-06',
        '2027-01-05',
        '2027-01-04',
        '2026-12-28',
      ]);
    },
  );

  it('starts at the last entry of an archived profile', async () => {
    const patient = await createPatient(server);
    await completeStep(patient, '2026-12-02');
    await archiveProfile(server.db, patient.profile.id);

    const days = await listDays(patient.clinician, patient.profile);

    expect(listDayDates(days)).toEqual(['2026-12-02', '2026-12-01']);
  });

  it('returns an empty page for an invited profile', async () => {
    const { profile, clinician } = await createInvitedProfile(server);

    const response = await clinician.get('/history', { profileId: profile.id });

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });

  it('returns 403 for another family', async () => {
    const { profile } = await createPatient(server);
    const otherFamily = await createFamilyClient(server);

    const response = await otherFamily.get('/history', { profileId: profile.id });

    expect(response.status).toBe(403);
  });
});

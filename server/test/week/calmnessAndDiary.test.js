import { describe, expect, it } from 'vitest';
import { createDiaryEntries } from '../support/diaryFactories.js';
import { addMember, createActiveProfile, createFamilyClient } from '../support/factories.js';
import {
  completeStep,
  createPatient,
  getWeek,
  logCalmness,
  logLevels,
} from '../support/progressFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createTwoCaregivers() {
  const patient = await createActiveProfile(server);
  const secondMember = await addMember(server, patient.profile, { name: 'Sam' });
  await createDiaryEntries(patient.family, patient.profile, {
    '2027-01-06': 5,
    '2027-01-12': 1,
    '2027-01-13': 2,
  });
  await createDiaryEntries(secondMember, patient.profile, { '2027-01-13': 5 });
  return patient;
}

function listDailyValues(week, field) {
  return week.dailySummaries.map((day) => day[field]);
}

describe('GET /week calmness', () => {
  it("is the mean over meals, not over days, beside the previous week's", async () => {
    const patient = await createActiveProfile(server);
    await logCalmness(patient, '2026-12-30', [5]);
    await logCalmness(patient, '2026-12-31', [2, 3]);
    await logCalmness(patient, '2027-01-07', [1]);
    await logCalmness(patient, '2027-01-13', [5, 5]);
    await logCalmness(patient, '2027-01-14', [1]);

    const week = await getWeek(patient);

    expect(week.calmness).toEqual({ average: 3.7, previousAverage: 2.5 });
  });

  it('is null on a day without a meal', async () => {
    const patient = await createActiveProfile(server);
    await logCalmness(patient, '2027-01-08', [3, 4]);

    const week = await getWeek(patient);

    expect(listDailyValues(week, 'averageCalmness')).toEqual([
      null,
      3.5,
      null,
      null,
      null,
      null,
      null,
    ]);
  });
});

describe('GET /week diary', () => {
  it("excludes another caregiver's entries for a member", async () => {
    const patient = await createTwoCaregivers();

    const week = await getWeek(patient);

    expect(week.diary).toEqual({ kind: 'caregiverStress', average: 1.5, entryCount: 2 });
    expect(listDailyValues(week, 'averageDiaryScore').slice(-3)).toEqual([null, 1, 2]);
  });

  it("averages two caregivers' entries of one day for the care team", async () => {
    const { clinician, profile } = await createTwoCaregivers();

    const { body: week } = await clinician.get('/week', { profileId: profile.id });

    expect(week.diary).toEqual({ kind: 'caregiverStress', average: 2.7, entryCount: 3 });
    expect(listDailyValues(week, 'averageDiaryScore').slice(-3)).toEqual([null, 1, 3.5]);
  });

  it('lists only the caller as an author for a member', async () => {
    const patient = await createTwoCaregivers();

    const week = await getWeek(patient);

    expect(week.diaryAuthors).toMatchObject([{ authorId: patient.family.user.id, average: 1.5 }]);
  });

  it("lists each author's daily scores for the care team", async () => {
    const { clinician, profile } = await createTwoCaregivers();

    const { body: week } = await clinician.get('/week', { profileId: profile.id });

    expect(week.diaryAuthors).toMatchObject([
      { authorName: null, average: 1.5, dailyScores: [null, null, null, null, null, 1, 2] },
      { authorName: 'Sam', average: 5, dailyScores: [null, null, null, null, null, null, 5] },
    ]);
  });

  it('does not average stress with mood after a subjectType correction', async () => {
    const patient = await createActiveProfile(server, { ageBand: 'teen' });
    const { clinician, family, profile } = patient;
    await createDiaryEntries(family, profile, { '2027-01-11': 1 });
    await clinician.patch(`/profiles/${profile.id}`, { subjectType: 'self' });
    await createDiaryEntries(family, profile, { '2027-01-13': 4 });

    const week = await getWeek(patient);

    expect(week.diary).toEqual({ kind: 'selfMood', average: 4, entryCount: 1 });
  });
});

describe('GET /week access', () => {
  it('returns the same summary to the only member and to the care team', async () => {
    const patient = await createPatient(server);
    await logLevels(patient, 'Carrot', { '2027-01-05': 1, '2027-01-12': 2 });
    await completeStep(patient, '2027-01-11', { levelReached: 3 });
    await createDiaryEntries(patient.family, patient.profile, { '2027-01-12': 2 });

    const response = await patient.clinician.get('/week', { profileId: patient.profile.id });

    expect(response.status).toBe(200);
    expect(response.body).toEqual(await getWeek(patient));
  });

  it('returns 403 for another family', async () => {
    const { profile } = await createActiveProfile(server);
    const otherFamily = await createFamilyClient(server);

    const response = await otherFamily.get('/week', { profileId: profile.id });

    expect(response.status).toBe(403);
  });
});

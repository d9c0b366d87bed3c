import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { completeStep, createPatient, getWeek, logCalmness } from '../support/progressFactories.js';
import { createMealLog } from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function listDaysOfMonth(week) {
  return week.dailySummaries.map(({ date }) => Number(date.slice(-2)));
}

describe.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'GET /week on a server in %s',
  (serverTimeZone) => {
    beforeEach(() => {
      vi.stubEnv('TZ', serverTimeZone);
    });

    afterEach(() => {
      vi.unstubAllEnvs();
    });

    it.each([
      ['the start of daylight saving time', '2026-03-10', [4, 5, 6, 7, 8, 9, 10]],
      ['the end of daylight saving time', '2026-11-03', [28, 29, 30, 31, 1, 2, 3]],
      ['New Year', '2027-01-05', [30, 31, 1, 2, 3, 4, 5]],
    ])('has seven days and one Sunday across %s', async (_, endDate, expectedDays) => {
      const patient = await createPatient(server, {
        timeZone: 'America/Los_Angeles',
        activatedDate: '2026-01-01',
        publishedAt: '2026-01-02',
        weekdays: [7],
      });

      const week = await getWeek(patient, endDate);

      expect(listDaysOfMonth(week)).toEqual(expectedDays);
      expect(week.dailySummaries.map((day) => day.practice.scheduledCount)).toEqual([
        0, 0, 0, 0, 1, 0, 0,
      ]);
    });

    it('counts the entries on both sides of New Year', async () => {
      const patient = await createPatient(server);
      await completeStep(patient, '2026-12-31');
      await completeStep(patient, '2027-01-01');
      await logCalmness(patient, '2026-12-26', [1]);
      await logCalmness(patient, '2026-12-27', [3]);
      await logCalmness(patient, '2027-01-02', [4]);

      const week = await getWeek(patient, '2027-01-02');

      expect(week).toMatchObject({
        practice: { doneCount: 2, scheduledCount: 7, percent: 29 },
        calmness: { average: 3.5, previousAverage: 1 },
      });
    });

    it.each([
      ['Pacific/Auckland', '2027-01-12T00:30:00+13:00'],
      ['Pacific/Pago_Pago', '2027-01-12T23:30:00-11:00'],
    ])("keeps a meal on the phone's date in %s", async (timeZone, recordedAt) => {
      const patient = await createPatient(server, { timeZone });
      await createMealLog(patient.family, patient.profile, { date: '2027-01-12', recordedAt });

      const week = await getWeek(patient, '2027-01-13');

      expect(week.dailySummaries.map((day) => day.mealCount)).toEqual([0, 0, 0, 0, 0, 1, 0]);
    });

    it.each([
      ['Pacific/Kiritimati', '2027-01-14'],
      ['Pacific/Pago_Pago', '2027-01-12'],
    ])(
      'ends by default on today in %s, the first day of a new plan',
      async (timeZone, expectedEndDate) => {
        const publishedAt = '2027-01-13T10:30:00Z';
        server.clock.setTime(publishedAt);
        const patient = await createPatient(server, { timeZone, publishedAt });

        const week = await getWeek(patient);

        expect(week).toMatchObject({ endDate: expectedEndDate, practice: { scheduledCount: 1 } });
      },
    );
  },
);

import { describe, expect, it } from 'vitest';
import {
  createActiveProfile,
  createClinicianClient,
  createInvitedProfile,
} from '../support/factories.js';
import { sendMessage } from '../support/messageFactories.js';
import { listAllPages } from '../support/pages.js';
import { completeStep, createPatient, logLevels } from '../support/progressFactories.js';
import { publishPracticePlan } from '../support/recordFactories.js';
import { countStatements } from '../support/statements.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function listNames(items) {
  return items.map((item) => item.displayName);
}

/** Creates a clinician with invited profiles, whose review reason is noActivePlan. */
async function createCaseload(displayNames) {
  const clinician = await createClinicianClient(server);
  for (const displayName of displayNames) {
    await createInvitedProfile(server, { clinician, displayName });
  }
  return clinician;
}

describe('GET /caseload', () => {
  it('returns the practice figure and the activity of the last 7 days', async () => {
    const patient = await createPatient(server, { weekdays: [1, 3, 5, 7] });
    await logLevels(patient, 'Pasta', { '2027-01-06': 5, '2027-01-07': 5 });
    await completeStep(patient, '2027-01-11');

    const { body } = await patient.clinician.get('/caseload');

    expect(body.items).toEqual([
      {
        id: patient.profile.id,
        displayName: 'Milo',
        ageBand: 'child',
        subjectType: 'dependent',
        status: 'active',
        timeZone: 'UTC',
        activatedDate: '2026-11-02',
        today: '2027-01-13',
        activePlanVersion: 1,
        lastLogDate: '2027-01-11',
        unreadCount: 0,
        reviewReasons: [],
        practice: { doneCount: 1, scheduledCount: 4, percent: 25 },
        activity: [
          { date: '2027-01-07', hasLog: true },
          { date: '2027-01-08', hasLog: false },
          { date: '2027-01-09', hasLog: false },
          { date: '2027-01-10', hasLog: false },
          { date: '2027-01-11', hasLog: true },
          { date: '2027-01-12', hasLog: false },
          { date: '2027-01-13', hasLog: false },
        ],
      },
    ]);
  });

  it("computes each row in its own profile's time zone", async () => {
    const clinician = await createClinicianClient(server);
    for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
      const patient = await createPatient(server, { clinician, timeZone, displayName: timeZone });
      await completeStep(patient, '2027-01-07');
    }

    const { body } = await clinician.get('/caseload');

    expect(body.items).toMatchObject([
      { today: '2027-01-13', practice: { doneCount: 1, scheduledCount: 7 } },
      { today: '2027-01-14', practice: { doneCount: 0, scheduledCount: 7 } },
    ]);
  });

  it.each([1, 2, 100])(
    'orders rows with a review reason first, then by name, with limit %i',
    async (limit) => {
      const clinician = await createCaseload(['Zoe', 'Élodie', 'ben', 'ben']);
      await createPatient(server, { clinician, displayName: 'Ada', activatedDate: '2027-01-13' });

      const items = await listAllPages(clinician, '/caseload', { limit });

      expect(listNames(items)).toEqual(['ben', 'ben', 'Élodie', 'Zoe', 'Ada']);
    },
  );

  it.each([1, 50])('orders unread messages before other reasons, with limit %i', async (limit) => {
    const clinician = await createCaseload(['Ada', 'Ben']);
    const { family, profile } = await createPatient(server, { clinician, displayName: 'Zoe' });
    await sendMessage(family, profile);

    const items = await listAllPages(clinician, '/caseload', { limit });

    expect(listNames(items)).toEqual(['Zoe', 'Ada', 'Ben']);
  });

  it('skips no row when the last row of a page loses its review reason', async () => {
    const clinician = await createCaseload(['Ada', 'Ben', 'Cleo']);
    const { body: firstPage } = await clinician.get('/caseload', { limit: 1 });
    await publishPracticePlan(clinician, firstPage.items[0]);

    const { body } = await clinician.get('/caseload', { limit: 2, cursor: firstPage.nextCursor });

    expect(listNames(body.items)).toEqual(['Ben', 'Cleo']);
  });

  it('counts the matching rows of all pages', async () => {
    const clinician = await createCaseload(['Ada', 'Ben']);
    await createPatient(server, { clinician, activatedDate: '2027-01-13' });

    const { body } = await clinician.get('/caseload', { limit: 1 });

    expect(body).toMatchObject({ totalCount: 3, reviewCount: 2 });
  });

  it.each([
    [' ZOE ', ['Zoë B.']],
    ['mílo', ['Milo']],
    ['%', ['100% Max']],
    ['_', []],
    ['', ['100% Max', 'Milo', 'Zoë B.']],
  ])('matches search %j as text, ignoring case and accents', async (search, expectedNames) => {
    const clinician = await createCaseload(['Zoë B.', 'Milo', '100% Max']);

    const { body } = await clinician.get('/caseload', { search });

    expect(listNames(body.items)).toEqual(expectedNames);
  });

  it.each([
    ['active', ['Active']],
    ['invited', ['Invited']],
    ['archived', ['Archived']],
    [undefined, ['Active', 'Invited']],
  ])('filters by status %s', async (status, expectedNames) => {
    const clinician = await createCaseload(['Invited']);
    await createActiveProfile(server, { clinician, displayName: 'Active' });
    await createActiveProfile(server, { clinician, displayName: 'Archived', status: 'archived' });

    const { body } = await clinician.get('/caseload', { status });

    expect(listNames(body.items)).toEqual(expectedNames);
  });

  it('omits the profiles of the clinic that do not list the caller', async () => {
    const { profile } = await createActiveProfile(server);
    const colleague = await createClinicianClient(server, { clinicId: profile.clinicId });

    const { body } = await colleague.get('/caseload');

    expect(body).toEqual({ items: [], nextCursor: null, totalCount: 0, reviewCount: 0 });
  });

  it('returns 403 for a family account', async () => {
    const { family } = await createActiveProfile(server);

    const response = await family.get('/caseload');

    expect(response.status).toBe(403);
  });

  it.each([1, 12])('sends 8 statements for %i patients', async (patientCount) => {
    const clinician = await createClinicianClient(server);
    for (let index = 0; index < patientCount; index += 1) {
      await completeStep(await createPatient(server, { clinician }), '2027-01-12');
    }

    const statementCount = await countStatements(() => clinician.get('/caseload'));

    expect(statementCount).toBe(8);
  });
});

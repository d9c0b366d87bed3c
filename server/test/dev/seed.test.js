import { beforeAll, describe, expect, it } from 'vitest';
import { seedDemoData } from '../../dev/seed/index.js';
import { PATIENTS } from '../../dev/seed/patients/index.js';
import { PLAN_TEMPLATE } from '../../dev/seed/planTemplate.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins.js';
import { createApiClient } from '../support/apiClient.js';
import { PROHIBITED_WORD_PATTERN } from '../support/prohibitedWords.js';
import { getToday } from '../support/recordFactories.js';
import { verifySignIn } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function verifyPassword(email) {
  return verifySignIn(server, { email, password: TEST_PASSWORD });
}

async function signIn(email) {
  const { body } = await verifyPassword(email);
  return createApiClient(server, { token: body.token });
}

function findPatient(displayName) {
  return PATIENTS.find((patient) => patient.displayName === displayName);
}

describe('seedDemoData', () => {
  beforeAll(() => seedDemoData(server));

  it.each(TEST_LOGINS)('lets $email sign in with the test password', async ({ email }) => {
    const response = await verifyPassword(email);

    expect(response.status).toBe(200);
  });

  it('shows every review reason in the active caseload', async () => {
    const clinician = await signIn('dana@example.org');

    const { body } = await clinician.get('/caseload', { status: 'active' });

    expect(
      body.items.map((item) => [item.displayName, item.reviewReasons.map(({ type }) => type)]),
    ).toEqual([
      ['Marcus', ['lowMood']],
      ['Milo', ['unreadMessages', 'targetReached']],
      ['Priya', ['highStress']],
      ['Theo', ['unreadMessages', 'noActivePlan']],
      ['Jonah', ['noRecentLog']],
      ['Elena', []],
      ['Zoë', []],
    ]);
  });

  it("schedules all four step kinds and two practice steps on every day of Milo's plan", async () => {
    const family = await signIn('jordan@example.org');

    const { plan } = await getToday(family, findPatient('Milo'));

    expect(plan.steps.map((step) => [step.kind, step.weekdays.length])).toEqual([
      ['routine', 7],
      ['safe', 7],
      ['practice', 7],
      ['practice', 7],
      ['note', 7],
    ]);
  });

  it('gives the invited profile an open and an expired code', async () => {
    const clinician = await signIn('dana@example.org');

    const { body } = await clinician.get('/invites', { profileId: findPatient('Noor').id });

    expect(body.items.map((invite) => invite.status)).toEqual(['open', 'expired']);
  });

  it('contains no word that grades eating', () => {
    expect(JSON.stringify([PATIENTS, PLAN_TEMPLATE])).not.toMatch(PROHIBITED_WORD_PATTERN);
  });
});

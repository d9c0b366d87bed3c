import { isTable } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import * as schema from '../../src/db/schema/index.js';
import {
  addClinician,
  createActiveProfile,
  createClinicianClient,
  createFamilyClient,
} from '../support/factories.js';
import { createMealLog, listMealLogs } from '../support/recordFactories.js';
import { getFailure, listSortedStatuses } from '../support/responses.js';
import { requestSignInCode } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function dumpDatabase() {
  const tables = Object.values(schema).filter(isTable);
  return JSON.stringify(await Promise.all(tables.map((table) => server.db.select().from(table))));
}

describe('GET /me', () => {
  it("lists a family's profiles in join order, including archived ones", async () => {
    const { family } = await createActiveProfile(server, { displayName: 'Milo' });
    await createActiveProfile(server, { family, displayName: 'Ada', status: 'archived' });
    await createActiveProfile(server, { displayName: 'Unrelated' });

    const response = await family.get('/me');

    expect(response.body.profiles).toMatchObject([
      { displayName: 'Milo', status: 'active' },
      { displayName: 'Ada', status: 'archived' },
    ]);
  });

  it.each([
    ['active', { safetyNote: 'No nuts', members: [{ email: null }] }],
    ['archived', { safetyNote: null, members: [] }],
  ])('returns an %s profile with %j', async (status, expected) => {
    const { family } = await createActiveProfile(server, { status, safetyNote: 'No nuts' });

    const response = await family.get('/me');

    expect(response.body.profiles).toMatchObject([expected]);
  });

  it("lists the ids of only the clinician's own profiles, including archived ones", async () => {
    const { profile, clinician } = await createActiveProfile(server, { status: 'archived' });
    await createActiveProfile(server);

    const response = await clinician.get('/me');

    expect(response.body.careTeamProfileIds).toEqual([profile.id]);
  });

  it("returns a clinician's clinic and no profiles", async () => {
    const { profile, clinician } = await createActiveProfile(server);

    const response = await clinician.get('/me');

    expect(response.body).toMatchObject({
      user: { clinic: { id: profile.clinicId } },
      profiles: [],
    });
  });
});

describe('PATCH /me', () => {
  it.each([
    [{ name: ' Sam ' }, { name: 'Sam', title: 'Dietitian' }],
    [{ title: '' }, { name: 'Dana', title: null }],
    [{ role: 'family' }, { name: 'Dana', role: 'clinician' }],
  ])('answers changes %j with user %j', async (changes, expected) => {
    const clinician = await createClinicianClient(server, { name: 'Dana', title: 'Dietitian' });

    const response = await clinician.patch('/me', changes);

    expect(response.body.user).toMatchObject(expected);
  });

  it('returns 403 when a family user sets a title', async () => {
    const family = await createFamilyClient(server);

    const response = await family.patch('/me', { title: 'Dietitian' });

    expect(getFailure(response)).toEqual([403, 'forbidden']);
  });
});

describe('DELETE /account', () => {
  it('invalidates the token', async () => {
    const family = await createFamilyClient(server);

    const response = await family.delete('/account');

    expect(response.status).toBe(204);
    expect((await family.get('/me')).status).toBe(401);
  });

  it('leaves the email address and user id in no table', async () => {
    const { profile, family } = await createActiveProfile(server);
    await family.get(`/profiles/${profile.id}`);
    await requestSignInCode(server, family.user.email);

    await family.delete('/account');

    expect(await dumpDatabase()).not.toMatch(new RegExp(`${family.user.email}|${family.user.id}`));
  });

  it('keeps records without an author', async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const mealLog = await createMealLog(family, profile);

    await family.delete('/account');

    expect(await listMealLogs(clinician, profile)).toEqual([{ ...mealLog, createdBy: null }]);
  });

  it.each([
    ['active', 'invited'],
    ['archived', 'archived'],
  ])("leaves the last member's %s profile %s", async (status, expected) => {
    const { profile, family, clinician } = await createActiveProfile(server, { status });

    await family.delete('/account');

    expect((await clinician.get(`/profiles/${profile.id}`)).body.status).toBe(expected);
  });

  it("returns 409 with the profile's id to its only clinician", async () => {
    const { profile, clinician } = await createActiveProfile(server);

    const response = await clinician.delete('/account');

    expect(getFailure(response)).toEqual([409, 'last_clinician']);
    expect(response.body.error.message).toContain(`handed over first: ${profile.id}`);
  });

  it('keeps one clinician when the last two delete their accounts concurrently', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const colleague = await addClinician(server, profile);

    const responses = await Promise.all([
      clinician.delete('/account'),
      colleague.delete('/account'),
    ]);

    expect(listSortedStatuses(responses)).toEqual([204, 409]);
  });
});

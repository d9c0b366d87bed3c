import { describe, expect, it } from 'vitest';
import {
  addClinician,
  addMember,
  createActiveProfile,
  createClinicianClient,
  createFamilyClient,
} from '../support/factories.js';
import { getFailure, listSortedStatuses } from '../support/responses.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function getClinicianPath(profile, client) {
  return `/profiles/${profile.id}/clinicians/${client.user.id}`;
}

function getMemberPath(profile, client) {
  return `/profiles/${profile.id}/members/${client.user.id}`;
}

describe('PUT /profiles/{id}/clinicians/{userId}', () => {
  it('gives a colleague access', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const colleague = await createClinicianClient(server, { clinicId: profile.clinicId });

    await clinician.put(getClinicianPath(profile, colleague));

    expect((await colleague.get(`/profiles/${profile.id}`)).status).toBe(200);
  });

  it('ignores a clinician who is already listed', async () => {
    const { profile, clinician } = await createActiveProfile(server);

    const response = await clinician.put(getClinicianPath(profile, clinician));

    expect(response.body.clinicianIds).toEqual([clinician.user.id]);
  });

  it.each([
    ['a clinician of another clinic', () => createClinicianClient(server)],
    ['a family user', () => createFamilyClient(server)],
    [
      'a disabled colleague',
      (clinicId) => createClinicianClient(server, { clinicId, disabledAt: server.clock.now() }),
    ],
  ])('returns 404 for %s', async (_, createClient) => {
    const { profile, clinician } = await createActiveProfile(server);
    const otherClient = await createClient(profile.clinicId);

    const response = await clinician.put(getClinicianPath(profile, otherClient));

    expect(getFailure(response)).toEqual([404, 'not_found']);
  });

  it('returns 403 for a colleague who adds their own id', async () => {
    const { profile } = await createActiveProfile(server);
    const colleague = await createClinicianClient(server, { clinicId: profile.clinicId });

    const response = await colleague.put(getClinicianPath(profile, colleague));

    expect(getFailure(response)).toEqual([403, 'forbidden']);
  });
});

describe('DELETE /profiles/{id}/clinicians/{userId}', () => {
  it("ends the colleague's access", async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const colleague = await addClinician(server, profile);

    await clinician.delete(getClinicianPath(profile, colleague));

    expect((await colleague.get(`/profiles/${profile.id}`)).status).toBe(403);
  });

  it('returns 409 for the only enabled clinician', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    await addClinician(server, profile, { disabledAt: server.clock.now() });

    const response = await clinician.delete(getClinicianPath(profile, clinician));

    expect(getFailure(response)).toEqual([409, 'last_clinician']);
  });

  it('keeps one clinician when the last two leave concurrently', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const clients = [clinician, await addClinician(server, profile)];

    const responses = await Promise.all(
      clients.map((client) => client.delete(getClinicianPath(profile, client))),
    );

    expect(listSortedStatuses(responses)).toEqual([204, 409]);
  });
});

describe('DELETE /profiles/{id}/members/{userId}', () => {
  it("ends the member's access", async () => {
    const { profile, clinician, family } = await createActiveProfile(server);

    await clinician.delete(getMemberPath(profile, family));

    expect(getFailure(await family.get(`/profiles/${profile.id}`))).toEqual([403, 'forbidden']);
  });

  it('makes the earliest remaining member the owner', async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const secondMember = await addMember(server, profile);
    await addMember(server, profile);

    await clinician.delete(getMemberPath(profile, family));

    const { body } = await clinician.get(`/profiles/${profile.id}`);
    expect(body).toMatchObject({ status: 'active', ownerUserId: secondMember.user.id });
  });

  it('returns the profile to invited when the last members are removed concurrently', async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const members = [family, await addMember(server, profile)];

    await Promise.all(members.map((member) => clinician.delete(getMemberPath(profile, member))));

    const { body } = await clinician.get(`/profiles/${profile.id}`);
    expect(body).toMatchObject({ status: 'invited', ownerUserId: null, members: [] });
  });

  it('returns 403 for another member', async () => {
    const { profile, family } = await createActiveProfile(server);
    const secondMember = await addMember(server, profile);

    const response = await family.delete(getMemberPath(profile, secondMember));

    expect(getFailure(response)).toEqual([403, 'forbidden']);
  });
});

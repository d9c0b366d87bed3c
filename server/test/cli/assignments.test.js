import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { assignProfiles } from '../../src/cli/commands/assignments.js';
import { archiveProfile } from '../../src/profiles/lifecycle.js';
import { createActiveProfile, createClinic, createClinicianClient } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Creates a clinician with an active and an archived profile, and a colleague with none. */
async function createCaseload(colleagueOverrides) {
  const { profile, clinician } = await createActiveProfile(server);
  const archived = await createActiveProfile(server, { clinician });
  await archiveProfile(server.db, archived.profile.id);
  const colleague = await createClinicianClient(server, {
    clinicId: profile.clinicId,
    ...colleagueOverrides,
  });
  return {
    profileIds: [profile.id, archived.profile.id],
    clinician,
    colleague,
    from: clinician.user.email,
    to: colleague.user.email,
  };
}

/** Returns each client's response status for each of the caseload's profiles. */
async function getAccessStatuses({ profileIds, clinician, colleague }) {
  async function listStatuses(client) {
    const requests = profileIds.map((profileId) => client.get('/messages', { profileId }));
    return (await Promise.all(requests)).map((response) => response.status);
  }
  return { clinician: await listStatuses(clinician), colleague: await listStatuses(colleague) };
}

describe('assign-profile', () => {
  it('moves a whole caseload, including archived profiles', async () => {
    const { from, to, ...caseload } = await createCaseload();

    await assignProfiles(server, { from, to });

    expect(await getAccessStatuses(caseload)).toEqual({
      clinician: [403, 403],
      colleague: [200, 200],
    });
  });

  it('moves only the given profile', async () => {
    const { from, to, ...caseload } = await createCaseload();

    await assignProfiles(server, { from, to, profile: caseload.profileIds[0] });

    expect(await getAccessStatuses(caseload)).toEqual({
      clinician: [403, 200],
      colleague: [200, 403],
    });
  });

  it('keeps the current clinician without --from', async () => {
    const { to, ...caseload } = await createCaseload();

    await assignProfiles(server, { to, profile: caseload.profileIds[0] });

    expect(await getAccessStatuses(caseload)).toEqual({
      clinician: [200, 200],
      colleague: [200, 403],
    });
  });

  it.each([
    ['of another clinic', async () => ({ clinicId: (await createClinic(server)).id })],
    ['who is disabled', async () => ({ disabledAt: server.clock.now() })],
  ])('rejects a clinician %s', async (_, createOverrides) => {
    const { from, to } = await createCaseload(await createOverrides());

    const result = assignProfiles(server, { from, to });

    await expect(result).rejects.toThrow('is not an enabled clinician of the same clinic');
  });

  it.each([
    ['neither --profile nor --from', ({ to }) => ({ to }), 'Specify --profile, --from or both'],
    ['equal --from and --to', ({ from }) => ({ from, to: from }), 'must be different'],
    ['an unknown profile', ({ to }) => ({ to, profile: randomUUID() }), 'does not exist'],
    [
      'a --from without profiles',
      ({ from, to }) => ({ from: to, to: from }),
      'not on any care team',
    ],
  ])('rejects %s', async (_, buildOptions, expectedMessage) => {
    const options = buildOptions(await createCaseload());

    await expect(assignProfiles(server, options)).rejects.toThrow(expectedMessage);
  });
});

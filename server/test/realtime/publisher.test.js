import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/db/schema/index.js';
import { withRealtimePublisher } from '../../src/realtime/realtimeServer.js';
import {
  addClinician,
  createActiveProfile,
  createClinicianClient,
  createFamilyClient,
  createInvite,
  redeemCode,
} from '../support/factories.js';
import { connectSocket, recordEvents, waitForEvent } from '../support/sockets.js';
import { startSecondInstance, useTestServer } from '../support/testServer.js';

const SENTINEL_PROFILE_ID = '00000000-0000-4000-8000-000000000000';

const server = useTestServer();

/** Connects to another instance than the one that handles the test's requests. */
async function connectRemoteSocket(client) {
  return connectSocket(await startSecondInstance(server), client);
}

/**
 * Publishes `probe` on `profile` and returns the payloads that `socket` received. PostgreSQL
 * delivers notifications in commit order, so a later sentinel event proves that no more follow.
 */
async function listReceivedProbes({ socket, client, profile }) {
  const probes = recordEvents(socket, 'probe');
  const changes = recordEvents(socket, 'profile:changed');
  await withRealtimePublisher(server, (realtime) =>
    realtime.publishProfileEvent(profile.id, 'probe', 'payload'),
  );
  await withRealtimePublisher(server, (realtime) =>
    realtime.publishProfileChanged(SENTINEL_PROFILE_ID, { formerUserIds: [client.user.id] }),
  );
  await expect.poll(() => changes).toContainEqual({ profileId: SENTINEL_PROFILE_ID });
  return probes;
}

describe('recipients', () => {
  it.each(['family', 'clinician'])(
    'sends only the profileId of a write to the %s',
    async (role) => {
      const { profile, ...clients } = await createActiveProfile(server);
      const event = waitForEvent(await connectSocket(server, clients[role]), 'profile:changed');

      await clients.clinician.patch(`/profiles/${profile.id}`, { safetyNote: 'No nuts' });

      expect(await event).toEqual({ profileId: profile.id });
    },
  );

  it('delivers an event from a process that serves no sockets', async () => {
    const { profile, family } = await createActiveProfile(server);
    const socket = await connectSocket(server, family);

    const probes = await listReceivedProbes({ socket, client: family, profile });

    expect(probes).toEqual(['payload']);
  });

  it('sends nothing to another family when the profile has no recipient', async () => {
    const { profile } = await createActiveProfile(server);
    await server.db.delete(sessions);
    const { family: otherFamily } = await createActiveProfile(server);
    const socket = await connectSocket(server, otherFamily);

    const probes = await listReceivedProbes({ socket, client: otherFamily, profile });

    expect(probes).toEqual([]);
  });

  it('sends nothing to the open socket of an expired session', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const socket = await connectSocket(server, clinician);
    server.clock.advanceBy({ days: 7 });

    const probes = await listReceivedProbes({ socket, client: clinician, profile });

    expect(probes).toEqual([]);
  });

  it('delivers every payload size around the NOTIFY limit', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    await server.db.delete(sessions).where(eq(sessions.userId, clinician.user.id));
    const probes = recordEvents(await connectSocket(server, family), 'probe');

    await withRealtimePublisher(server, async (realtime) => {
      for (let length = 7750; length < 7900; length += 1) {
        await realtime.publishProfileEvent(profile.id, 'probe', 'x'.repeat(length));
      }
    });

    await expect.poll(() => probes.length).toBe(150);
  });
});

describe('access changes on open sockets', () => {
  it('starts sending to a new member', async () => {
    const { profile } = await createActiveProfile(server);
    const { code } = await createInvite(server, profile);
    const invitee = await createFamilyClient(server);
    const socket = await connectRemoteSocket(invitee);

    await redeemCode(invitee, code);

    expect(await listReceivedProbes({ socket, client: invitee, profile })).toEqual(['payload']);
  });

  it('starts sending to a new clinician', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const colleague = await createClinicianClient(server, { clinicId: profile.clinicId });
    const event = waitForEvent(await connectRemoteSocket(colleague), 'profile:changed');

    await clinician.put(`/profiles/${profile.id}/clinicians/${colleague.user.id}`);

    expect(await event).toEqual({ profileId: profile.id });
  });

  it.each([
    ['a removed member', 'family', 'delete', (userId) => `members/${userId}`],
    ['a removed clinician', 'clinician', 'delete', (userId) => `clinicians/${userId}`],
    ['the family of an archived profile', 'family', 'post', () => 'archive'],
  ])('sends %s one last profile:changed and nothing more', async (_, role, method, getPath) => {
    const { profile, ...clients } = await createActiveProfile(server);
    const client = clients[role];
    const colleague = await addClinician(server, profile);
    const socket = await connectRemoteSocket(client);
    const lastEvent = waitForEvent(socket, 'profile:changed');

    await colleague[method](`/profiles/${profile.id}/${getPath(client.user.id)}`);

    expect(await lastEvent).toEqual({ profileId: profile.id });
    expect(await listReceivedProbes({ socket, client, profile })).toEqual([]);
  });
});

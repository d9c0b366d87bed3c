import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createProfileAccessCheck } from '../../src/access/profileAccess.js';
import { auditEvents } from '../../src/db/schema/index.js';
import {
  createActiveProfile,
  createClinicianClient,
  createFamilyClient,
} from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Resolves to 'allowed' or to the error code. */
async function getDecision(client, profileId, options) {
  const requireProfileAccess = createProfileAccessCheck(server);
  try {
    await requireProfileAccess({ user: client.user, profileId, action: 'getProfile', ...options });
    return 'allowed';
  } catch (error) {
    return error.code;
  }
}

function listAuditEvents(profileId) {
  return server.db.select().from(auditEvents).where(eq(auditEvents.profileId, profileId));
}

describe('requireProfileAccess', () => {
  it.each([
    ['active', 'family', {}, 'allowed'],
    ['active', 'family', { role: 'family', isWrite: true }, 'allowed'],
    ['active', 'family', { role: 'clinician' }, 'forbidden'],
    ['active', 'clinician', { role: 'clinician', isWrite: true }, 'allowed'],
    ['active', 'clinician', { role: 'family' }, 'forbidden'],
    ['archived', 'family', {}, 'profile_archived'],
    ['archived', 'clinician', {}, 'allowed'],
    ['archived', 'clinician', { isWrite: true }, 'profile_archived'],
    ['archived', 'clinician', { isWrite: true, isArchiveChange: true }, 'allowed'],
  ])('decides an %s profile for its %s with %j as %s', async (status, role, options, expected) => {
    const { profile, ...clients } = await createActiveProfile(server, { status });

    const decision = await getDecision(clients[role], profile.id, options);

    expect(decision).toBe(expected);
  });

  it.each(['family', 'clinician'])('refuses the %s of another profile', async (role) => {
    const { profile } = await createActiveProfile(server);
    const otherClients = await createActiveProfile(server);

    const decision = await getDecision(otherClients[role], profile.id);

    expect(decision).toBe('forbidden');
  });

  it('refuses an unlisted clinician of the same clinic', async () => {
    const { profile } = await createActiveProfile(server);
    const colleague = await createClinicianClient(server, { clinicId: profile.clinicId });

    const decision = await getDecision(colleague, profile.id);

    expect(decision).toBe('forbidden');
  });

  it('refuses an unknown profile', async () => {
    const family = await createFamilyClient(server);

    const decision = await getDecision(family, randomUUID());

    expect(decision).toBe('forbidden');
  });

  it('does not reveal the archived status to a non-member', async () => {
    const { profile } = await createActiveProfile(server, { status: 'archived' });
    const otherFamily = await createFamilyClient(server);

    const decision = await getDecision(otherFamily, profile.id);

    expect(decision).toBe('forbidden');
  });

  it("returns the profile with the caller's membership", async () => {
    const { profile, family } = await createActiveProfile(server);
    const requireProfileAccess = createProfileAccessCheck(server);

    const result = await requireProfileAccess({
      user: family.user,
      profileId: profile.id,
      action: 'getProfile',
    });

    expect(result).toMatchObject({ ...profile, membership: { userId: family.user.id } });
  });

  it('records an audit event for an allowed request', async () => {
    const { profile, clinician } = await createActiveProfile(server);

    await getDecision(clinician, profile.id);

    expect(await listAuditEvents(profile.id)).toMatchObject([
      {
        userId: clinician.user.id,
        userRole: 'clinician',
        action: 'getProfile',
        isWrite: false,
        isAllowed: true,
        occurredAt: new Date('2027-01-13T12:00:00Z'),
      },
    ]);
  });

  it('records an audit event for a refused request', async () => {
    const { profile } = await createActiveProfile(server);
    const otherFamily = await createFamilyClient(server);

    await getDecision(otherFamily, profile.id, { isWrite: true });

    expect(await listAuditEvents(profile.id)).toMatchObject([
      { userId: otherFamily.user.id, isWrite: true, isAllowed: false },
    ]);
  });
});

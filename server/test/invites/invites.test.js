import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createActiveProfile,
  createClinicianClient,
  createInvite,
  createInvitedProfile,
} from '../support/factories.js';
import { getFailure } from '../support/responses.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('POST /invites', () => {
  it('issues an unambiguous 8-character code that expires in 14 days', async () => {
    const { profile, clinician } = await createInvitedProfile(server);

    const response = await clinician.post('/invites', { profileId: profile.id });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: expect.any(String),
      profileId: profile.id,
      code: expect.stringMatching(/^[2-9A-HJ-NP-Z]{8}$/),
      status: 'open',
      createdAt: '2027-01-13T12:00:00.000Z',
      expiresAt: '2027-01-27T12:00:00.000Z',
      redeemedAt: null,
      redeemedBy: null,
    });
  });

  it.each([
    ['family', 'active', 'forbidden'],
    ['clinician', 'archived', 'profile_archived'],
  ])('refuses the %s of an %s profile with %s', async (role, status, expected) => {
    const { profile, ...clients } = await createActiveProfile(server, { status });

    const response = await clients[role].post('/invites', { profileId: profile.id });

    expect(getFailure(response)).toEqual([403, expected]);
  });
});

describe('GET /invites', () => {
  it('reports an open invite past expiresAt as expired', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    await createInvite(server, profile, { expiresAt: new Date('2027-01-12T00:00:00Z') });

    const response = await clinician.get('/invites', { profileId: profile.id });

    expect(response.body.items).toMatchObject([{ status: 'expired' }]);
  });

  it('pages from the newest invite to the oldest', async () => {
    const { profile, clinician } = await createInvitedProfile(server);
    const olderInvite = await createInvite(server, profile);
    server.clock.advanceBy({ seconds: 1 });
    const newerInvite = await createInvite(server, profile);
    const query = { profileId: profile.id, limit: 1 };

    const firstPage = await clinician.get('/invites', query);
    const lastPage = await clinician.get('/invites', {
      ...query,
      cursor: firstPage.body.nextCursor,
    });

    expect(firstPage.body.items).toMatchObject([{ id: newerInvite.id }]);
    expect(lastPage.body).toMatchObject({ items: [{ id: olderInvite.id }], nextCursor: null });
  });

  it('returns 403 for a member', async () => {
    const { profile, family } = await createActiveProfile(server);

    const response = await family.get('/invites', { profileId: profile.id });

    expect(getFailure(response)).toEqual([403, 'forbidden']);
  });
});

describe('POST /invites/{id}/revoke', () => {
  it.each(['open', 'revoked'])('returns an invite with status %s as revoked', async (status) => {
    const { profile, clinician } = await createInvitedProfile(server);
    const invite = await createInvite(server, profile, { status });

    const response = await clinician.post(`/invites/${invite.id}/revoke`);

    expect(response.body).toMatchObject({ id: invite.id, status: 'revoked' });
  });

  it('returns 409 for a redeemed invite', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    const invite = await createInvite(server, profile, { status: 'redeemed' });

    const response = await clinician.post(`/invites/${invite.id}/revoke`);

    expect(getFailure(response)).toEqual([409, 'invite_redeemed']);
  });

  it('returns 403 for an unlisted clinician', async () => {
    const { profile } = await createInvitedProfile(server);
    const invite = await createInvite(server, profile);
    const colleague = await createClinicianClient(server, { clinicId: profile.clinicId });

    const response = await colleague.post(`/invites/${invite.id}/revoke`);

    expect(getFailure(response)).toEqual([403, 'forbidden']);
  });

  it('returns 404 for an unknown id', async () => {
    const clinician = await createClinicianClient(server);

    const response = await clinician.post(`/invites/${randomUUID()}/revoke`);

    expect(getFailure(response)).toEqual([404, 'invite_not_found']);
  });
});

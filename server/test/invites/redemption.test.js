import { describe, expect, it } from 'vitest';
import {
  createActiveProfile,
  createFamilyClient,
  createInvite,
  createInvitedProfile,
  redeemCode,
} from '../support/factories.js';
import { listMessages, sendMessage } from '../support/messageFactories.js';
import { getFailure, listSortedStatuses, runInParallel } from '../support/responses.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Creates a profile with `createProfile`, an open invite and an unconnected `invitee`. */
async function createProfileWithInvite(createProfile, overrides) {
  const fixture = await createProfile(server, overrides);
  const { code } = await createInvite(server, fixture.profile);
  return { ...fixture, code, invitee: await createFamilyClient(server) };
}

describe('POST /invites/redeem', () => {
  it("activates the profile on the family's local date", async () => {
    const { invitee, code } = await createProfileWithInvite(createInvitedProfile);

    const response = await redeemCode(invitee, code, { timeZone: 'Pacific/Auckland' });

    expect(response.body).toMatchObject({
      status: 'active',
      subjectType: 'dependent',
      ownerUserId: invitee.user.id,
      timeZone: 'Pacific/Auckland',
      activatedDate: '2027-01-14',
    });
  });

  it.each([
    ['k7pm4xwa', 'K7PM4XWA'],
    ['K7PM-4XWB', 'K7PM4XWB'],
    [' k7pm 4xwc\n', 'K7PM4XWC'],
    ['K7PM\u20114XWD\u200b', 'K7PM4XWD'],
  ])('accepts %j for code %s', async (enteredCode, code) => {
    const { profile, invitee } = await createProfileWithInvite(createInvitedProfile);
    await createInvite(server, profile, { code });

    const response = await redeemCode(invitee, enteredCode);

    expect(response.status).toBe(200);
  });

  it.each(['ZZZZZZZZ', 'O0I1'])('returns 404 for unknown code %s', async (code) => {
    const family = await createFamilyClient(server);

    const response = await redeemCode(family, code);

    expect(getFailure(response)).toEqual([404, 'invite_not_found']);
  });

  it.each([
    { status: 'redeemed' },
    { status: 'revoked' },
    { expiresAt: new Date('2027-01-13T12:00:00Z') },
  ])('returns 410 and links nothing for an invite with %j', async (overrides) => {
    const { profile, invitee } = await createProfileWithInvite(createInvitedProfile);
    const { code } = await createInvite(server, profile, overrides);

    const response = await redeemCode(invitee, code);

    expect(getFailure(response)).toEqual([410, 'invite_unavailable']);
    expect((await invitee.get('/me')).body.profiles).toEqual([]);
  });

  it('returns 410 for an archived profile', async () => {
    const { invitee, code } = await createProfileWithInvite(createInvitedProfile, {
      status: 'archived',
    });

    const response = await redeemCode(invitee, code);

    expect(getFailure(response)).toEqual([410, 'invite_unavailable']);
  });

  it('returns 403 for a clinician', async () => {
    const { clinician, code } = await createProfileWithInvite(createInvitedProfile);

    const response = await redeemCode(clinician, code);

    expect(getFailure(response)).toEqual([403, 'forbidden']);
  });

  it('accepts exactly one of concurrent redemptions of a code', async () => {
    const { code } = await createProfileWithInvite(createInvitedProfile);
    const clients = await runInParallel(4, () => createFamilyClient(server));

    const responses = await Promise.all(clients.map((client) => redeemCode(client, code)));

    expect(listSortedStatuses(responses)).toEqual([200, 410, 410, 410]);
  });

  it('requires confirmation of self on a child profile', async () => {
    const { invitee, code } = await createProfileWithInvite(createInvitedProfile, {
      ageBand: 'child',
    });

    const response = await redeemCode(invitee, code, { subjectType: 'self' });

    expect(getFailure(response)).toEqual([409, 'confirmation_required']);
  });

  it('accepts the same code once self is confirmed', async () => {
    const { invitee, code } = await createProfileWithInvite(createInvitedProfile, {
      ageBand: 'child',
    });
    await redeemCode(invitee, code, { subjectType: 'self' });

    const response = await redeemCode(invitee, code, {
      subjectType: 'self',
      isSubjectTypeConfirmed: true,
    });

    expect(response.body).toMatchObject({ status: 'active', subjectType: 'self' });
  });

  it('gives the first member the whole thread', async () => {
    const { profile, clinician, invitee, code } =
      await createProfileWithInvite(createInvitedProfile);
    await sendMessage(clinician, profile, { body: 'Welcome' });

    await redeemCode(invitee, code);

    expect(await listMessages(invitee, profile)).toMatchObject([{ body: 'Welcome' }]);
  });

  it('returns 429 for a valid code after 10 unknown codes', async () => {
    const { invitee, code } = await createProfileWithInvite(createInvitedProfile);
    await runInParallel(10, () => redeemCode(invitee, 'ZZZZZZZZ'));

    const response = await redeemCode(invitee, code);

    expect(getFailure(response)).toEqual([429, 'rate_limited']);
  });
});

describe('POST /invites/redeem by a later member', () => {
  it('keeps ownerUserId and activatedDate', async () => {
    const { family, invitee, code } = await createProfileWithInvite(createActiveProfile, {
      activatedDate: '2026-12-01',
    });

    const response = await redeemCode(invitee, code);

    expect(response.body).toMatchObject({
      ownerUserId: family.user.id,
      activatedDate: '2026-12-01',
      members: [{ id: family.user.id }, { id: invitee.user.id }],
    });
  });

  it('hides earlier messages, even after the first member is removed', async () => {
    const { profile, family, clinician, invitee, code } =
      await createProfileWithInvite(createActiveProfile);
    await sendMessage(clinician, profile);
    await clinician.delete(`/profiles/${profile.id}/members/${family.user.id}`);

    await redeemCode(invitee, code);

    expect(await listMessages(invitee, profile)).toEqual([]);
  });

  it.each([
    ['self', 'dependent', 'subject_type_mismatch'],
    ['dependent', 'self', 'subject_type_mismatch'],
    ['self', 'self', 'profile_full'],
  ])(
    'refuses %s on a %s profile with %s and leaves the invite open',
    async (choice, subjectType, expected) => {
      const { profile, clinician, invitee, code } = await createProfileWithInvite(
        createActiveProfile,
        {
          subjectType,
          ageBand: 'teen',
        },
      );

      const response = await redeemCode(invitee, code, { subjectType: choice });

      const { body } = await clinician.get('/invites', { profileId: profile.id });
      expect(getFailure(response)).toEqual([409, expected]);
      expect(body.items).toMatchObject([{ status: 'open' }]);
    },
  );

  it('returns 409 for an existing member', async () => {
    const { family, code } = await createProfileWithInvite(createActiveProfile);

    const response = await redeemCode(family, code);

    expect(getFailure(response)).toEqual([409, 'already_member']);
  });

  it('admits one member when two codes of a self profile are redeemed concurrently', async () => {
    const { profile, invitee, code } = await createProfileWithInvite(createInvitedProfile, {
      ageBand: 'teen',
    });
    const otherInvite = await createInvite(server, profile);
    const otherInvitee = await createFamilyClient(server);

    const responses = await Promise.all([
      redeemCode(invitee, code, { subjectType: 'self' }),
      redeemCode(otherInvitee, otherInvite.code, { subjectType: 'self' }),
    ]);

    expect(listSortedStatuses(responses)).toEqual([200, 409]);
  });
});

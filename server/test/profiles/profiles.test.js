import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  addClinician,
  addMember,
  createActiveProfile,
  createClinicianClient,
  createFamilyClient,
  createInvitedProfile,
} from '../support/factories.js';
import { sendMessage } from '../support/messageFactories.js';
import { createProfileWithPlan } from '../support/recordFactories.js';
import { getFailure, listSortedStatuses, runInParallel } from '../support/responses.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function buildProfile(overrides) {
  return {
    id: randomUUID(),
    displayName: 'Noor',
    ageBand: 'child',
    timeZone: 'America/Denver',
    ...overrides,
  };
}

describe('POST /profiles', () => {
  it('creates an invited profile with the caller as its care team', async () => {
    const clinician = await createClinicianClient(server, { name: 'Dana' });
    const { id: clinicianId, clinicId } = clinician.user;
    const request = buildProfile({ safetyNote: 'Peanut allergy' });

    const response = await clinician.post('/profiles', request);

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      ...request,
      clinicId,
      subjectType: null,
      status: 'invited',
      ownerUserId: null,
      activatedDate: null,
      clinic: { id: clinicId, name: expect.any(String), replyHours: null },
      clinicianIds: [clinicianId],
      clinicians: [{ id: clinicianId, name: 'Dana', title: null }],
      members: [],
    });
  });

  it('creates one profile for concurrent repeats', async () => {
    const clinician = await createClinicianClient(server);
    const request = buildProfile();

    const responses = await runInParallel(3, () => clinician.post('/profiles', request));

    expect(listSortedStatuses(responses)).toEqual([200, 200, 201]);
  });

  it("returns 403 for the id of another care team's profile", async () => {
    const { profile } = await createInvitedProfile(server);
    const colleague = await createClinicianClient(server, { clinicId: profile.clinicId });

    const response = await colleague.post('/profiles', buildProfile({ id: profile.id }));

    expect(getFailure(response)).toEqual([403, 'forbidden']);
  });

  it('returns 403 for a family user', async () => {
    const family = await createFamilyClient(server);

    const response = await family.post('/profiles', buildProfile());

    expect(getFailure(response)).toEqual([403, 'forbidden']);
  });

  it('names the field and the limit for an oversized displayName', async () => {
    const clinician = await createClinicianClient(server);

    const response = await clinician.post(
      '/profiles',
      buildProfile({ displayName: 'x'.repeat(81) }),
    );

    expect(response.body.error.message).toMatch(/^displayName: .*80/);
  });
});

describe('GET /profiles/{id}', () => {
  it('returns the version of the active plan', async () => {
    const { profile, clinician } = await createProfileWithPlan(server);

    const response = await clinician.get(`/profiles/${profile.id}`);

    expect(response.body.activePlanVersion).toBe(1);
  });

  it("counts the caller's unread messages of this profile only", async () => {
    const { profile, clinician, family } = await createActiveProfile(server);
    const { profile: sibling } = await createActiveProfile(server, { clinician, family });
    await sendMessage(family, profile);
    await sendMessage(family, sibling);

    const response = await clinician.get(`/profiles/${profile.id}`);

    expect(response.body.unreadCount).toBe(1);
  });

  it("shows members' email addresses to a clinician", async () => {
    const { profile, clinician, family } = await createActiveProfile(server);

    const response = await clinician.get(`/profiles/${profile.id}`);

    expect(response.body.members).toEqual([
      {
        id: family.user.id,
        name: null,
        email: family.user.email,
        joinedAt: '2027-01-13T12:00:00.000Z',
      },
    ]);
  });

  it("hides members' email addresses from a member", async () => {
    const { profile, family } = await createActiveProfile(server);
    await addMember(server, profile);

    const response = await family.get(`/profiles/${profile.id}`);

    expect(response.body.members).toMatchObject([{ email: null }, { email: null }]);
  });

  it('omits disabled clinicians', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    await addClinician(server, profile, { disabledAt: server.clock.now() });

    const response = await clinician.get(`/profiles/${profile.id}`);

    expect(response.body.clinicianIds).toEqual([clinician.user.id]);
  });

  it('returns 403 for another family', async () => {
    const { profile } = await createActiveProfile(server);
    const { family: otherFamily } = await createActiveProfile(server);

    const response = await otherFamily.get(`/profiles/${profile.id}`);

    expect(getFailure(response)).toEqual([403, 'forbidden']);
  });
});

describe('PATCH /profiles/{id}', () => {
  it.each([
    [
      { displayName: ' Milo B. ', ageBand: 'teen' },
      { displayName: 'Milo B.', ageBand: 'teen', safetyNote: 'No nuts' },
    ],
    [{ subjectType: 'self' }, { subjectType: 'self' }],
    [{ safetyNote: '' }, { safetyNote: null }],
    [
      { displayName: null, subjectType: null },
      { displayName: 'Milo', subjectType: 'dependent' },
    ],
    [{}, { displayName: 'Milo', safetyNote: 'No nuts' }],
  ])("applies a clinician's changes %j", async (changes, expected) => {
    const { profile, clinician } = await createActiveProfile(server, { safetyNote: 'No nuts' });

    const response = await clinician.patch(`/profiles/${profile.id}`, changes);

    expect(response.body).toMatchObject(expected);
  });

  it('lets a member set timeZone', async () => {
    const { profile, family } = await createActiveProfile(server);

    const response = await family.patch(`/profiles/${profile.id}`, { timeZone: 'Asia/Kolkata' });

    expect(response.body.timeZone).toBe('Asia/Kolkata');
  });

  it.each([
    { displayName: 'Other' },
    { ageBand: 'teen' },
    { subjectType: 'self' },
    { safetyNote: null },
  ])("returns 403 for a member's changes %j", async (changes) => {
    const { profile, family } = await createActiveProfile(server);

    const response = await family.patch(`/profiles/${profile.id}`, { timeZone: 'UTC', ...changes });

    expect(getFailure(response)).toEqual([403, 'forbidden']);
  });

  it.each([
    ['self', 409],
    ['dependent', 200],
  ])(
    'answers subjectType %s on a profile with two members with %i',
    async (subjectType, expected) => {
      const { profile, clinician } = await createActiveProfile(server);
      await addMember(server, profile);

      const response = await clinician.patch(`/profiles/${profile.id}`, { subjectType });

      expect(response.status).toBe(expected);
    },
  );

  it('returns 403 for an archived profile', async () => {
    const { profile, clinician } = await createActiveProfile(server, { status: 'archived' });

    const response = await clinician.patch(`/profiles/${profile.id}`, { displayName: 'Other' });

    expect(getFailure(response)).toEqual([403, 'profile_archived']);
  });
});

describe('archive and restore', () => {
  it('closes an archived profile to its family', async () => {
    const { profile, clinician, family } = await createActiveProfile(server);

    await clinician.post(`/profiles/${profile.id}/archive`);

    const response = await family.get(`/profiles/${profile.id}`);
    expect(getFailure(response)).toEqual([403, 'profile_archived']);
  });

  it.each([
    ['archive', 'archived', createActiveProfile],
    ['restore', 'active', createActiveProfile],
    ['restore', 'invited', createInvitedProfile],
  ])(
    'answers %s of an archived profile with status %s',
    async (action, expected, createProfile) => {
      const { profile, clinician } = await createProfile(server, { status: 'archived' });

      const response = await clinician.post(`/profiles/${profile.id}/${action}`);

      expect(response.body.status).toBe(expected);
    },
  );

  it.each([
    ['archive', 'active'],
    ['restore', 'archived'],
  ])('refuses %s by a member', async (action, status) => {
    const { profile, family } = await createActiveProfile(server, { status });

    const response = await family.post(`/profiles/${profile.id}/${action}`);

    expect(getFailure(response)).toEqual([403, 'forbidden']);
  });
});

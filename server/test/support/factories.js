import { randomUUID } from 'node:crypto';
import { createSession } from '../../src/auth/sessions.js';
import {
  clinics,
  invites,
  profileClinicians,
  profileMembers,
  profiles,
  users,
} from '../../src/db/schema/index.js';
import { generateInviteCode } from '../../src/invites/inviteCode.js';
import { createApiClient } from './apiClient.js';

// In every factory, `overrides` are column values.

async function insertRow(server, table, values) {
  const [row] = await server.db.insert(table).values(values).returning();
  return row;
}

export function generateEmail() {
  return `${randomUUID()}@example.org`;
}

export function createClinic(server, overrides) {
  return insertRow(server, clinics, {
    name: `Clinic ${randomUUID()}`,
    region: 'Oregon',
    ...overrides,
  });
}

/** Opens a new session for `user`, and returns its API client with a `user` property. */
export async function createSessionClient(server, user, { deviceName } = {}) {
  const token = await createSession(server.db, { user, deviceName, now: server.clock.now() });
  return { ...createApiClient(server, { token }), user };
}

export async function createFamilyClient(server, overrides) {
  const user = await insertRow(server, users, { email: generateEmail(), ...overrides });
  return createSessionClient(server, user);
}

/** The clinician belongs to a new clinic unless `overrides.clinicId` is set. */
export async function createClinicianClient(server, overrides = {}) {
  const user = await insertRow(server, users, {
    email: generateEmail(),
    role: 'clinician',
    name: 'Dana Okafor',
    clinicId: overrides.clinicId ?? (await createClinic(server)).id,
    ...overrides,
  });
  return createSessionClient(server, user);
}

/** Returns `{ profile, clinician }`. Pass `clinician` to add to an existing client's caseload. */
export async function createInvitedProfile(server, { clinician, ...overrides } = {}) {
  const client = clinician ?? (await createClinicianClient(server));
  const profile = await insertRow(server, profiles, {
    clinicId: client.user.clinicId,
    displayName: 'Milo',
    ageBand: 'child',
    timeZone: 'UTC',
    createdAt: server.clock.now(),
    ...overrides,
  });
  await insertRow(server, profileClinicians, { profileId: profile.id, userId: client.user.id });
  return { profile, clinician: client };
}

/** Returns `{ profile, clinician, family }` for a dependent profile with one member. */
export async function createActiveProfile(server, { family, ...overrides } = {}) {
  const { profile, clinician } = await createInvitedProfile(server, {
    status: 'active',
    subjectType: 'dependent',
    activatedDate: '2026-11-02',
    ...overrides,
  });
  return { profile, clinician, family: await addMember(server, profile, { family }) };
}

/** Adds `family`, or a new user with `overrides`, as a member, and returns that client. */
export async function addMember(
  server,
  profile,
  { family, visibleAfterSequence = 0, ...overrides } = {},
) {
  const client = family ?? (await createFamilyClient(server, overrides));
  await insertRow(server, profileMembers, {
    profileId: profile.id,
    userId: client.user.id,
    joinedAt: server.clock.now(),
    visibleAfterSequence,
  });
  return client;
}

/** Adds a new clinician of the profile's clinic to its care team, and returns that client. */
export async function addClinician(server, profile, overrides) {
  const client = await createClinicianClient(server, { clinicId: profile.clinicId, ...overrides });
  await insertRow(server, profileClinicians, { profileId: profile.id, userId: client.user.id });
  return client;
}

export function createInvite(server, profile, overrides) {
  return insertRow(server, invites, {
    code: generateInviteCode(),
    profileId: profile.id,
    createdAt: server.clock.now(),
    expiresAt: new Date('2028-01-01T00:00:00Z'),
    ...overrides,
  });
}

/** Resolves to the response. Here, `overrides` are request fields. */
export function redeemCode(client, code, overrides) {
  const request = { code, subjectType: 'dependent', timeZone: 'UTC', ...overrides };
  return client.post('/invites/redeem', request);
}

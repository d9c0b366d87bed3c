import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { clinicColumns, clinicianColumns } from '../clinics/queries.js';
import { collectJsonArray, selectJsonObject } from '../db/json.js';
import { clinics, profileClinicians, profileMembers, profiles, users } from '../db/schema/index.js';

/** Selects profiles with their clinic, and their enabled clinicians and members in join order. */
function selectProfiles(db) {
  const clinicians = selectJsonObject(clinicianColumns)
    .from(profileClinicians)
    .innerJoin(users, eq(users.id, profileClinicians.userId))
    .where(and(eq(profileClinicians.profileId, profiles.id), isNull(users.disabledAt)))
    .orderBy(profileClinicians.createdAt, users.id);
  const members = selectJsonObject({
    id: users.id,
    name: users.name,
    email: users.email,
    joinedAt: profileMembers.joinedAt,
  })
    .from(profileMembers)
    .innerJoin(users, eq(users.id, profileMembers.userId))
    .where(eq(profileMembers.profileId, profiles.id))
    .orderBy(profileMembers.sequence);

  return db
    .select({
      ...getTableColumns(profiles),
      clinic: clinicColumns,
      clinicians: collectJsonArray(clinicians),
      members: collectJsonArray(members),
    })
    .from(profiles)
    .innerJoin(clinics, eq(clinics.id, profiles.clinicId));
}

function serializeMember(member, viewer) {
  return {
    ...member,
    email: viewer.role === 'clinician' ? member.email : null,
    joinedAt: new Date(member.joinedAt),
  };
}

function serializeProfile(profile, viewer) {
  // An archived profile stays in its family's list only so that the app can say why it is closed.
  const isClosed = profile.status === 'archived' && viewer.role === 'family';
  return {
    id: profile.id,
    clinicId: profile.clinicId,
    displayName: profile.displayName,
    subjectType: profile.subjectType,
    ageBand: profile.ageBand,
    status: profile.status,
    ownerUserId: profile.members[0]?.id ?? null,
    clinicianIds: profile.clinicians.map((clinician) => clinician.id),
    timeZone: profile.timeZone,
    activatedDate: profile.activatedDate,
    clinic: profile.clinic,
    clinicians: profile.clinicians,
    safetyNote: isClosed ? null : profile.safetyNote,
    members: isClosed ? [] : profile.members.map((member) => serializeMember(member, viewer)),
  };
}

/** Returns the profile as the user `viewer` may see it. */
export async function getProfile(db, profileId, viewer) {
  const [profile] = await selectProfiles(db).where(eq(profiles.id, profileId));
  return serializeProfile(profile, viewer);
}

export async function listMemberProfiles(db, user) {
  const rows = await selectProfiles(db)
    .innerJoin(profileMembers, eq(profileMembers.profileId, profiles.id))
    .where(eq(profileMembers.userId, user.id))
    .orderBy(profileMembers.sequence);
  return rows.map((profile) => serializeProfile(profile, user));
}

export async function listCareTeamProfileIds(db, userId) {
  const rows = await db
    .select({ profileId: profileClinicians.profileId })
    .from(profileClinicians)
    .where(eq(profileClinicians.userId, userId));
  return rows.map((row) => row.profileId);
}

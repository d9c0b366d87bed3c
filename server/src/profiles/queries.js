import { and, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';
import { clinicColumns, clinicianColumns } from '../clinics/queries.js';
import { clinics, profileClinicians, profileMembers, profiles, users } from '../db/schema/index.js';

function selectProfiles(db) {
  return db
    .select({ ...getTableColumns(profiles), clinic: clinicColumns })
    .from(profiles)
    .innerJoin(clinics, eq(clinics.id, profiles.clinicId));
}

/** Adds the enabled `clinicians` and the `members`, both in join order, to each profile row. */
async function attachUsers(db, profileRows) {
  const profileIds = profileRows.map((profile) => profile.id);
  const [clinicianRows, memberRows] = await Promise.all([
    db
      .select({ profileId: profileClinicians.profileId, user: clinicianColumns })
      .from(profileClinicians)
      .innerJoin(users, eq(users.id, profileClinicians.userId))
      .where(and(inArray(profileClinicians.profileId, profileIds), isNull(users.disabledAt)))
      .orderBy(profileClinicians.createdAt, users.id),
    db
      .select({
        profileId: profileMembers.profileId,
        user: {
          id: users.id,
          name: users.name,
          email: users.email,
          joinedAt: profileMembers.joinedAt,
        },
      })
      .from(profileMembers)
      .innerJoin(users, eq(users.id, profileMembers.userId))
      .where(inArray(profileMembers.profileId, profileIds))
      .orderBy(profileMembers.sequence),
  ]);

  return profileRows.map((profile) => ({
    ...profile,
    clinicians: filterUsers(clinicianRows, profile.id),
    members: filterUsers(memberRows, profile.id),
  }));
}

function filterUsers(rows, profileId) {
  return rows.filter((row) => row.profileId === profileId).map((row) => row.user);
}

function serializeSummary(profile) {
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
  };
}

/** Returns the profile as `viewer` may see it: only clinicians get members' email addresses. */
export async function getProfile(db, profileId, viewer) {
  const rows = await selectProfiles(db).where(eq(profiles.id, profileId));
  const [profile] = await attachUsers(db, rows);
  const canSeeEmail = viewer.role === 'clinician';
  return {
    ...serializeSummary(profile),
    safetyNote: profile.safetyNote,
    members: profile.members.map((member) => (canSeeEmail ? member : { ...member, email: null })),
  };
}

export async function listMemberProfiles(db, userId) {
  const rows = await selectProfiles(db)
    .innerJoin(profileMembers, eq(profileMembers.profileId, profiles.id))
    .where(eq(profileMembers.userId, userId))
    .orderBy(profileMembers.sequence);
  return (await attachUsers(db, rows)).map(serializeSummary);
}

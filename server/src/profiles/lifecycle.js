import { eq } from 'drizzle-orm';
import { ApiError } from '../common/apiError.js';
import { profileClinicians, profiles } from '../db/schema/index.js';
import { lockCaller, lockProfile, lockWritableProfile } from './locks.js';
import { listMemberIds } from './members.js';

export async function setProfileColumns(transaction, profileId, values) {
  await transaction.update(profiles).set(values).where(eq(profiles.id, profileId));
}

/** Creates a profile with `clinician` as its care team. Resolves to false when the id exists. */
export function createProfile(db, { request, clinician, now }) {
  return db.transaction(async (transaction) => {
    await lockCaller(transaction, clinician.id);
    const { rowCount } = await transaction
      .insert(profiles)
      .values({ ...request, clinicId: clinician.clinicId, createdAt: now })
      .onConflictDoNothing();
    if (rowCount === 0) {
      return false;
    }
    await transaction
      .insert(profileClinicians)
      .values({ profileId: request.id, userId: clinician.id, createdAt: now });
    return true;
  });
}

export function updateProfile(db, profileId, changes) {
  return db.transaction(async (transaction) => {
    const profile = await lockWritableProfile(transaction, profileId);
    if (changes.subjectType && changes.subjectType !== profile.subjectType) {
      const memberIds = await listMemberIds(transaction, profileId);
      if (memberIds.length > 1) {
        const message = `subjectType cannot change while the profile has ${memberIds.length} members`;
        throw new ApiError(409, 'multiple_members', message);
      }
    }
    await setProfileColumns(transaction, profileId, changes);
  });
}

/** Returns the ids of the members who lost access, which is none for a repeat. */
export function archiveProfile(db, profileId) {
  return db.transaction(async (transaction) => {
    const profile = await lockProfile(transaction, profileId);
    if (profile.status === 'archived') {
      return [];
    }
    await setProfileColumns(transaction, profileId, { status: 'archived' });
    return listMemberIds(transaction, profileId);
  });
}

export function restoreProfile(db, profileId) {
  return db.transaction(async (transaction) => {
    await lockProfile(transaction, profileId);
    const memberIds = await listMemberIds(transaction, profileId);
    const status = memberIds.length > 0 ? 'active' : 'invited';
    await setProfileColumns(transaction, profileId, { status });
  });
}

import { and, eq, inArray } from 'drizzle-orm';
import { OperatorError } from '../../common/operatorError.js';
import { profileClinicians } from '../../db/schema/index.js';
import { lockLinkedProfiles, lockProfile, lockUser } from '../../profiles/locks.js';
import { withRealtimePublisher } from '../../realtime/realtimeServer.js';
import { requireUser } from './users.js';

/** Locks the profiles to assign, archived ones too, and returns `{ profileIds, clinicId }`. */
async function lockSelectedProfiles(transaction, { formerClinician, profileId }) {
  if (!formerClinician) {
    const profile = await lockProfile(transaction, profileId);
    if (!profile) {
      throw new OperatorError(`Profile ${profileId} does not exist.`);
    }
    return { profileIds: [profileId], clinicId: profile.clinicId };
  }

  const { id, email, clinicId } = formerClinician;
  const caseloadProfileIds = await lockLinkedProfiles(transaction, profileClinicians, id);
  if (caseloadProfileIds.length === 0) {
    throw new OperatorError(`${email} is not on any care team.`);
  }
  if (profileId && !caseloadProfileIds.includes(profileId)) {
    throw new OperatorError(`${email} is not on the care team of profile ${profileId}.`);
  }
  return { profileIds: profileId ? [profileId] : caseloadProfileIds, clinicId };
}

function updateCareTeams(db, { newClinicianId, formerClinician, profileId, now }) {
  return db.transaction(async (transaction) => {
    const newClinician = await lockUser(transaction, newClinicianId);
    const { profileIds, clinicId } = await lockSelectedProfiles(transaction, {
      formerClinician,
      profileId,
    });
    if (newClinician.clinicId !== clinicId || newClinician.disabledAt) {
      throw new OperatorError(
        `${newClinician.email} is not an enabled clinician of the same clinic.`,
      );
    }

    await transaction
      .insert(profileClinicians)
      .values(profileIds.map((id) => ({ profileId: id, userId: newClinicianId, createdAt: now })))
      .onConflictDoNothing();
    if (formerClinician) {
      await transaction
        .delete(profileClinicians)
        .where(
          and(
            eq(profileClinicians.userId, formerClinician.id),
            inArray(profileClinicians.profileId, profileIds),
          ),
        );
    }
    return profileIds;
  });
}

export async function assignProfiles(dependencies, { to, from, profile: profileId }) {
  const { db, clock } = dependencies;
  if (!from && !profileId) {
    throw new OperatorError('Specify --profile, --from or both.');
  }
  if (from === to) {
    throw new OperatorError('--from and --to must be different clinicians.');
  }

  const newClinician = await requireUser(db, to);
  const formerClinician = from && (await requireUser(db, from));
  const profileIds = await updateCareTeams(db, {
    newClinicianId: newClinician.id,
    formerClinician,
    profileId,
    now: clock.now(),
  });

  const formerUserIds = formerClinician ? [formerClinician.id] : [];
  await withRealtimePublisher(dependencies, async (realtime) => {
    for (const id of profileIds) {
      await realtime.publishProfileChanged(id, { formerUserIds });
    }
  });
  return `Profiles assigned to ${to}: ${profileIds.length}.`;
}

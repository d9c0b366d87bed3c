import { isMember, toVisibleProfile } from '../access';
import { toMember } from '../accounts';
import { ApiError } from '../errors';

function findConflictCode(user, profile, { subjectType, isSubjectTypeConfirmed }) {
  if (isMember(user, profile)) {
    return 'already_member';
  }
  if (profile.subjectType && profile.subjectType !== subjectType) {
    return 'subject_type_mismatch';
  }
  if (subjectType === 'self' && profile.members.length > 0) {
    return 'profile_full';
  }
  if (subjectType === 'self' && profile.ageBand === 'child' && !isSubjectTypeConfirmed) {
    return 'confirmation_required';
  }
  return null;
}

function redeemInvite({ db, user, body, publishEvent }) {
  const code = body.code.toUpperCase().replace(/[\s-]/g, '');
  const invite = db.invites.find((row) => row.code === code);
  if (!invite) {
    throw new ApiError(404, 'invite_not_found');
  }
  if (invite.status !== 'open') {
    throw new ApiError(410, 'invite_unavailable');
  }
  const profile = db.profiles.find(({ id }) => id === invite.profileId);
  const conflictCode = findConflictCode(user, profile, body);
  if (conflictCode) {
    throw new ApiError(409, conflictCode);
  }

  invite.status = 'redeemed';
  profile.members.push(toMember(user));
  profile.status = 'active';
  profile.subjectType = body.subjectType;
  profile.timeZone = body.timeZone;
  profile.ownerUserId ??= user.id;
  profile.activatedDate ??= new Date().toISOString().slice(0, 10);
  publishEvent(profile.id, 'profile:changed', { profileId: profile.id });
  return { status: 200, body: toVisibleProfile(user, profile) };
}

export const inviteRoutes = {
  'POST /invites/redeem': redeemInvite,
};

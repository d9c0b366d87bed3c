import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { getDeviceDate } from '../../../src/utils/deviceTime';
import { isMember, requireProfileAccess, toVisibleProfile } from '../access';
import { toMember } from '../accounts';
import { ApiError } from '../errors';
import { getPage } from '../pagination';

const INVITE_TTL_DAYS = 14;
const CODE_SUFFIXES = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Codes are predictable: TESTCDEA, then TESTCDEB. */
function createInvite({ db, user, body }) {
  const invite = {
    id: randomUUID(),
    profileId: requireProfileAccess(db, user, body.profileId).id,
    code: `TESTCDE${CODE_SUFFIXES[db.invites.length]}`,
    status: 'open',
    createdAt: new Date(),
    expiresAt: addDays(new Date(), INVITE_TTL_DAYS),
    redeemedAt: null,
    redeemedBy: null,
  };
  db.invites.push(invite);
  return { status: 201, body: invite };
}

function listInvites({ db, user, query }) {
  const profile = requireProfileAccess(db, user, query.profileId);
  const invites = db.invites.filter(({ profileId }) => profileId === profile.id);
  return { status: 200, body: getPage(invites.reverse(), query) };
}

function revokeInvite({ db, user, params }) {
  const invite = db.invites.find(({ id }) => id === params.id);
  requireProfileAccess(db, user, invite.profileId);
  if (invite.status === 'redeemed') {
    throw new ApiError(409, 'invite_redeemed');
  }
  invite.status = 'revoked';
  return { status: 200, body: invite };
}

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
  profile.activatedDate ??= getDeviceDate();
  publishEvent(profile.id, 'profile:changed', { profileId: profile.id });
  return { status: 200, body: toVisibleProfile(user, profile) };
}

export const inviteRoutes = {
  'POST /invites': createInvite,
  'GET /invites': listInvites,
  'POST /invites/{id}/revoke': revokeInvite,
  'POST /invites/redeem': redeemInvite,
};

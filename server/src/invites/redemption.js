import { and, eq, max } from 'drizzle-orm';
import { ApiError } from '../common/apiError.js';
import { getLocalDate } from '../common/dates.js';
import { invites, messages, profileMembers } from '../db/schema/index.js';
import { setProfileColumns } from '../profiles/lifecycle.js';
import { lockCaller, lockProfile } from '../profiles/locks.js';
import { listMemberIds } from '../profiles/members.js';
import { findInviteByCode } from './queries.js';

function createUnavailableError() {
  return new ApiError(410, 'invite_unavailable', 'code is expired, revoked or already redeemed');
}

/** Returns the open invite with `code`, or throws a 404 or 410 ApiError. */
export async function requireOpenInvite(db, code, now) {
  const invite = await findInviteByCode(db, code, now);
  if (!invite) {
    throw new ApiError(404, 'invite_not_found', 'code matches no invite');
  }
  if (invite.status !== 'open') {
    throw createUnavailableError();
  }
  return invite;
}

function requireJoinableProfile({ profile, memberIds, userId, request }) {
  if (memberIds.includes(userId)) {
    throw new ApiError(409, 'already_member', 'the caller is already a member of the profile');
  }
  if (profile.activatedDate !== null && request.subjectType !== profile.subjectType) {
    const message = `subjectType ${request.subjectType} differs from that of the profile`;
    throw new ApiError(409, 'subject_type_mismatch', message);
  }
  if (request.subjectType === 'self' && memberIds.length > 0) {
    throw new ApiError(409, 'profile_full', 'a self profile has exactly one member');
  }
  if (
    request.subjectType === 'self' &&
    profile.ageBand === 'child' &&
    !request.isSubjectTypeConfirmed
  ) {
    const message = 'subjectType self on a child profile requires isSubjectTypeConfirmed';
    throw new ApiError(409, 'confirmation_required', message);
  }
}

async function getLastMessageSequence(transaction, profileId) {
  const [{ sequence }] = await transaction
    .select({ sequence: max(messages.sequence) })
    .from(messages)
    .where(eq(messages.profileId, profileId));
  return sequence ?? 0;
}

/** Makes `userId` a member of the invite's profile. A refusal rolls back and consumes nothing. */
export function redeemInvite(db, { invite, userId, request, now }) {
  const { profileId } = invite;

  return db.transaction(async (transaction) => {
    await lockCaller(transaction, userId);
    const profile = await lockProfile(transaction, profileId);
    const { rowCount } = await transaction
      .update(invites)
      .set({ status: 'redeemed', redeemedBy: userId, redeemedAt: now })
      .where(and(eq(invites.id, invite.id), eq(invites.status, 'open')));
    if (rowCount === 0 || profile.status === 'archived') {
      throw createUnavailableError();
    }
    const memberIds = await listMemberIds(transaction, profileId);
    requireJoinableProfile({ profile, memberIds, userId, request });

    // Not `memberIds.length`: a former member's messages stay hidden from the next one.
    const isFirstMember = profile.activatedDate === null;
    await transaction.insert(profileMembers).values({
      profileId,
      userId,
      joinedAt: now,
      visibleAfterSequence: isFirstMember
        ? 0
        : await getLastMessageSequence(transaction, profileId),
    });
    await setProfileColumns(transaction, profileId, {
      status: 'active',
      subjectType: request.subjectType,
      timeZone: request.timeZone,
      activatedDate: profile.activatedDate ?? getLocalDate(now, request.timeZone),
    });
  });
}

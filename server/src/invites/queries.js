import { millisecondsInDay } from 'date-fns/constants';
import { and, desc, eq, ne } from 'drizzle-orm';
import { ApiError } from '../common/apiError.js';
import { buildPage, getCreationSortKey, matchCreatedBefore } from '../common/pagination.js';
import { invites } from '../db/schema/index.js';
import { generateInviteCode } from './inviteCode.js';

const INVITE_TTL_DAYS = 14;

/** The stored status stays `open` after expiry, so `expired` is derived from `now`. */
function serializeInvite(row, now) {
  const isExpired = row.status === 'open' && row.expiresAt <= now;
  return {
    id: row.id,
    profileId: row.profileId,
    code: row.code,
    status: isExpired ? 'expired' : row.status,
    createdAt: row.createdAt,
    expiresAt: row.expiresAt,
    redeemedAt: row.redeemedAt,
    redeemedBy: row.redeemedBy,
  };
}

export async function issueInvite(db, { profileId, createdBy, now }) {
  const expiresAt = new Date(now.getTime() + INVITE_TTL_DAYS * millisecondsInDay);
  const [row] = await db
    .insert(invites)
    .values({ code: generateInviteCode(), profileId, createdBy, createdAt: now, expiresAt })
    .onConflictDoNothing({ target: invites.code })
    .returning();
  const isCodeTaken = !row;
  return isCodeTaken ? issueInvite(db, { profileId, createdBy, now }) : serializeInvite(row, now);
}

export async function findInviteByCode(db, code, now) {
  const [row] = await db.select().from(invites).where(eq(invites.code, code));
  return row && serializeInvite(row, now);
}

export async function getInviteProfileId(db, inviteId) {
  const [row] = await db.select().from(invites).where(eq(invites.id, inviteId));
  if (!row) {
    throw new ApiError(404, 'invite_not_found', `invite ${inviteId} does not exist`);
  }
  return row.profileId;
}

export async function listInvites(db, { profileId, now, cursor, limit }) {
  const rows = await db
    .select()
    .from(invites)
    .where(and(eq(invites.profileId, profileId), matchCreatedBefore(invites, cursor)))
    .orderBy(desc(invites.createdAt), desc(invites.id))
    .limit(limit + 1);
  const items = rows.map((row) => serializeInvite(row, now));
  return buildPage(items, limit, getCreationSortKey);
}

/** Throws a 409 ApiError for a redeemed invite, whose member must be removed instead. */
export async function revokeInvite(db, inviteId, now) {
  const [row] = await db
    .update(invites)
    .set({ status: 'revoked' })
    .where(and(eq(invites.id, inviteId), ne(invites.status, 'redeemed')))
    .returning();
  if (!row) {
    throw new ApiError(409, 'invite_redeemed', `invite ${inviteId} is already redeemed`);
  }
  return serializeInvite(row, now);
}

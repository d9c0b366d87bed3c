import { randomBytes } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { ApiError } from '../common/apiError.js';
import { computeSha256 } from '../common/digest.js';
import { sessions, users } from '../db/schema/index.js';

const TOKEN_BYTES = 32;
const FAMILY_IDLE_TTL_DAYS = 30;
const CLINICIAN_TTL_DAYS = 7;
// Most requests skip the write of lastUsedAt.
const LAST_USE_RESOLUTION_MS = 60_000;

function getExpiryTime({ role, createdAt, lastUsedAt }) {
  return role === 'clinician'
    ? new Date(createdAt.getTime() + CLINICIAN_TTL_DAYS * millisecondsInDay)
    : new Date(lastUsedAt.getTime() + FAMILY_IDLE_TTL_DAYS * millisecondsInDay);
}

/** The join condition of `sessions` and `users` that omits expired sessions and disabled users. */
export function matchLiveSession(now) {
  return and(eq(users.id, sessions.userId), gt(sessions.expiresAt, now), isNull(users.disabledAt));
}

/** Returns the bearer token of a new session. Only its hash is stored. */
export async function createSession(db, { user, deviceName, now }) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db.insert(sessions).values({
    userId: user.id,
    tokenHash: computeSha256(token),
    deviceName,
    createdAt: now,
    lastUsedAt: now,
    expiresAt: getExpiryTime({ role: user.role, createdAt: now, lastUsedAt: now }),
  });
  return token;
}

/** Returns `requireSession(token)`, which resolves to `{ user, session }` or throws a 401. */
export function createSessionCheck({ db, clock }) {
  const sessionQuery = db
    .select({
      user: {
        id: users.id,
        email: users.email,
        role: users.role,
        name: users.name,
        title: users.title,
        clinicId: users.clinicId,
      },
      session: { id: sessions.id, createdAt: sessions.createdAt, lastUsedAt: sessions.lastUsedAt },
    })
    .from(sessions)
    .innerJoin(users, matchLiveSession(sql.placeholder('now')))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  async function recordUse({ user, session }, lastUsedAt) {
    const expiresAt = getExpiryTime({ role: user.role, createdAt: session.createdAt, lastUsedAt });
    await db.update(sessions).set({ lastUsedAt, expiresAt }).where(eq(sessions.id, session.id));
  }

  return async function requireSession(token) {
    if (typeof token !== 'string') {
      throw new ApiError(401, 'unauthenticated', 'session token is missing');
    }
    const now = clock.now();
    const [row] = await sessionQuery.execute({ tokenHash: computeSha256(token), now });
    if (!row) {
      throw new ApiError(401, 'unauthenticated', 'session token is unknown, expired or revoked');
    }
    if (now - row.session.lastUsedAt >= LAST_USE_RESOLUTION_MS) {
      await recordUse(row, now);
    }
    return row;
  };
}

export async function filterLiveSessionIds(db, sessionIds, now) {
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(users, matchLiveSession(now))
    .where(inArray(sessions.id, sessionIds));
  return rows.map((row) => row.id);
}

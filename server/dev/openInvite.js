import { and, desc, eq, gt, or } from 'drizzle-orm';
import { invites, profiles } from '../src/db/schema/index.js';
import { issueInvite } from '../src/invites/queries.js';

/**
 * Returns `{ code, displayName }` for a profile that can take a member, preferring one that has
 * none yet, or null when no profile can. Issues a code unless that profile has an open one.
 */
export async function ensureOpenInvite(db, now) {
  const isInvited = eq(profiles.status, 'invited');
  const [profile] = await db
    .select({ id: profiles.id, displayName: profiles.displayName, code: invites.code })
    .from(profiles)
    .leftJoin(
      invites,
      and(
        eq(invites.profileId, profiles.id),
        eq(invites.status, 'open'),
        gt(invites.expiresAt, now),
      ),
    )
    .where(or(isInvited, and(eq(profiles.status, 'active'), eq(profiles.subjectType, 'dependent'))))
    .orderBy(desc(isInvited), invites.code, profiles.createdAt)
    .limit(1);
  if (!profile) {
    return null;
  }

  const code = profile.code ?? (await issueInvite(db, { profileId: profile.id, now })).code;
  return { code, displayName: profile.displayName };
}

import { and, eq, exists, ne, or, sql } from 'drizzle-orm';
import { ApiError } from '../common/apiError.js';
import { auditEvents, profileClinicians, profileMembers, profiles } from '../db/schema/index.js';

/** One statement decides, records the decision and loads the profile. */
function prepareAccessQuery(db) {
  const userId = sql.placeholder('userId');
  const profileId = sql.placeholder('profileId');

  function matchUserRow(table) {
    return and(eq(table.profileId, profileId), eq(table.userId, userId));
  }

  const isLinkedProfile = and(
    eq(profiles.id, profileId),
    or(
      exists(db.select().from(profileMembers).where(matchUserRow(profileMembers))),
      exists(db.select().from(profileClinicians).where(matchUserRow(profileClinicians))),
    ),
  );
  const isAllowedProfile = and(
    isLinkedProfile,
    sql.placeholder('hasRole'),
    or(ne(profiles.status, 'archived'), sql.placeholder('canAccessArchived')),
  );

  const auditEvent = db.$with('audit_event').as(
    db
      .insert(auditEvents)
      .values({
        userId,
        profileId,
        userRole: sql.placeholder('userRole'),
        action: sql.placeholder('action'),
        isWrite: sql.placeholder('isWrite'),
        isAllowed: exists(db.select({ id: profiles.id }).from(profiles).where(isAllowedProfile)),
        occurredAt: sql.placeholder('now'),
      })
      .returning({ isAllowed: auditEvents.isAllowed }),
  );

  return db
    .with(auditEvent)
    .select({ isAllowed: auditEvent.isAllowed, profile: profiles, membership: profileMembers })
    .from(auditEvent)
    .leftJoin(profiles, isLinkedProfile)
    .leftJoin(profileMembers, matchUserRow(profileMembers))
    .prepare('check_profile_access');
}

export function createProfileAccessCheck({ db, clock }) {
  const accessQuery = prepareAccessQuery(db);

  /**
   * Throws a 403 ApiError unless `user` is a member or a listed clinician of `profileId`, and
   * records an audit event either way. An archived profile allows only reads by its clinicians.
   * Call it before opening a transaction: it takes its own connection from the pool.
   *
   * @param {object} request
   * @param {string} request.action The operationId or socket event, for the audit event.
   * @param {'family' | 'clinician'} [request.role] Allows only members, or only clinicians.
   * @param {boolean} [request.isArchiveChange] Exempts archive and restore from being read-only.
   * @returns The `profiles` row, with the caller's `profile_members` row or null as `membership`.
   */
  return async function requireProfileAccess({
    user,
    profileId,
    action,
    role,
    isWrite = false,
    isArchiveChange = false,
  }) {
    const hasRole = role === undefined || role === user.role;
    const [{ isAllowed, profile, membership }] = await accessQuery.execute({
      userId: user.id,
      userRole: user.role,
      profileId,
      action,
      isWrite,
      hasRole,
      canAccessArchived: user.role === 'clinician' && (!isWrite || isArchiveChange),
      now: clock.now(),
    });

    if (isAllowed) {
      return { ...profile, membership };
    }
    if (hasRole && profile?.status === 'archived') {
      throw createArchivedError(profileId);
    }
    throw new ApiError(403, 'forbidden', `${action} is not allowed on profile ${profileId}`);
  };
}

export function createArchivedError(profileId) {
  return new ApiError(403, 'profile_archived', `profile ${profileId} is archived`);
}

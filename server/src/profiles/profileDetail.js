import { and, eq } from 'drizzle-orm';
import { plans } from '../db/schema/index.js';
import { isActivePlan } from '../plans/queries.js';
import { countUnreadMessages } from '../messages/threadQueries.js';
import { getProfile } from './queries.js';

async function findActivePlanVersion(db, profileId) {
  const [plan] = await db
    .select({ version: plans.version })
    .from(plans)
    .where(and(eq(plans.profileId, profileId), isActivePlan));
  return plan?.version ?? null;
}

export async function getProfileDetail(db, profileId, viewer) {
  const [profile, activePlanVersion, unreadCounts] = await Promise.all([
    getProfile(db, profileId, viewer),
    findActivePlanVersion(db, profileId),
    countUnreadMessages(db, viewer),
  ]);
  return { ...profile, activePlanVersion, unreadCount: unreadCounts.get(profileId) ?? 0 };
}

import { and, eq } from 'drizzle-orm';
import { tombstones } from '../db/schema/index.js';

export async function insertTombstone(db, { userId, entryId, deletedAt }) {
  await db.insert(tombstones).values({ userId, entryId, deletedAt }).onConflictDoNothing();
}

export async function findTombstone(db, { userId, entryId }) {
  const [tombstone] = await db
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.userId, userId), eq(tombstones.entryId, entryId)));
  return tombstone;
}

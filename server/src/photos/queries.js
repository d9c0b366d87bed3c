import { and, eq, isNull } from 'drizzle-orm';
import { mealLogs, messages, photos } from '../db/schema/index.js';
import { matchVisibleMessages } from '../messages/queries.js';

/** Returns the photo's row without its image data. */
export async function findPhoto(db, photoId) {
  const [photo] = await db
    .select({ id: photos.id, profileId: photos.profileId, createdBy: photos.createdBy })
    .from(photos)
    .where(eq(photos.id, photoId));
  return photo;
}

export async function readPhotoBytes(db, photoId, size) {
  const [{ bytes }] = await db
    .select({ bytes: size === 'thumbnail' ? photos.thumbnail : photos.bytes })
    .from(photos)
    .where(eq(photos.id, photoId));
  return bytes;
}

/** Resolves to false when a photo with `values.id` already exists. */
export async function insertPhoto(db, values) {
  const { rowCount } = await db.insert(photos).values(values).onConflictDoNothing();
  return rowCount > 0;
}

/** `profile` is requireProfileAccess's result. */
export async function isAttachedToVisibleEntry(db, profile, photoId) {
  const visibleMeals = db
    .select({ id: mealLogs.id })
    .from(mealLogs)
    .where(and(eq(mealLogs.photoId, photoId), isNull(mealLogs.deletedAt)));
  const visibleMessages = db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.photoId, photoId), matchVisibleMessages(profile)));
  const rows = await visibleMeals.unionAll(visibleMessages).limit(1);
  return rows.length > 0;
}

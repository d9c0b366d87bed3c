import { and, desc, eq, gt, lt, notInArray, or } from 'drizzle-orm';
import { buildPage } from '../common/pagination.js';
import { resources } from '../db/schema/index.js';

function matchAfterCursor(cursor) {
  const publishedAt = new Date(cursor.publishedAt);
  return or(
    lt(resources.publishedAt, publishedAt),
    and(eq(resources.publishedAt, publishedAt), gt(resources.slug, cursor.slug)),
  );
}

export async function listResources(db, { cursor, limit }) {
  const rows = await db
    .select()
    .from(resources)
    .where(cursor && matchAfterCursor(cursor))
    .orderBy(desc(resources.publishedAt), resources.slug)
    .limit(limit + 1);
  return buildPage(rows, limit, ({ publishedAt, slug }) => ({ publishedAt, slug }));
}

/** An article whose slug is already stored keeps its id and its publishedAt. */
export async function upsertResource(db, article, publishedAt) {
  await db
    .insert(resources)
    .values({ ...article, publishedAt })
    .onConflictDoUpdate({ target: resources.slug, set: article });
}

export async function deleteResourcesExcept(db, slugs) {
  await db.delete(resources).where(notInArray(resources.slug, slugs));
}

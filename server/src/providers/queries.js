import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { buildPage } from '../common/pagination.js';
import { compareNames, normalizeText } from '../common/text.js';
import { providers } from '../db/schema/index.js';

const { normalizedName, ...providerColumns } = getTableColumns(providers);

function matchFilters({ search, specialty, region, telehealth }) {
  // strpos has no wildcards, so `%` and `_` are ordinary text.
  const conditions = normalizeText(search)
    .split(' ')
    .map((word) => sql`strpos(${normalizedName}, ${word}) > 0`);
  if (specialty) {
    conditions.push(sql`lower(${specialty}) in (select lower(unnest(${providers.specialties})))`);
  }
  if (region) {
    conditions.push(sql`lower(${providers.region}) = lower(${region})`);
  }
  if (telehealth !== undefined) {
    conditions.push(eq(providers.telehealth, telehealth));
  }
  return and(...conditions);
}

export async function listProviders(db, { cursor, limit, ...filters }) {
  const isMatch = matchFilters(filters);
  const isAfterCursor =
    cursor &&
    sql`(${normalizedName}, ${providers.id}) > (${normalizeText(cursor.name)}, ${cursor.id})`;

  const rows = await db
    .select(providerColumns)
    .from(providers)
    .where(and(isMatch, isAfterCursor))
    .orderBy(normalizedName, providers.id)
    .limit(limit + 1);
  const totalCount = await db.$count(providers, isMatch);
  return { ...buildPage(rows, limit, ({ name, id }) => ({ name, id })), totalCount };
}

async function listDistinctValues(db, expression) {
  const rows = await db.selectDistinct({ value: expression }).from(providers);
  return rows.map((row) => row.value).sort(compareNames);
}

export async function listFilterValues(db) {
  return {
    specialties: await listDistinctValues(db, sql`unnest(${providers.specialties})`),
    regions: await listDistinctValues(db, providers.region),
  };
}

/** A provider is identified by its normalized name and its region. */
export async function upsertProvider(db, provider) {
  await db
    .insert(providers)
    .values({ ...provider, normalizedName: normalizeText(provider.name) })
    .onConflictDoUpdate({ target: [normalizedName, providers.region], set: provider });
}

export async function deleteAllProviders(db) {
  await db.delete(providers);
}

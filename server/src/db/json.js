import { sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

/** Starts a subquery whose only column is a JSON object with the keys of `fields`. */
export function selectJsonObject(fields) {
  const pairs = Object.entries(fields).map(
    ([key, value]) => sql`${sql`${key}`.inlineParams()}, ${value}`,
  );
  return new QueryBuilder().select({ item: sql`json_build_object(${sql.join(pairs, sql`, `)})` });
}

/** Collects the rows of a one-column subquery, in its order, into a JSON array. */
export function collectJsonArray(subquery) {
  return sql`to_json(array${subquery})`;
}

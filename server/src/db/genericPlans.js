import { sql } from 'drizzle-orm';

// PostgreSQL replans a prepared statement on every execution when its generic plan is estimated to
// cost more than a plan for the bound values. These fragments make both estimates equal.

/** The generic estimate of a bound limit is a tenth of the rows. */
export function inlineLimit(rowCount) {
  return sql`${rowCount}`.inlineParams();
}

/** The generic estimate of a bound array is ten elements. The subquery hides its actual length. */
export function matchShortArray(column, values) {
  return sql`${column} = any(array(select unnest(${values}::${sql.raw(column.getSQLType())}[])))`;
}

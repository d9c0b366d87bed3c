import { sql } from 'drizzle-orm';
import { check, customType, timestamp } from 'drizzle-orm/pg-core';

export const bytea = customType({ dataType: () => 'bytea' });

/** Has the millisecond precision of a JavaScript Date, so a value read back compares equal. */
export function timestamptz(name) {
  return timestamp(name, { withTimezone: true, precision: 3 });
}

export function checkRange(name, column, min, max) {
  return check(name, sql`${column} between ${min} and ${max}`.inlineParams());
}

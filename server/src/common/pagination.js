import { z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { idSchema, ignoreEmptyString, timestampSchema } from './fields.js';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from './limits.js';

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/**
 * The `cursor` and `limit` query parameters. `cursor` parses to the value that `getSortKey`
 * returned in buildPage. Clients can send any string, so `sortKeySchema` must bound that value.
 */
export function createPageQuerySchema(sortKeySchema) {
  function decodeCursor(cursor, context) {
    try {
      return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
      context.addIssue({ code: 'custom', message: 'must be the nextCursor of a previous page' });
      return z.NEVER;
    }
  }

  return z.object({
    cursor: ignoreEmptyString(z.string().transform(decodeCursor).optional()),
    limit: ignoreEmptyString(
      z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    ),
  });
}

export function createPageSchema(itemSchema, componentName) {
  return z
    .object({ items: z.array(itemSchema), nextCursor: z.string().nullable() })
    .openapi(componentName);
}

/**
 * Builds a page from `rows` selected with `limit + 1`; the extra row shows that a next page exists.
 * `getSortKey` must identify a row uniquely, so a timestamp needs an id beside it.
 */
export function buildPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? encodeCursor(getSortKey(items.at(-1))) : null;
  return { items, nextCursor };
}

/** The query of a list whose sort key is getCreationSortKey. */
export const creationPageQuerySchema = createPageQuerySchema(
  z.object({ createdAt: timestampSchema, id: idSchema }),
);

export function getCreationSortKey({ createdAt, id }) {
  return { createdAt, id };
}

/** Matches the rows of `table` that follow a getCreationSortKey `cursor`, newest first. */
export function matchCreatedBefore(table, cursor) {
  return cursor && sql`(${table.createdAt}, ${table.id}) < (${cursor.createdAt}, ${cursor.id})`;
}

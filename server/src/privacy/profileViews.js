import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import { getLocalDate } from '../common/dates.js';
import { buildPage } from '../common/pagination.js';
import { auditEvents, buildViewerKey, users } from '../db/schema/index.js';

// Every request adds an audit event, so a GROUP BY would read a profile's whole history. This
// module instead probes audit_events_viewer_index once per viewer and day.

const eventViewerKey = buildViewerKey(auditEvents.userId);

/** Skips through the index from each distinct viewer key to the next. */
function selectViewers(isView) {
  return sql`(
    with recursive viewers (key) as (
      (select ${eventViewerKey} from ${auditEvents} where ${isView} order by 1 limit 1)
      union all
      select (
        select ${eventViewerKey} from ${auditEvents}
        where ${isView} and ${eventViewerKey} > viewers.key order by 1 limit 1
      ) from viewers where viewers.key is not null
    )
    select key from viewers
  ) as viewers`;
}

/** Selects the periods between descending `boundaries`, and a last one for all earlier time. */
function selectPeriods(boundaries) {
  const endTimes = boundaries.map((boundary) => boundary.toISOString());
  const startTimes = [...endTimes.slice(1), '-infinity'];
  return sql`unnest(${sql.param(startTimes)}::timestamptz[], ${sql.param(endTimes)}::timestamptz[])
    as periods (start_time, end_time)`;
}

/** Lists the local midnights around `dayCount` days that end with that of `instant`, descending. */
function listDayBoundaries(instant, timeZone, dayCount) {
  const lastDay = new TZDate(instant, timeZone);
  return Array.from(
    { length: dayCount + 1 },
    (_, index) => new Date(startOfDay(addDays(lastDay, 1 - index))),
  );
}

/** Lists each viewer's last allowed request in each period, starting at the `cursor` row. */
function listLastViews(db, { profileId, boundaries, cursor, limit }) {
  const viewerKey = sql`viewers.key`;
  const isView = and(eq(auditEvents.profileId, profileId), auditEvents.isAllowed);
  const lastEvent = db
    .select({ userRole: auditEvents.userRole, occurredAt: auditEvents.occurredAt })
    .from(auditEvents)
    .where(
      and(
        isView,
        eq(eventViewerKey, viewerKey),
        gte(auditEvents.occurredAt, sql`periods.start_time`),
        lt(auditEvents.occurredAt, sql`periods.end_time`),
      ),
    )
    .orderBy(desc(auditEvents.occurredAt))
    .limit(1)
    .as('last_event');

  return db
    .select({
      viewerKey,
      viewerId: users.id,
      viewerName: users.name,
      viewerTitle: users.title,
      viewerRole: lastEvent.userRole,
      lastViewedAt: lastEvent.occurredAt,
    })
    .from(selectViewers(isView))
    .crossJoin(selectPeriods(boundaries))
    .crossJoinLateral(lastEvent)
    .leftJoin(users, eq(users.id, viewerKey))
    .where(
      cursor &&
        sql`(${lastEvent.occurredAt}, ${viewerKey}) <= (${new Date(cursor.lastViewedAt)}, ${cursor.viewerKey})`,
    )
    .orderBy(desc(lastEvent.occurredAt), desc(viewerKey))
    .limit(limit + 1);
}

/**
 * Lists who accessed `profile`, one row per person and day, newest first. A page spans at most
 * `limit` days, so a page before the last can have fewer than `limit` rows.
 */
export async function listProfileViews(db, { profile, cursor, limit, now }) {
  const boundaries = listDayBoundaries(cursor?.lastViewedAt ?? now, profile.timeZone, limit);
  const rows = await listLastViews(db, { profileId: profile.id, boundaries, cursor, limit });

  // Rows older than the last boundary can skip days, so they only locate the next page.
  const rowCountInSpan = rows.filter((row) => row.lastViewedAt >= boundaries.at(-1)).length;
  const pageSize = Math.min(rowCountInSpan, limit);
  const { items, nextCursor } = buildPage(rows, pageSize, () => {
    const { lastViewedAt, viewerKey } = rows[pageSize];
    return { lastViewedAt, viewerKey };
  });

  return {
    items: items.map(({ viewerKey, ...view }) => ({
      date: getLocalDate(view.lastViewedAt, profile.timeZone),
      ...view,
    })),
    nextCursor,
  };
}

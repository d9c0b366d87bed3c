import { open, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { and, eq, gt, gte, lt } from 'drizzle-orm';
import { CSV_EXPORT_OPTIONS } from '../../common/csv.js';
import { addDaysToDate } from '../../common/dates.js';
import { OperatorError } from '../../common/operatorError.js';
import { auditEvents, users } from '../../db/schema/index.js';

const BATCH_SIZE = 5000;
const OWNER_ONLY_FILE_MODE = 0o600;

const eventColumns = {
  id: auditEvents.id,
  occurredAt: auditEvents.occurredAt,
  userId: auditEvents.userId,
  userEmail: users.email,
  userRole: auditEvents.userRole,
  profileId: auditEvents.profileId,
  action: auditEvents.action,
  isWrite: auditEvents.isWrite,
  isAllowed: auditEvents.isAllowed,
};

async function* readEvents(db, condition) {
  let lastId = 0;
  while (lastId !== undefined) {
    const events = await db
      .select(eventColumns)
      .from(auditEvents)
      .leftJoin(users, eq(users.id, auditEvents.userId))
      .where(and(condition, gt(auditEvents.id, lastId)))
      .orderBy(auditEvents.id)
      .limit(BATCH_SIZE);
    yield* events;
    lastId = events.at(BATCH_SIZE - 1)?.id;
  }
}

export async function exportAuditEvents({ db }, { output, profile: profileId, since, until }) {
  if (since && until && since > until) {
    throw new OperatorError(`--since ${since} is later than --until ${until}.`);
  }
  const condition = and(
    profileId && eq(auditEvents.profileId, profileId),
    since && gte(auditEvents.occurredAt, new Date(since)),
    until && lt(auditEvents.occurredAt, new Date(addDaysToDate(until, 1))),
  );

  const file = await open(output, 'wx', OWNER_ONLY_FILE_MODE);
  const stringifier = stringify({ ...CSV_EXPORT_OPTIONS, columns: Object.keys(eventColumns) });
  try {
    await pipeline(readEvents(db, condition), stringifier, file.createWriteStream());
  } catch (error) {
    await rm(output); // A partial file could be mistaken for the complete log.
    throw error;
  }
  return `Audit events written to ${output}: ${stringifier.info.records}.`;
}

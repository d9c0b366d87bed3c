import { and, eq, isNull } from 'drizzle-orm';
import { ApiError } from '../common/apiError.js';
import { completionAliases, completions, planSteps } from '../db/schema/index.js';
import { requireOwnEntry } from '../entries/authorship.js';
import { isEdit } from '../entries/edits.js';
import { findTombstone, insertTombstone } from '../entries/tombstones.js';
import { listPublishedSteps } from '../plans/queries.js';
import { lockCaller } from '../profiles/locks.js';
import { findRowByClientId, findRowBySeriesAndDate } from './queries.js';

// Each write locks its author, which serializes one member's writes from several devices.

async function buildRow(transaction, { user, request, now }) {
  const { profileId, stepId, state, levelReached = null, note = null } = request;
  const [step] = await listPublishedSteps(transaction, profileId, eq(planSteps.id, stepId));
  if (!step) {
    throw new ApiError(
      422,
      'unknown_step',
      `stepId ${stepId} is not a published step of the profile`,
    );
  }
  return {
    ...request,
    seriesId: step.seriesId,
    practiceFoodId: step.kind === 'practice' ? step.foodId : null,
    levelReached: state === 'done' ? levelReached : null,
    note,
    recordedAt: new Date(request.recordedAt),
    createdBy: user.id,
    createdAt: now,
  };
}

/** The stored row keeps its id and its stepId, also when the edit names a later version's step. */
async function applyEdit(transaction, storedRow, row) {
  if (!isEdit(storedRow, row)) {
    return;
  }
  if (row.seriesId !== storedRow.seriesId) {
    throw new ApiError(
      409,
      'completion_conflict',
      `completion ${row.id} belongs to another step series`,
    );
  }
  if (row.date !== storedRow.date && (await findRowBySeriesAndDate(transaction, row))) {
    throw new ApiError(
      409,
      'completion_conflict',
      `the series has another completion on ${row.date}`,
    );
  }
  const { date, state, levelReached, note, recordedAt } = row;
  await transaction
    .update(completions)
    .set({ date, state, levelReached, note, recordedAt })
    .where(eq(completions.id, storedRow.id));
}

async function insertRow(transaction, row) {
  const { rowCount } = await transaction.insert(completions).values(row).onConflictDoNothing();
  // The author is locked, so only another user can have inserted the id since it was looked up.
  if (rowCount === 0) {
    throw new ApiError(403, 'forbidden', `completion ${row.id} belongs to another author`);
  }
  return { id: row.id, isCreated: true };
}

/**
 * Keeps one completion per member, series and date. Returns `{ id, isCreated }`, where `id` is
 * that of the stored row: a second device's `request.id` becomes an alias of it.
 */
export function saveCompletion(db, { user, request, now }) {
  return db.transaction(async (transaction) => {
    await lockCaller(transaction, user.id);
    const row = await buildRow(transaction, { user, request, now });

    const rowWithSameId = await findRowByClientId(transaction, row.id);
    if (rowWithSameId) {
      requireOwnEntry(rowWithSameId, { user, profileId: row.profileId });
      await applyEdit(transaction, rowWithSameId, row);
      return { id: rowWithSameId.id, isCreated: false };
    }

    const tombstone = await findTombstone(transaction, { userId: user.id, entryId: row.id });
    if (tombstone) {
      return insertRow(transaction, { ...row, deletedAt: tombstone.deletedAt });
    }

    const rowWithOtherId = await findRowBySeriesAndDate(transaction, row);
    if (rowWithOtherId) {
      await transaction
        .insert(completionAliases)
        .values({ id: row.id, completionId: rowWithOtherId.id })
        .onConflictDoNothing();
      await applyEdit(transaction, rowWithOtherId, row);
      return { id: rowWithOtherId.id, isCreated: false };
    }
    return insertRow(transaction, row);
  });
}

/** Undoes the completion of `user` whose id or alias is `clientId`, even before it arrives. */
export function undoCompletion(db, { user, clientId, now }) {
  return db.transaction(async (transaction) => {
    await lockCaller(transaction, user.id);
    const row = await findRowByClientId(transaction, clientId);
    if (!row) {
      await insertTombstone(transaction, { userId: user.id, entryId: clientId, deletedAt: now });
      return;
    }
    await transaction
      .update(completions)
      .set({ deletedAt: now })
      .where(
        and(
          eq(completions.id, row.id),
          eq(completions.createdBy, user.id),
          isNull(completions.deletedAt),
        ),
      );
  });
}

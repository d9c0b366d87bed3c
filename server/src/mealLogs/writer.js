import { requireOwnEntry } from '../entries/authorship.js';
import { isEdit } from '../entries/edits.js';
import { insertTombstone } from '../entries/tombstones.js';
import { requireOwnPhoto } from '../photos/photoAccess.js';
import { createFoodResolver } from './foodResolver.js';
import { createWriteStatements } from './writeStatements.js';

/**
 * A first write and a delete of one id can overlap. Each commits its own row, the meal or the
 * tombstone, before it calls applyTombstone, so the later of the two calls sees both rows.
 */
export function createMealLogWriter({ db, clock, queries }) {
  const statements = createWriteStatements(db);
  const resolveFoods = createFoodResolver(db);

  async function resolveContent(user, request) {
    const { profileId, date, mealType, calmness, note = null, photoId = null } = request;
    if (photoId) {
      await requireOwnPhoto(db, { photoId, profileId, userId: user.id });
    }
    return {
      values: { date, mealType, calmness, note, photoId, recordedAt: new Date(request.recordedAt) },
      foodLevels: await resolveFoods(profileId, request.foods),
    };
  }

  async function writeMealLog(user, request) {
    const { id, profileId } = request;
    const stored = await queries.findMetadata(id);
    if (stored) {
      requireOwnEntry(stored, { user, profileId });
      if (isEdit(stored, request)) {
        const { values, foodLevels } = await resolveContent(user, request);
        await statements.updateMealLog(id, values, foodLevels);
      }
      return { isCreated: false };
    }

    const { values, foodLevels } = await resolveContent(user, request);
    const isCreated = await statements.insertMealLog(
      { ...values, id, profileId, createdBy: user.id, createdAt: clock.now() },
      foodLevels,
    );
    // When a concurrent request inserted the id first, this one is a repeat or an edit of that row.
    return isCreated ? { isCreated } : writeMealLog(user, request);
  }

  return {
    /** Creates the meal, edits it or ignores a repeat. Returns `{ mealLog, isCreated }`. */
    async saveMealLog(user, request) {
      const { isCreated } = await writeMealLog(user, request);
      const mealLog = await statements.applyTombstone(request.id);
      return { mealLog, isCreated };
    },

    async deleteMealLog(user, id) {
      await insertTombstone(db, { userId: user.id, entryId: id, deletedAt: clock.now() });
      await statements.applyTombstone(id);
    },
  };
}

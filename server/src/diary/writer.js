import { ApiError } from '../common/apiError.js';
import { isEdit } from '../entries/edits.js';
import { getDiaryKind, requireSameDayEdit } from './rules.js';

/** Creates the entry of `date`, edits it or ignores a repeat. Returns `{ entry, isCreated }`. */
export async function saveDiaryEntry(queries, { user, profile, date, request, now }) {
  const { id, profileId, score, note = null } = request;
  const content = {
    kind: getDiaryKind(profile),
    score,
    tags: request.tags ?? [],
    note,
    recordedAt: new Date(request.recordedAt),
  };
  const row = { ...content, id, profileId, date, createdBy: user.id, createdAt: now };
  const isCreated = await queries.insertEntry(row);

  const entryKey = { profileId, authorId: user.id, date };
  const storedEntry = await queries.findEntry(entryKey);
  if (!storedEntry) {
    const message = 'id belongs to an entry of another author, profile or date';
    throw new ApiError(403, 'forbidden', message);
  }
  if (!isEdit(storedEntry, request)) {
    return { entry: storedEntry, isCreated };
  }

  requireSameDayEdit(date, request.recordedAt);
  await queries.updateEntry(storedEntry.id, content);
  return { entry: await queries.findEntry(entryKey), isCreated: false };
}

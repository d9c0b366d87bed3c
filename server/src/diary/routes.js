import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from '../common/apiError.js';
import { requireDateNotInFuture } from '../common/dates.js';
import {
  describeJsonBody,
  describeJsonResponse,
  describeProfileErrors,
} from '../common/openApi.js';
import { buildPage } from '../common/pagination.js';
import { isEdit } from '../entries/edits.js';
import { createDiaryQueries } from './queries.js';
import { getDiaryKind, getReadableAuthorId, requireSameDayEdit } from './rules.js';
import {
  diaryEntryRequestSchema,
  diaryEntrySchema,
  diaryPageSchema,
  diaryParamsSchema,
  diaryQuerySchema,
} from './schemas.js';

const saveDiaryEntryRoute = createRoute({
  operationId: 'saveDiaryEntry',
  method: 'put',
  path: '/diary/{date}',
  summary: "Create or edit the caller's diary entry of a day",
  description: 'An entry keeps its first id, also when another device edits it with a new one.',
  request: { params: diaryParamsSchema, body: describeJsonBody(diaryEntryRequestSchema) },
  responses: {
    200: describeJsonResponse(diaryEntrySchema, 'The stored entry, after an edit or a repeat'),
    201: describeJsonResponse(diaryEntrySchema, 'The new entry'),
    ...describeProfileErrors({ 422: 'date_in_future, diary_edit_closed' }),
  },
});

const listDiaryEntriesRoute = createRoute({
  operationId: 'listDiaryEntries',
  method: 'get',
  path: '/diary',
  summary: "List a member's own diary entries, or every author's for the care team",
  request: { query: diaryQuerySchema },
  responses: {
    200: describeJsonResponse(diaryPageSchema, 'Entries, newest first'),
    ...describeProfileErrors(),
  },
});

export function createDiaryRoutes({ db, clock, realtime, requireProfileAccess }) {
  const routes = new OpenAPIHono();
  const queries = createDiaryQueries(db);

  routes.openapi(saveDiaryEntryRoute, async (context) => {
    const { user } = context.var;
    const { date } = context.req.valid('param');
    const { id, profileId, score, tags, note = null, recordedAt } = context.req.valid('json');
    const profile = await requireProfileAccess({
      user,
      profileId,
      action: 'saveDiaryEntry',
      role: 'family',
      isWrite: true,
    });
    requireDateNotInFuture(date, clock);

    const kind = getDiaryKind(profile);
    const content = { kind, score, tags: tags ?? [], note, recordedAt: new Date(recordedAt) };
    const isCreated = await queries.insertEntry({
      ...content,
      id,
      profileId,
      date,
      createdBy: user.id,
      createdAt: clock.now(),
    });

    const entryKey = { profileId, authorId: user.id, date };
    const storedEntry = await queries.findEntry(entryKey);
    if (!storedEntry) {
      throw new ApiError(
        403,
        'forbidden',
        'id belongs to an entry of another author, profile or date',
      );
    }
    if (isCreated) {
      await realtime.publishProfileChanged(profileId);
      return context.json(storedEntry, 201);
    }
    if (!isEdit(storedEntry, content)) {
      return context.json(storedEntry, 200);
    }

    requireSameDayEdit(date, recordedAt);
    await queries.updateEntry(storedEntry.id, content);
    await realtime.publishProfileChanged(profileId);
    return context.json(await queries.findEntry(entryKey), 200);
  });

  routes.openapi(listDiaryEntriesRoute, async (context) => {
    const { user } = context.var;
    const { profileId, cursor, limit } = context.req.valid('query');
    await requireProfileAccess({ user, profileId, action: 'listDiaryEntries' });

    const authorId = getReadableAuthorId(user);
    const entries = await queries.listEntries({ profileId, authorId, cursor, rowCount: limit + 1 });
    const page = buildPage(entries, limit, ({ date, id }) => ({ date, id }));
    return context.json(page, 200);
  });

  return routes;
}

import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { requireDateNotInFuture } from '../common/dates.js';
import {
  describeJsonBody,
  describeJsonResponse,
  describeProfileErrors,
} from '../common/openApi.js';
import { createDiaryQueries } from './queries.js';
import { getReadableAuthorId } from './rules.js';
import {
  diaryEntryRequestSchema,
  diaryEntrySchema,
  diaryPageSchema,
  diaryParamsSchema,
  diaryPageQuerySchema,
} from './schemas.js';
import { saveDiaryEntry } from './writer.js';

const saveDiaryEntryRoute = createRoute({
  operationId: 'saveDiaryEntry',
  summary: "Create or edit the caller's diary entry of a day",
  description: 'An entry keeps its first id, also when another device edits it with a new one.',
  method: 'put',
  path: '/diary/{date}',
  request: { params: diaryParamsSchema, body: describeJsonBody(diaryEntryRequestSchema) },
  responses: {
    200: describeJsonResponse(diaryEntrySchema, 'The stored entry, after an edit or a repeat'),
    201: describeJsonResponse(diaryEntrySchema, 'The new entry'),
    ...describeProfileErrors({ 422: 'date_in_future, diary_edit_closed' }),
  },
});

const listDiaryEntriesRoute = createRoute({
  operationId: 'listDiaryEntries',
  summary: "List a member's own diary entries, or every author's for the care team",
  method: 'get',
  path: '/diary',
  request: { query: diaryPageQuerySchema },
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
    const request = context.req.valid('json');
    const { profileId } = request;
    const profile = await requireProfileAccess({
      user,
      profileId,
      action: 'saveDiaryEntry',
      role: 'family',
      isWrite: true,
    });
    requireDateNotInFuture(date, clock);

    const { entry, isCreated } = await saveDiaryEntry(queries, {
      user,
      profile,
      date,
      request,
      now: clock.now(),
    });
    await realtime.publishProfileChanged(profileId);
    return context.json(entry, isCreated ? 201 : 200);
  });

  routes.openapi(listDiaryEntriesRoute, async (context) => {
    const { user } = context.var;
    const { profileId, cursor, limit } = context.req.valid('query');
    await requireProfileAccess({ user, profileId, action: 'listDiaryEntries' });

    const authorId = getReadableAuthorId(user);
    return context.json(await queries.listEntries({ profileId, authorId, cursor, limit }), 200);
  });

  return routes;
}

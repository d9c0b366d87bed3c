import { randomUUID } from 'node:crypto';

import { routes } from '../../dev/inMemoryServer/routes';
import { getErrorStatus } from '../../src/api/errors';
import {
  createActiveProfile,
  createCompletion,
  createDiaryEntry,
  createFamilyUser,
  createInvite,
  createMealLog,
  createPlan,
} from '../support/factories';
import { isDocumentedRoute, listContractViolations } from '../support/openApiContract';
import { createFamilyFixture, createTestClient } from '../support/testServer';

const PROFILE_ID = randomUUID();
const STEP_ID = randomUUID();
const STORED_ID = randomUUID();
const DATE = '2026-03-04';
const CREDENTIALS = { email: 'sam@example.org', password: 'correct horse battery' };
const REDEMPTION = { code: 'K7MP4RTX', subjectType: 'dependent', timeZone: 'Europe/Oslo' };
const ENTRY = { id: randomUUID(), profileId: PROFILE_ID, recordedAt: '2026-03-04T12:00:00+01:00' };
const FOODS = [{ freeName: 'Pear', level: 2 }];
const MEAL_LOG = { ...ENTRY, date: DATE, mealType: 'lunch', calmness: 4, foods: FOODS };

function createPopulatedServer() {
  const { server, user, profile } = createFamilyFixture({ id: PROFILE_ID });
  const [step] = createPlan(server, {
    profile,
    foods: [{ name: 'Carrot' }],
    steps: [{ id: STEP_ID, kind: 'practice', title: 'Touch the carrot', foodName: 'Carrot' }],
  }).steps;
  createCompletion(server, { profile, step, date: '2026-03-03', levelReached: 2 });
  createCompletion(server, { profile, step, date: DATE, id: STORED_ID });
  createMealLog(server, { profile, date: DATE, id: STORED_ID });
  createDiaryEntry(server, { profile, date: DATE });
  createFamilyUser(server, CREDENTIALS);
  createInvite(server, { code: REDEMPTION.code });
  createInvite(server, { code: 'USED2345', status: 'redeemed' });
  return { server, client: createTestClient(server, user) };
}

it('implements only routes of openapi.json', () => {
  expect(Object.keys(routes).filter((route) => !isDocumentedRoute(route))).toEqual([]);
});

it.each([
  ['get', '/health', 200, null],
  ['post', '/auth/request', 202, { email: 'sam@example.org' }],
  ['post', '/auth/verify', 200, CREDENTIALS],
  ['post', '/auth/verify', 401, { ...CREDENTIALS, password: 'wrong' }],
  ['delete', '/auth/session', 204, null],
  ['get', '/me', 200, null],
  ['post', '/invites/redeem', 200, REDEMPTION],
  ['post', '/invites/redeem', 404, { ...REDEMPTION, code: 'ABCD2345' }],
  ['post', '/invites/redeem', 409, { ...REDEMPTION, subjectType: 'self' }],
  ['post', '/invites/redeem', 410, { ...REDEMPTION, code: 'USED2345' }],
  ['patch', '/profiles/:profileId', 200, { timeZone: 'Asia/Tokyo' }],
  ['patch', '/profiles/:profileId', 403, { displayName: 'Leo' }],
  ['get', '/today', 200, null],
  ['get', '/meal-logs', 200, null],
  ['post', '/meal-logs', 201, MEAL_LOG],
  ['put', '/meal-logs/:id', 200, { ...MEAL_LOG, id: STORED_ID }],
  ['delete', '/meal-logs/:id', 204, null],
  ['post', '/completions', 201, { ...ENTRY, date: '2026-03-02', stepId: STEP_ID, state: 'done' }],
  ['delete', '/completions/:id', 204, null],
  ['put', '/diary/2026-03-02', 201, { ...ENTRY, score: 3, tags: [] }],
])('answers %s %s with a %i that matches openapi.json', async (method, path, status, data) => {
  const { server, client } = createPopulatedServer();
  const url = path.replace(':profileId', PROFILE_ID).replace(':id', STORED_ID);
  const params = { profileId: PROFILE_ID, date: DATE };

  const response = await client.request({ method, url, params, data, validateStatus: () => true });

  expect(response.status).toBe(status);
  expect(listContractViolations(server.requests)).toEqual([]);
});

it('answers 401 without a session', async () => {
  const { server } = createPopulatedServer();

  const status = await createTestClient(server).get('/me').catch(getErrorStatus);

  expect(status).toBe(401);
});

it("answers 403 for another family's profile", async () => {
  const { server, client } = createPopulatedServer();
  const params = { profileId: createActiveProfile(server).id, date: DATE };

  const status = await client.get('/today', { params }).catch(getErrorStatus);

  expect(status).toBe(403);
});

it('ignores a repeat and answers with the stored row', async () => {
  const { client } = createPopulatedServer();
  await client.post('/meal-logs', MEAL_LOG);

  const response = await client.post('/meal-logs', { ...MEAL_LOG, calmness: 1 });

  expect(response).toMatchObject({ status: 200, data: { calmness: 4 } });
});

it.each([
  ['a missing field', {}],
  ['an undocumented field', { status: 'ok', uptime: 1 }],
])('reports %s as a contract violation', (description, body) => {
  const requests = [{ route: 'GET /health', response: { status: 200, body } }];

  expect(listContractViolations(requests)).toHaveLength(1);
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { findOrCreateFoods } from '../../src/foods/queries.js';
import { buildPlanFood, buildStep } from '../support/recordFactories.js';
import { getAllowedClient } from './support/accessMatrix.js';
import { useFixture } from './support/fixture.js';
import { sendOperation } from './support/operations.js';
import { replaceField } from './support/requestFields.js';
import { buildValidRequests } from './support/validRequests.js';

const { server, fixture } = useFixture();

function buildText(length) {
  return 'x'.repeat(length);
}

function buildMealFoods(length) {
  return Array.from({ length }, () => ({ freeName: randomUUID(), level: 1 }));
}

function buildSteps(length) {
  return Array.from({ length }, () => buildStep());
}

async function createPlanFoods(length) {
  const names = Array.from({ length }, () => randomUUID());
  const { foodsByName } = await findOrCreateFoods(server.db, fixture.profile.id, names);
  return names.map((name) => buildPlanFood(foodsByName.get(name)));
}

describe.each([
  ['createProfile', 'body.displayName', 80, buildText],
  ['createProfile', 'body.safetyNote', 2000, buildText],
  ['createFood', 'body.name', 80, buildText],
  ['createMealLog', 'body.note', 2000, buildText],
  ['createMealLog', 'body.foods', 30, buildMealFoods],
  ['saveDiaryEntry', 'body.tags.0', 30, buildText],
  ['createMessage', 'body.body', 4000, buildText],
  ['savePlanDraft', 'body.routineText', 4000, buildText],
  ['savePlanDraft', 'body.steps.0.title', 80, buildText],
  ['savePlanDraft', 'body.steps.0.instructions', 2000, buildText],
  ['savePlanDraft', 'body.foods', 200, createPlanFoods],
  ['savePlanDraft', 'body.steps', 100, buildSteps],
  ['listMealLogs', 'query.limit', 100, Number],
])('%s with %s limited to %i', (operationId, fieldPath, limit, createValue) => {
  async function sendValueOfSize(size) {
    const validRequest = buildValidRequests(fixture)[operationId];
    const request = replaceField(validRequest, fieldPath, await createValue(size));
    return sendOperation(server, getAllowedClient(fixture, operationId), operationId, request);
  }

  it('accepts a value at the limit', async () => {
    const response = await sendValueOfSize(limit);

    expect(response.status).toBeLessThan(300);
  });

  it('returns 400 with the field and the limit for a larger value', async () => {
    const fieldName = fieldPath.replace(/^(body|query)\./, '');

    const response = await sendValueOfSize(limit + 1);

    expect(response.status).toBe(400);
    expect(response.body.error.message).toMatch(new RegExp(`^${fieldName}: .*<=${limit}`));
  });
});

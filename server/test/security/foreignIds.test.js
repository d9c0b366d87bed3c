import { describe, expect, it } from 'vitest';

import { getFailure } from '../support/responses.js';
import { connectSocket } from '../support/sockets.js';
import { createProfileWithRecords, useFixture } from './support/fixture.js';
import { sendOperation } from './support/operations.js';
import { replaceField } from './support/requestFields.js';
import { dumpRows } from './support/tables.js';
import { buildValidRequests } from './support/validRequests.js';

// The callers wrote the sibling's records themselves, so only the profile check can refuse those.
const { server, fixture } = useFixture(async (testServer, { member, clinician }) => ({
  unrelated: await createProfileWithRecords(testServer),
  sibling: await createProfileWithRecords(testServer, { family: member, clinician }),
}));

function buildRequest(operationId, fieldPaths, id) {
  return fieldPaths.reduce(
    (request, fieldPath) => replaceField(request, fieldPath, id),
    buildValidRequests(fixture)[operationId],
  );
}

describe.each(['unrelated', 'sibling'])(
  "the caller's profileId with an id of the %s profile",
  (owner) => {
    it.each([
      ['createMealLog', ['body.id'], 'mealLog', 'member', [403, 'forbidden']],
      ['createMealLog', ['body.foods.1.foodId'], 'food', 'member', [422, 'unknown_food']],
      ['createMealLog', ['body.photoId'], 'photo', 'member', [422, 'unknown_photo']],
      ['updateMealLog', ['path.id', 'body.id'], 'mealLog', 'member', [403, 'forbidden']],
      ['updateMealLog', ['body.id'], 'mealLog', 'member', [400, 'validation_failed']],
      ['updateMealLog', ['body.foods.1.foodId'], 'food', 'member', [422, 'unknown_food']],
      ['updateMealLog', ['body.photoId'], 'photo', 'member', [422, 'unknown_photo']],
      ['saveCompletion', ['body.id'], 'completion', 'member', [403, 'forbidden']],
      ['saveCompletion', ['body.stepId'], 'step', 'member', [422, 'unknown_step']],
      ['saveDiaryEntry', ['body.id'], 'diaryEntry', 'member', [403, 'forbidden']],
      ['createMessage', ['body.id'], 'message', 'member', [403, 'forbidden']],
      ['createMessage', ['body.photoId'], 'photo', 'member', [422, 'unknown_photo']],
      ['markMessagesRead', ['body.lastMessageId'], 'message', 'clinician', [404, 'not_found']],
      ['uploadPhoto', ['path.id'], 'photo', 'member', [403, 'forbidden']],
      ['getFoodProgress', ['path.id'], 'food', 'member', [404, 'not_found']],
      ['savePlanDraft', ['body.foods.0.foodId'], 'food', 'clinician', [422, 'unknown_food']],
      [
        'savePlanDraft',
        ['body.foods.0.chainFromFoodId'],
        'food',
        'clinician',
        [422, 'unknown_food'],
      ],
      ['savePlanDraft', ['body.steps.0.foodId'], 'food', 'clinician', [422, 'unknown_food']],
    ])('is refused by %s in %j', async (operationId, fieldPaths, recordType, caller, failure) => {
      const request = buildRequest(operationId, fieldPaths, fixture[owner][recordType].id);
      const initialRows = await dumpRows(server);

      const response = await sendOperation(server, fixture[caller], operationId, request);

      expect(getFailure(response)).toEqual(failure);
      expect(await dumpRows(server)).toEqual(initialRows);
    });

    it.each([
      ['body.id', 'message', 'forbidden'],
      ['body.photoId', 'photo', 'unknown_photo'],
    ])('is refused by message:send in %s', async (fieldPath, recordType, errorCode) => {
      const { body } = buildRequest('createMessage', [fieldPath], fixture[owner][recordType].id);
      const socket = await connectSocket(server, fixture.member);
      const initialRows = await dumpRows(server);

      const acknowledgement = await socket.emitWithAck('message:send', body);

      expect(acknowledgement.error.code).toBe(errorCode);
      expect(await dumpRows(server)).toEqual(initialRows);
    });
  },
);

describe('an id of another clinic', () => {
  it.each([
    ['createProfile', 'body.id', 'profile'],
    ['createPlanTemplate', 'body.id', 'template'],
    ['applyPlanTemplate', 'path.id', 'template'],
  ])('is refused by %s in %s', async (operationId, fieldPath, recordType) => {
    const request = buildRequest(operationId, [fieldPath], fixture.unrelated[recordType].id);
    const initialRows = await dumpRows(server);

    const response = await sendOperation(server, fixture.clinician, operationId, request);

    expect(getFailure(response)).toEqual([403, 'forbidden']);
    expect(await dumpRows(server)).toEqual(initialRows);
  });
});

it.each(['otherClinic', 'otherFamily'])('refuses to add %s to the care team', async (caller) => {
  const request = buildRequest('addClinician', ['path.userId'], fixture[caller].user.id);

  const response = await sendOperation(server, fixture.clinician, 'addClinician', request);

  expect(getFailure(response)).toEqual([404, 'not_found']);
});

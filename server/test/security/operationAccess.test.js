import { beforeEach, describe, expect, it } from 'vitest';

import { getFailure } from '../support/responses.js';
import {
  ACCESS_REVOCATIONS,
  ANYONE,
  excludeCallers,
  getCallerClient,
  OPERATION_ACCESS,
} from './support/accessMatrix.js';
import { useFixture } from './support/fixture.js';
import { MARKER, RECORD_MARKER } from './support/markers.js';
import { getOperation, OPERATIONS, sendOperation } from './support/operations.js';
import { dumpRows } from './support/tables.js';
import { buildValidRequests } from './support/validRequests.js';

const { server, fixture } = useFixture();

function sendValidRequest(caller, operationId) {
  const request = buildValidRequests(fixture)[operationId];
  return sendOperation(server, getCallerClient(fixture, caller), operationId, request);
}

function getExpectedFailure({ operationId, allowedCallers, caller }) {
  if (caller === 'anonymous') {
    return [401, 'unauthenticated'];
  }
  if (operationId === 'revokeSession') {
    return [404, 'not_found'];
  }
  if (caller === 'archivedFamily' && allowedCallers.includes('member')) {
    return [403, 'profile_archived'];
  }
  return [403, 'forbidden'];
}

it('has a row and a valid request for exactly the operations of openapi.json', () => {
  const operationIds = OPERATIONS.map(({ operationId }) => operationId).sort();

  expect(Object.keys(OPERATION_ACCESS).sort()).toEqual(operationIds);
  expect(Object.keys(buildValidRequests(fixture)).sort()).toEqual(operationIds);
});

describe.each(Object.entries(OPERATION_ACCESS))('%s', (operationId, [status, allowedCallers]) => {
  const unlinkedCallers = excludeCallers(allowedCallers, ['member', 'clinician']);

  it.each(excludeCallers(allowedCallers, unlinkedCallers))('allows %s', async (caller) => {
    const response = await sendValidRequest(caller, operationId);

    expect(response.status).toBe(status);
  });

  it.each(unlinkedCallers)("allows %s, and returns none of the profile's data", async (caller) => {
    await ACCESS_REVOCATIONS[caller]?.(fixture);
    // /me lists an archived profile, so that the app can tell the family why it is closed.
    const isProfileListed = getOperation(operationId).path === '/me' && caller === 'archivedFamily';

    const response = await sendValidRequest(caller, operationId);

    expect(response.status).toBe(status);
    expect(JSON.stringify(response.body)).not.toContain(RECORD_MARKER);
    expect(JSON.stringify(response.body).includes(fixture.profile.id)).toBe(isProfileListed);
  });

  it.each(excludeCallers(ANYONE, allowedCallers))(
    'refuses %s, and changes no row',
    async (caller) => {
      await ACCESS_REVOCATIONS[caller]?.(fixture);
      const initialRows = await dumpRows(server);

      const response = await sendValidRequest(caller, operationId);

      expect(getFailure(response)).toEqual(
        getExpectedFailure({ operationId, allowedCallers, caller }),
      );
      expect(JSON.stringify(response.body)).not.toContain(MARKER);
      expect(await dumpRows(server)).toEqual(initialRows);
    },
  );
});

describe('the care team of an archived profile', () => {
  const allowedWrites = ['archiveProfile', 'restoreProfile', 'markMessagesRead'];
  const operations = OPERATIONS.filter(({ operationId }) => {
    const [, allowedCallers = []] = OPERATION_ACCESS[operationId] ?? [];
    return allowedCallers.includes('clinician') && !allowedCallers.includes('unlistedColleague');
  });

  function isAllowed({ method, operationId }) {
    return method === 'get' || allowedWrites.includes(operationId);
  }

  beforeEach(async () => {
    await sendValidRequest('clinician', 'archiveProfile');
  });

  it.each(operations.filter(isAllowed))('can call $operationId', async ({ operationId }) => {
    const response = await sendValidRequest('clinician', operationId);

    expect(response.status).toBeLessThan(300);
  });

  it.each(operations.filter((operation) => !isAllowed(operation)))(
    'cannot call $operationId',
    async ({ operationId }) => {
      const response = await sendValidRequest('clinician', operationId);

      expect(getFailure(response)).toEqual([403, 'profile_archived']);
    },
  );
});

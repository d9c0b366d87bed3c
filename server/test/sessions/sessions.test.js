import { describe, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import {
  createClinicianClient,
  createFamilyClient,
  createSessionClient,
} from '../support/factories.js';
import { getFailure } from '../support/responses.js';
import { getSessionId } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('session check', () => {
  it.each([undefined, 'unknown'])('returns 401 for token %j', async (token) => {
    const response = await createApiClient(server, { token }).get('/me');

    expect(getFailure(response)).toEqual([401, 'unauthenticated']);
  });

  it('returns 401 for a disabled user', async () => {
    const family = await createFamilyClient(server, { disabledAt: server.clock.now() });

    const response = await family.get('/me');

    expect(response.status).toBe(401);
  });

  it.each([
    [29, 200],
    [30, 401],
  ])('answers a family session %i days after its last use with %i', async (days, expected) => {
    const family = await createFamilyClient(server);
    server.clock.advanceBy({ days: 20 });
    await family.get('/me');
    server.clock.advanceBy({ days });

    const response = await family.get('/me');

    expect(response.status).toBe(expected);
  });

  it.each([
    [6, 200],
    [7, 401],
  ])('answers a used clinician session %i days after sign-in with %i', async (days, expected) => {
    const clinician = await createClinicianClient(server);
    server.clock.advanceBy({ days: days - 1 });
    await clinician.get('/me');
    server.clock.advanceBy({ days: 1 });

    const response = await clinician.get('/me');

    expect(response.status).toBe(expected);
  });
});

describe('DELETE /auth/session', () => {
  it('ends only the current session', async () => {
    const family = await createFamilyClient(server);
    const otherDevice = await createSessionClient(server, family.user);

    await family.delete('/auth/session');

    expect((await family.get('/me')).status).toBe(401);
    expect((await otherDevice.get('/me')).status).toBe(200);
  });
});

describe('GET /sessions', () => {
  it("lists the caller's unexpired sessions", async () => {
    const { user } = await createFamilyClient(server);
    server.clock.setTime('2027-03-01T00:00:00Z');
    const tablet = await createSessionClient(server, user, { deviceName: 'iPad' });
    await createFamilyClient(server);
    server.clock.advanceBy({ days: 1 });

    const response = await tablet.get('/sessions');

    expect(response.body.items).toEqual([
      {
        id: expect.any(String),
        deviceName: 'iPad',
        createdAt: '2027-03-01T00:00:00.000Z',
        lastUsedAt: '2027-03-02T00:00:00.000Z',
        isCurrent: true,
      },
    ]);
  });

  it('pages through sessions with equal createdAt', async () => {
    const family = await createFamilyClient(server);
    await createSessionClient(server, family.user);

    const firstPage = await family.get('/sessions', { limit: 1 });
    const lastPage = await family.get('/sessions', { cursor: firstPage.body.nextCursor });

    const items = [...firstPage.body.items, ...lastPage.body.items];
    expect(items.map((session) => session.isCurrent).sort()).toEqual([false, true]);
  });
});

describe('DELETE /sessions/{id}', () => {
  it("ends another of the caller's sessions", async () => {
    const family = await createFamilyClient(server);
    const otherDevice = await createSessionClient(server, family.user);

    await family.delete(`/sessions/${await getSessionId(otherDevice)}`);

    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  it("returns 404 for another user's session", async () => {
    const family = await createFamilyClient(server);
    const otherFamily = await createFamilyClient(server);

    const response = await family.delete(`/sessions/${await getSessionId(otherFamily)}`);

    expect(getFailure(response)).toEqual([404, 'not_found']);
  });
});

import { describe, expect, it } from 'vitest';
import { withRealtimePublisher } from '../../src/realtime/realtimeServer.js';
import { createFamilyClient, createSessionClient } from '../support/factories.js';
import { getSessionId } from '../support/signIn.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startSecondInstance, useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('socket sessions', () => {
  it.each([undefined, 'unknown', { length: 1 }])(
    'refuses a handshake with token %j',
    async (token) => {
      await expect(connectSocket(server, { token })).rejects.toThrow('unauthenticated');
    },
  );

  it.each([
    ['sign-out', ({ device }) => device.delete('/auth/session')],
    [
      'revocation',
      async ({ device, otherDevice }) =>
        otherDevice.delete(`/sessions/${await getSessionId(device)}`),
    ],
    [
      'a password change',
      ({ otherDevice }) => otherDevice.put('/account/password', { password: 'a long passphrase' }),
    ],
    ['account deletion', ({ otherDevice }) => otherDevice.delete('/account')],
    [
      'an operator command',
      ({ device }) =>
        withRealtimePublisher(server, (realtime) => realtime.closeUserSockets(device.user.id)),
    ],
  ])('closes a socket on another instance after %s', async (_, endSession) => {
    const device = await createFamilyClient(server);
    const otherDevice = await createSessionClient(server, device.user);
    const socket = await connectSocket(await startSecondInstance(server), device);
    const disconnectReason = waitForEvent(socket, 'disconnect');

    await endSession({ device, otherDevice });

    expect(await disconnectReason).toBe('io server disconnect');
  });

  it('acknowledges an event with 401 once the session has expired', async () => {
    const socket = await connectSocket(server, await createFamilyClient(server));
    server.clock.advanceBy({ days: 30 });

    const acknowledgement = await socket.emitWithAck('message:send', {});

    expect(acknowledgement.error).toMatchObject({ status: 401, code: 'unauthenticated' });
  });

  it('closes only the socket whose session has expired', async () => {
    const instance = await startSecondInstance(server, { cleanupIntervalMs: 50 });
    const olderSocket = await connectSocket(instance, await createFamilyClient(server));
    const disconnectReason = waitForEvent(olderSocket, 'disconnect');
    server.clock.advanceBy({ days: 29 });
    const newerSocket = await connectSocket(instance, await createFamilyClient(server));

    server.clock.advanceBy({ days: 1 });

    expect(await disconnectReason).toBe('io server disconnect');
    expect(newerSocket.connected).toBe(true);
  });
});

import { describe, expect, it } from 'vitest';
import { createActiveProfile } from '../support/factories.js';
import {
  buildMessage,
  listMessages,
  markMessageRead,
  sendMessage,
} from '../support/messageFactories.js';
import {
  connectSocket,
  recordEvents,
  waitForEvent,
  waitForPendingEvents,
} from '../support/sockets.js';
import { startSecondInstance, useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('message:send', () => {
  it('acknowledges with the stored message', async () => {
    const { profile, family } = await createActiveProfile(server);
    const socket = await connectSocket(server, family);

    const { message } = await socket.emitWithAck('message:send', buildMessage(profile));

    expect(await listMessages(family, profile)).toEqual([message]);
  });

  it('makes a later POST of the same message a repeat', async () => {
    const { profile, family } = await createActiveProfile(server);
    const socket = await connectSocket(server, family);
    const request = buildMessage(profile);
    const { message } = await socket.emitWithAck('message:send', request);

    const response = await family.post('/messages', request);

    expect(response).toMatchObject({ status: 200, body: message });
  });

  it.each([null, 'text', { id: 1 }])(
    'acknowledges payload %j with a 400 error',
    async (payload) => {
      const { family } = await createActiveProfile(server);
      const socket = await connectSocket(server, family);

      const acknowledgement = await socket.emitWithAck('message:send', payload);

      expect(acknowledgement).toEqual({
        error: { status: 400, code: 'validation_failed', message: expect.any(String) },
      });
    },
  );

  it('refuses another family and stores nothing', async () => {
    const { profile, family } = await createActiveProfile(server);
    const other = await createActiveProfile(server);
    const socket = await connectSocket(server, other.family);

    const { error } = await socket.emitWithAck('message:send', buildMessage(profile));

    expect(error).toMatchObject({ status: 403, code: 'forbidden' });
    expect(await listMessages(family, profile)).toEqual([]);
  });
});

describe('message:new', () => {
  it('is emitted once for a repeated message', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const socket = await connectSocket(server, clinician);
    const events = recordEvents(socket, 'message:new');

    const message = await sendMessage(family, profile);
    await family.post('/messages', buildMessage(profile, { id: message.id }));
    await waitForPendingEvents(socket);

    expect(events).toEqual([message]);
  });

  it.each([
    ['within', 'Hello'],
    ['above', '食'.repeat(4000)],
  ])('crosses two server instances with a payload %s the NOTIFY limit', async (_, body) => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const socket = await connectSocket(await startSecondInstance(server), clinician);
    const event = waitForEvent(socket, 'message:new');

    const message = await sendMessage(family, profile, { body });

    expect(await event).toEqual(message);
  });

  it('stops reaching the open socket of a removed member', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const socket = await connectSocket(server, family);
    const events = recordEvents(socket, 'message:new');
    await clinician.delete(`/profiles/${profile.id}/members/${family.user.id}`);

    await sendMessage(clinician, profile);
    await waitForPendingEvents(socket);

    expect(events).toEqual([]);
  });
});

describe('message:read', () => {
  it('is emitted once for a repeated read', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const message = await sendMessage(family, profile);
    const socket = await connectSocket(server, family);
    const events = recordEvents(socket, 'message:read');

    await markMessageRead(clinician, message);
    await markMessageRead(clinician, message);
    await waitForPendingEvents(socket);

    expect(events).toEqual([
      {
        profileId: profile.id,
        lastMessageId: message.id,
        lastReadSequence: message.sequence,
        readerId: clinician.user.id,
        readerRole: 'clinician',
        readAt: '2027-01-13T12:00:00.000Z',
      },
    ]);
  });
});

describe('socket', () => {
  it('receives profile:changed when a message is edited', async () => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const { id } = await sendMessage(family, profile);
    const event = waitForEvent(await connectSocket(server, clinician), 'profile:changed');

    await family.post(
      '/messages',
      buildMessage(profile, { id, recordedAt: '2027-01-13T12:00:00Z' }),
    );

    expect(await event).toEqual({ profileId: profile.id });
  });

  it.each(['family', 'clinician'])("of another profile's %s receives no event", async (role) => {
    const { profile, family, clinician } = await createActiveProfile(server);
    const other = await createActiveProfile(server);
    const socket = await connectSocket(server, other[role]);
    const eventNames = [];
    socket.onAny((eventName) => eventNames.push(eventName));

    await markMessageRead(clinician, await sendMessage(family, profile));
    await waitForPendingEvents(socket);

    expect(eventNames).toEqual([]);
  });

  it('is closed when its session is revoked on another instance', async () => {
    const { family } = await createActiveProfile(server);
    const socket = await connectSocket(await startSecondInstance(server), family);
    const disconnectReason = waitForEvent(socket, 'disconnect');

    await family.delete('/auth/session');

    expect(await disconnectReason).toBe('io server disconnect');
  });
});

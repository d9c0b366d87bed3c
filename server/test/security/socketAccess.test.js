import { readdirSync, readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  recordEvents,
  waitForEvent,
  waitForPendingEvents,
} from '../support/sockets.js';
import {
  ACCESS_REVOCATIONS,
  CLIENT_EVENT_ACCESS,
  excludeCallers,
  getCallerClient,
  SERVER_EVENT_ACCESS,
  SIGNED_IN,
} from './support/accessMatrix.js';
import { useFixture } from './support/fixture.js';
import { sendOperation } from './support/operations.js';
import { dumpRows } from './support/tables.js';
import { buildValidRequests } from './support/validRequests.js';

const SOURCE_DIRECTORY = new URL('../../src/', import.meta.url);
const EVENT_NAME_PATTERN = /(?<=')(?!node:)[a-z]+:[a-z]+(?=')/gi;

const { server, fixture } = useFixture();

/** No document lists the socket events, so this finds the source's 'noun:verb' literals. */
function listEventNames() {
  const eventNames = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(new URL(fileName, SOURCE_DIRECTORY), 'utf8'))
    .flatMap((source) => source.match(EVENT_NAME_PATTERN) ?? []);
  return [...new Set(eventNames)].sort();
}

/** Connects before the caller's access is revoked, as a phone with the app open would be. */
async function connectSockets(caller) {
  const socket = await connectSocket(server, getCallerClient(fixture, caller));
  const colleagueSocket = await connectSocket(server, fixture.listedColleague);
  if (caller in ACCESS_REVOCATIONS) {
    await Promise.all([
      waitForEvent(socket, 'profile:changed'),
      waitForEvent(colleagueSocket, 'profile:changed'),
      ACCESS_REVOCATIONS[caller](fixture),
    ]);
  }
  return { socket, colleagueSocket };
}

it('has a row for exactly the socket events of the source', () => {
  const rows = { ...CLIENT_EVENT_ACCESS, ...SERVER_EVENT_ACCESS };

  expect(Object.keys(rows).sort()).toEqual(listEventNames());
});

it('refuses the handshake of anonymous, who therefore sends and receives no event', async () => {
  const pendingSocket = connectSocket(server, getCallerClient(fixture, 'anonymous'));

  await expect(pendingSocket).rejects.toThrow('unauthenticated');
});

describe.each(Object.entries(CLIENT_EVENT_ACCESS))('%s', (eventName, access) => {
  const [operationId, allowedCallers] = access;

  function emitValidEvent(socket) {
    return socket.emitWithAck(eventName, buildValidRequests(fixture)[operationId].body);
  }

  it.each(allowedCallers)('allows %s', async (caller) => {
    const { socket } = await connectSockets(caller);

    const acknowledgement = await emitValidEvent(socket);

    expect(acknowledgement.error).toBeUndefined();
  });

  it.each(excludeCallers(SIGNED_IN, allowedCallers))(
    'refuses %s, and changes no row',
    async (caller) => {
      const { socket } = await connectSockets(caller);
      const initialRows = await dumpRows(server);

      const acknowledgement = await emitValidEvent(socket);

      expect(acknowledgement.error.status).toBe(403);
      expect(await dumpRows(server)).toEqual(initialRows);
    },
  );
});

describe.each(Object.entries(SERVER_EVENT_ACCESS))('%s', (eventName, access) => {
  const [operationId, allowedCallers] = access;

  async function countDeliveries(caller) {
    const { socket, colleagueSocket } = await connectSockets(caller);
    const payloads = recordEvents(socket, eventName);
    const request = buildValidRequests(fixture)[operationId];
    const broadcast = waitForEvent(colleagueSocket, eventName);

    const response = await sendOperation(server, fixture.clinician, operationId, request);
    if (response.body.error?.code !== 'profile_archived') {
      await broadcast;
    }
    await waitForPendingEvents(socket);
    return payloads.length;
  }

  it.each(allowedCallers)('is delivered once to %s', async (caller) => {
    expect(await countDeliveries(caller)).toBe(1);
  });

  it.each(excludeCallers(SIGNED_IN, allowedCallers))('is not delivered to %s', async (caller) => {
    expect(await countDeliveries(caller)).toBe(0);
  });
});

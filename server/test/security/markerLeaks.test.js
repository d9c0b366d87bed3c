import { inspect } from 'node:util';

import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createPushSender } from '../../src/push/pushSender.js';
import { registerPushToken, startPushGateway } from '../support/pushGateway.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { startSecondInstance } from '../support/testServer.js';
import { getAllowedClient } from './support/accessMatrix.js';
import { useFixture } from './support/fixture.js';
import { MARKED_TEXT, MARKER } from './support/markers.js';
import { OPERATIONS, sendOperation } from './support/operations.js';
import { listRequestFields, replaceField } from './support/requestFields.js';
import { DATA_TABLE_NAMES } from './support/tables.js';
import { buildValidRequests } from './support/validRequests.js';

// Codes are converted to upper case, and PostgreSQL quotes a bytea value in hexadecimal.
const MARKER_PATTERN = new RegExp(`${MARKER}|${Buffer.from(MARKER).toString('hex')}`, 'i');
const OPERATIONS_WITH_BODY = OPERATIONS.filter(({ requestBody }) => requestBody);

const { server, fixture } = useFixture();

// Hono and its Node.js adapter report some errors through the console instead of the logger.
beforeEach(() => {
  for (const method of ['log', 'info', 'warn', 'error']) {
    vi.spyOn(console, method).mockImplementation((...values) => {
      server.logLines.push(inspect(values));
    });
  }
  return () => vi.restoreAllMocks();
});

function sendRequest(operationId, request = buildValidRequests(fixture)[operationId]) {
  return sendOperation(server, getAllowedClient(fixture, operationId), operationId, request);
}

async function emitMessage(overrides) {
  const socket = await connectSocket(server, fixture.member);
  const { body } = buildValidRequests(fixture).createMessage;
  return socket.emitWithAck('message:send', { ...body, ...overrides });
}

/** Asserts that neither the current test's log nor any of `outputs` contains the marker. */
function expectNoMarker(...outputs) {
  expect(JSON.stringify([server.logLines, outputs])).not.toMatch(MARKER_PATTERN);
}

/** Runs the PL/pgSQL `statement` before each write of a row, until the test ends. */
async function injectWriteFault(tableNames, statement) {
  const triggers = tableNames.map(
    (name) => `create trigger fail_write before insert or update on ${name}
      for each row execute function fault.fail_write()`,
  );
  await server.db.$client.query(`
    create schema fault;
    create table fault.refused_rows (content text check (false));
    create function fault.fail_write() returns trigger language plpgsql
      as $$ begin ${statement}; return new; end $$;
    ${triggers.join(';')}`);
  onTestFinished(() => server.db.$client.query('drop schema fault cascade'));
}

describe('a successful request', () => {
  it.each(OPERATIONS)('to $operationId logs no marker', async ({ operationId }) => {
    const response = await sendRequest(operationId);

    expect(response.status).toBeLessThan(300);
    expect(server.logLines.join()).toContain('request completed');
    expectNoMarker();
  });
});

describe('a refused request', () => {
  const operations = OPERATIONS.filter(({ parameters, requestBody }) => parameters || requestBody);

  it.each(operations)('to $operationId quotes no invalid field', async (operation) => {
    const validRequest = buildValidRequests(fixture)[operation.operationId];
    const requests = listRequestFields(operation, validRequest).flatMap(({ fieldPath }) => [
      replaceField(validRequest, fieldPath, MARKER.repeat(500)),
      replaceField(validRequest, fieldPath, [{ [MARKER]: MARKER.repeat(10) }]),
    ]);

    const responses = await Promise.all(
      requests.map((request) => sendRequest(operation.operationId, request)),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([400]));
    expectNoMarker(responses);
  });

  it.each(OPERATIONS_WITH_BODY)('to $operationId quotes no malformed body', async (operation) => {
    const { path, query } = buildValidRequests(fixture)[operation.operationId];
    const [type] = Object.keys(operation.requestBody.content);
    const body = new Blob([MARKER], { type });

    const response = await sendRequest(operation.operationId, { path, query, body });

    expect(response.status).toBe(400);
    expectNoMarker(response);
  });

  it.each([
    ['verifySignIn', 'body.password', MARKER, 401],
    ['setPassword', 'body.currentPassword', MARKER, 403],
    ['redeemInvite', 'body.code', MARKER, 404],
    ['renameFood', 'body.name', `${MARKER}record toast`, 409],
    ['savePlanDraft', 'body.revision', 0, 409],
    ['saveDiaryEntry', 'path.date', '2027-01-05', 422],
    ['createMealLog', 'body.date', '2027-02-01', 422],
    ['createMealLog', 'body.note', MARKER.repeat(120_000), 413],
    ['createMealLog', 'body', new Blob([MARKER], { type: `text/${MARKER}` }), 415],
    ['uploadPhoto', 'form.file', new File([MARKER], MARKER), 422],
  ])('to %s for its %s quotes no marker', async (operationId, fieldPath, value, status) => {
    const request = replaceField(buildValidRequests(fixture)[operationId], fieldPath, value);

    const response = await sendRequest(operationId, request);

    expect(response.status).toBe(status);
    expectNoMarker(response);
  });

  it.each([
    [`/${MARKER}?search=${MARKER}`, 404],
    [`/sign-in?code=${MARKER}`, 400],
  ])('to %s quotes no part of the URL', async (url, status) => {
    const response = await fixture.member.get(url);

    expect(response.status).toBe(status);
    expectNoMarker(response);
  });
});

describe.each([
  ['a database error whose message quotes the row', 'perform new::text::integer'],
  ['a constraint violation', 'insert into fault.refused_rows values (new::text)'],
  ['a connection that ends during a write', 'perform pg_terminate_backend(pg_backend_pid())'],
])('%s', (_, statement) => {
  it('puts no marker in the log or in the response of any operation with a body', async () => {
    await injectWriteFault(DATA_TABLE_NAMES, statement);

    for (const { operationId } of OPERATIONS_WITH_BODY) {
      const response = await sendRequest(operationId);

      expect(response.status, operationId).toBe(500);
      expectNoMarker(response);
    }
  });

  it('puts no marker in the log or in the acknowledgement of message:send', async () => {
    await injectWriteFault(DATA_TABLE_NAMES, statement);

    const acknowledgement = await emitMessage();

    expect(acknowledgement.error.status).toBe(500);
    expect(server.logLines.join()).toContain('request failed');
    expectNoMarker(acknowledgement);
  });
});

describe('a socket', () => {
  it('is refused without its token being quoted', async () => {
    const error = await connectSocket(server, { token: MARKER }).catch((reason) => reason);

    expect(error.message).toBe('unauthenticated');
    expectNoMarker(error.data);
  });

  it('gets an acknowledgement that quotes no invalid field', async () => {
    const acknowledgement = await emitMessage({ id: MARKER, body: `${MARKED_TEXT}\0` });

    expect(acknowledgement.error.status).toBe(400);
    expectNoMarker(acknowledgement);
  });

  it('is closed without its malformed packet being logged', async () => {
    const socket = await connectSocket(server, fixture.member);

    socket.io.engine.write(`2["message:send",${MARKER}`);
    await waitForEvent(socket, 'disconnect');

    expectNoMarker();
  });

  it('logs no payload when the adapter cannot store a large event', async () => {
    await injectWriteFault(['socket_io_attachments'], 'perform new::text::integer');

    await emitMessage({ body: `${MARKER}${'語'.repeat(3900)}` });

    await expect.poll(() => server.logLines.join()).toContain('Socket.IO adapter query failed');
    expectNoMarker();
  });
});

describe('a notification', () => {
  it('has no marker in the push payload, or in the log when the gateway fails', async () => {
    const gateway = await startPushGateway({ status: 500 });
    const pushSender = createPushSender({ gatewayUrl: gateway.url, logger: server.logger });
    const instance = await startSecondInstance(server, { pushSender });
    await registerPushToken(fixture.clinician);
    await registerPushToken(fixture.listedColleague, { platform: 'ios', bundleId: 'org.example' });
    const request = buildValidRequests(fixture).createMessage;

    await sendOperation(instance, fixture.member, 'createMessage', request);

    expect(await gateway.waitForNotifications()).toHaveLength(2);
    await expect.poll(() => server.logLines.join()).toContain('push notifications were not sent');
    expectNoMarker(gateway.requests);
  });

  it('has no marker in any email, apart from the address of its recipient', async () => {
    for (const { operationId } of OPERATIONS.filter(({ method }) => method !== 'get')) {
      await sendRequest(operationId);
      await fixture.restoreTables();
    }

    expect(server.mailer.messages).toHaveLength(1);
    expectNoMarker(server.mailer.messages.map(({ to, ...content }) => content));
  });
});

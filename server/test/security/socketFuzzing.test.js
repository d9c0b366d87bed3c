import { describe, expect, it } from 'vitest';

import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useFixture } from './support/fixture.js';
import { expectDocumentedResponse, fuzzRequest } from './support/fuzzing.js';
import { getOperation } from './support/operations.js';
import { buildValidRequests } from './support/validRequests.js';

const HTTP_OPERATION = getOperation('createMessage');

const { server, fixture } = useFixture();

/** An acknowledgement has the content of the equivalent HTTP response. */
function convertToResponse({ message, error }) {
  if (!error) {
    return { status: 200, body: message };
  }
  const { status, ...errorFields } = error;
  return { status, body: { error: errorFields } };
}

describe('message:send', () => {
  it('acknowledges malformed, boundary and oversized fields as documented', async () => {
    const socket = await connectSocket(server, fixture.member);
    const validRequest = buildValidRequests(fixture).createMessage;

    await fuzzRequest(HTTP_OPERATION, validRequest, async ({ body }) => {
      const acknowledgement = await socket.emitWithAck('message:send', body);
      await fixture.restoreTables();

      expectDocumentedResponse(HTTP_OPERATION, convertToResponse(acknowledgement));
    });
  });

  it.each([
    ['no payload', []],
    ['a binary payload', [Buffer.from('text')]],
    ['a binary field', [{ body: Buffer.from('text') }]],
    ['several payloads', [1, 'text', {}]],
  ])('acknowledges %s with 400', async (_, payloads) => {
    const socket = await connectSocket(server, fixture.member);

    const acknowledgement = await socket.emitWithAck('message:send', ...payloads);

    expect(acknowledgement.error).toMatchObject({ status: 400, code: 'validation_failed' });
  });
});

describe('an invalid packet', () => {
  it.each([
    ['is not JSON', '2["message:send",{'],
    ['has an unknown type', '9'],
    ['has an object as its event name', '2[{"toString":1}]'],
    ['exceeds 1 MB', `2["message:send","${'x'.repeat(1024 * 1024)}"]`],
  ])('closes only its own connection when it %s', async (_, packet) => {
    const socket = await connectSocket(server, fixture.member);
    const otherSocket = await connectSocket(server, fixture.clinician);

    socket.io.engine.write(packet);
    await waitForEvent(socket, 'disconnect');

    const { body } = buildValidRequests(fixture).createMessage;
    expect(await otherSocket.emitWithAck('message:send', body)).toHaveProperty('message');
  });
});

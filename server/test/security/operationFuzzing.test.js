import fastCheck from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { getAllowedClient } from './support/accessMatrix.js';
import { useFixture } from './support/fixture.js';
import { assertProperty, expectDocumentedResponse, fuzzRequest } from './support/fuzzing.js';
import { getOperation, OPERATIONS, sendOperation } from './support/operations.js';
import { listRequestFields, replaceField } from './support/requestFields.js';
import { buildValidRequests } from './support/validRequests.js';

const MEGABYTE = 1024 * 1024;
const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=part';
const MALFORMED_BODIES = [
  [JSON_TYPE, ''],
  [JSON_TYPE, '{"note": "unterminated'],
  [JSON_TYPE, Uint8Array.of(0x22, 0xff, 0xfe, 0x22)],
  [JSON_TYPE, `${'['.repeat(20_000)}${']'.repeat(20_000)}`],
  [JSON_TYPE, ' '.repeat(MEGABYTE + 1)],
  [MULTIPART_TYPE, '--part\r\nContent-Disposition: form-data; name="file"\r\n\r\nunterminated'],
  ['multipart/form-data', ''],
  ['application/x-www-form-urlencoded', 'file=%&file[]=1'],
  ['text/plain', '{}'],
  ['', '{}'],
];

const { server, fixture } = useFixture();

function sendRequest({ operationId }, request) {
  return sendOperation(server, getAllowedClient(fixture, operationId), operationId, request);
}

/** Restores the rows and rate limits afterwards, so that the next request is not a mere repeat. */
async function checkRequest(operation, request) {
  const response = await sendRequest(operation, request);
  if (operation.method !== 'get' && response.status !== 400) {
    await fixture.restoreTables();
  }
  expectDocumentedResponse(operation, response);
}

/** For a list, the request asks for its second page, so that the cursor's fields are mutated. */
async function buildBaseRequest(operation) {
  const request = buildValidRequests(fixture)[operation.operationId];
  if (!operation.parameters?.some(({ name }) => name === 'cursor')) {
    return request;
  }
  const { body } = await sendRequest(operation, { query: { ...request.query, limit: 1 } });
  return { ...request, cursor: JSON.parse(Buffer.from(body.nextCursor, 'base64url')) };
}

describe('a valid request', () => {
  it.each(OPERATIONS)('gets a documented response from $operationId', async (operation) => {
    const request = buildValidRequests(fixture)[operation.operationId];

    const response = await sendRequest(operation, request);

    expectDocumentedResponse(operation, response);
    const [documentedType] = Object.keys(operation.responses[response.status].content ?? {});
    const contentType = response.headers.get('Content-Type')?.split(';')[0];
    expect(response.body.length === 0 ? undefined : contentType).toBe(documentedType);
  });

  it('fails the check when a nested object has an undocumented field', async () => {
    const response = await fixture.member.get('/me');

    response.body.profiles[0].clinic.region = 'Oregon';

    expect(() => expectDocumentedResponse(getOperation('getAccount'), response)).toThrow('200');
  });
});

describe('malformed, boundary and oversized fields', () => {
  const operations = OPERATIONS.filter(({ parameters, requestBody }) => parameters || requestBody);

  it.each(operations)('get a documented response from $operationId', async (operation) => {
    const baseRequest = await buildBaseRequest(operation);

    await fuzzRequest(operation, baseRequest, (request) => checkRequest(operation, request));
  });
});

describe('a malformed or oversized body', () => {
  const operations = OPERATIONS.filter(({ requestBody }) => requestBody);
  const bodyArbitrary = fastCheck.tuple(
    fastCheck.constantFrom(JSON_TYPE, MULTIPART_TYPE),
    fastCheck.oneof(fastCheck.uint8Array(), fastCheck.json({ maxDepth: 2 })),
  );

  it.each(operations)('gets a documented response from $operationId', async (operation) => {
    const { path, query } = buildValidRequests(fixture)[operation.operationId];

    await assertProperty(bodyArbitrary, MALFORMED_BODIES, ([type, content]) =>
      checkRequest(operation, { path, query, body: new Blob([content], { type }) }),
    );
  });

  it.each(operations)(
    'has its text refused by $operationId before normalization',
    async (operation) => {
      const request = buildValidRequests(fixture)[operation.operationId];
      const oversizedText = 'x'.repeat(4001);
      const normalizeSpy = vi.spyOn(String.prototype, 'normalize');
      onTestFinished(() => normalizeSpy.mockRestore());

      for (const { fieldPath } of listRequestFields(operation, request)) {
        await sendRequest(operation, replaceField(request, fieldPath, oversizedText));
      }

      expect(normalizeSpy.mock.contexts.map((text) => text.length)).not.toContain(4001);
    },
  );
});

describe('a corrupt, truncated or oversized image', () => {
  it('gets a documented response from uploadPhoto', async () => {
    const { jpegBytes } = fixture;
    const request = buildValidRequests(fixture).uploadPhoto;
    const indexArbitrary = fastCheck.nat(jpegBytes.length - 1);
    const bytesArbitrary = fastCheck.oneof(
      indexArbitrary.map((index) => jpegBytes.subarray(0, index)),
      indexArbitrary.map((index) => jpegBytes.with(index, 0xff)),
    );
    const examples = [0, 10 * MEGABYTE + 1, 11 * MEGABYTE].map((size) => new Uint8Array(size));

    await assertProperty(bytesArbitrary, examples, (bytes) => {
      const form = { file: new File([bytes], 'photo.jpg') };
      return checkRequest(getOperation('uploadPhoto'), { ...request, form });
    });
  });
});

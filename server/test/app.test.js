import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApiClient } from './support/apiClient.js';
import { createActiveProfile, createFamilyClient } from './support/factories.js';
import { getFailure } from './support/responses.js';
import { startSecondInstance, useTestServer } from './support/testServer.js';

const MEGABYTE = 1024 * 1024;

const server = useTestServer();

async function postRawBody(contentType, body) {
  const response = await fetch(`${server.url}/auth/request`, {
    method: 'POST',
    headers: contentType ? { 'Content-Type': contentType } : {},
    body,
    duplex: 'half',
  });
  return { status: response.status, body: await response.json() };
}

describe('error format', () => {
  it.each([
    ['malformed JSON', 'application/json', '{', [400, 'validation_failed']],
    ['JSON null', 'application/json', 'null', [400, 'validation_failed']],
    ['an absent body', undefined, undefined, [400, 'validation_failed']],
    ['plain text', 'text/plain', 'text', [415, 'unsupported_media_type']],
    ['a body over 1 MB', 'application/json', ' '.repeat(MEGABYTE + 1), [413, 'payload_too_large']],
    [
      'a chunked body over 1 MB',
      'application/json',
      new Blob([' '.repeat(MEGABYTE + 1)]).stream(),
      [413, 'payload_too_large'],
    ],
  ])('returns a JSON error for %s', async (_, contentType, body, expected) => {
    const response = await postRawBody(contentType, body);

    expect(getFailure(response)).toEqual(expected);
  });

  it('applies the 10 MB limit to a photo upload', async () => {
    const family = await createFamilyClient(server);
    const form = new FormData();
    form.set('file', new Blob([Buffer.alloc(11 * MEGABYTE)]));

    const response = await family.put(`/photos/${randomUUID()}`, form);

    expect(response.body.error).toEqual({
      code: 'payload_too_large',
      message: 'file: exceeds 10485760 bytes',
    });
  });

  it('returns 404 for an unknown route', async () => {
    const response = await createApiClient(server).get('/unknown');

    expect(getFailure(response)).toEqual([404, 'not_found']);
  });

  it('keeps the values of a failed statement out of the response and the log', async () => {
    const { profile, clinician } = await createActiveProfile(server);
    await server.db.execute(
      sql`alter table profiles add constraint no_note check (safety_note is null)`,
    );
    onTestFinished(() => server.db.execute(sql`alter table profiles drop constraint no_note`));

    const response = await clinician.patch(`/profiles/${profile.id}`, {
      safetyNote: 'MARKER\n    at MARKER',
    });

    expect(response.body).toEqual({
      error: { code: 'internal_error', message: 'internal server error' },
    });
    expect(server.logLines.join('')).toContain('"constraint":"no_note"');
    expect(server.logLines.join('')).not.toContain('MARKER');
  });
});

describe('response headers', () => {
  it.each(['/health', '/me', '/unknown', '/sign-in'])('forbids caching of %s', async (path) => {
    const response = await createApiClient(server).get(path);

    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });

  it.each([
    ['/health', undefined, null],
    ['/health', '*', '*'],
    ['/me', '*', '*'],
    ['/socket.io/?EIO=4', undefined, null],
    ['/socket.io/?EIO=4', '*', '*'],
  ])('answers %s with corsOrigin %j by allowing origin %j', async (path, corsOrigin, expected) => {
    const instance = await startSecondInstance(server, { corsOrigin });
    const client = createApiClient(instance, { headers: { Origin: 'http://localhost:8081' } });

    const response = await client.get(path);

    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expected);
  });
});

describe('request log', () => {
  it('contains the route pattern instead of the URL', async () => {
    const { profile, family } = await createActiveProfile(server);

    await family.get(`/profiles/${profile.id}`, { search: 'MARKER' });

    expect(JSON.parse(server.logLines[0])).toMatchObject({
      method: 'GET',
      route: '/profiles/:id',
      status: 200,
    });
    expect(server.logLines[0]).not.toContain('MARKER');
  });
});

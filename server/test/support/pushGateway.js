import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished } from 'vitest';
import { getSuccessBody } from './responses.js';

/**
 * Runs a gorush mock on loopback until the test ends. It appends each request to `requests`, and
 * answers with `status` unless `isUnresponsive`.
 */
export async function startPushGateway({ status = 200, isUnresponsive = false } = {}) {
  const requests = [];
  const httpServer = createServer(async (request, response) => {
    requests.push({ method: request.method, path: request.url, body: await json(request) });
    if (!isUnresponsive) {
      response.writeHead(status).end();
    }
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());

  async function waitForNotifications() {
    await expect.poll(() => requests.length).toBeGreaterThan(0);
    return requests[0].body.notifications;
  }

  return { url: `http://127.0.0.1:${httpServer.address().port}`, requests, waitForNotifications };
}

/** Resolves to the registered token. */
export async function registerPushToken(client, overrides) {
  const request = { platform: 'android', token: randomUUID(), ...overrides };
  await getSuccessBody(client.put('/push/token', request));
  return request.token;
}

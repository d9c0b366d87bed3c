import { describe, expect, it, vi } from 'vitest';
import { createPushSender } from '../../src/push/pushSender.js';
import { startPushGateway } from '../support/pushGateway.js';

const PROFILE_ID = '7c0f6c1e-52a4-4b0c-9d57-0d6f1f0b8a11';
const DEVICE = { platform: 'android', token: 'device-token' };

describe('createPushSender', () => {
  it.each([
    ['', '/api/push'],
    ['/', '/api/push'],
    ['/api/push', '/api/push'],
    ['/gorush/', '/gorush/api/push'],
  ])('maps the gatewayUrl path "%s" to POST %s', async (basePath, expectedPath) => {
    const gateway = await startPushGateway();
    const sender = createPushSender({ gatewayUrl: gateway.url + basePath });

    await sender.sendMessageNotifications(PROFILE_ID, [DEVICE]);

    expect(gateway.requests).toMatchObject([{ method: 'POST', path: expectedPath }]);
  });

  it.each([
    [0, []],
    [101, [100, 1]],
  ])('splits %i devices into requests of %j', async (deviceCount, expectedSizes) => {
    const gateway = await startPushGateway();
    const sender = createPushSender({ gatewayUrl: gateway.url });

    await sender.sendMessageNotifications(PROFILE_ID, Array(deviceCount).fill(DEVICE));

    expect(gateway.requests.map(({ body }) => body.notifications.length)).toEqual(expectedSizes);
  });

  it('logs a timeout instead of rejecting', async () => {
    const gateway = await startPushGateway({ isUnresponsive: true });
    const logger = { warn: vi.fn() };
    const sender = createPushSender({ gatewayUrl: gateway.url, logger, timeoutMs: 500 });

    await sender.sendMessageNotifications(PROFILE_ID, [DEVICE]);

    expect(logger.warn.mock.calls).toMatchObject([
      [{ error: { name: 'TimeoutError' } }, 'push notifications were not sent'],
    ]);
  });
});

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { pushTokens } from '../../src/db/schema/index.js';
import { createPushSender } from '../../src/push/pushSender.js';
import { addMember, createActiveProfile, createFamilyClient } from '../support/factories.js';
import { buildMessage, listMessages, sendMessage } from '../support/messageFactories.js';
import { registerPushToken, startPushGateway } from '../support/pushGateway.js';
import { getFailure } from '../support/responses.js';
import { startSecondInstance, useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Creates a profile whose clients use an instance with a gateway. The timeout outlasts a test. */
async function createProfileWithGateway(gatewayOptions) {
  const gateway = await startPushGateway(gatewayOptions);
  const pushSender = createPushSender({
    gatewayUrl: gateway.url,
    logger: server.logger,
    timeoutMs: 600_000,
  });
  const instance = await startSecondInstance(server, { pushSender });
  return { gateway, instance, ...(await createActiveProfile(instance)) };
}

async function waitForTokens(gateway) {
  const notifications = await gateway.waitForNotifications();
  return notifications.flatMap((notification) => notification.tokens).sort();
}

function countStoredTokens(token) {
  return server.db.$count(pushTokens, eq(pushTokens.token, token));
}

describe('GET /push/config', () => {
  it('reports that no gateway is configured', async () => {
    const client = await createFamilyClient(server);

    const response = await client.get('/push/config');

    expect(response.body).toEqual({ isGatewayConfigured: false });
  });

  it('reports a configured gateway', async () => {
    const { family } = await createProfileWithGateway();

    const response = await family.get('/push/config');

    expect(response.body).toEqual({ isGatewayConfigured: true });
  });
});

describe('push token', () => {
  it('is refused when no gateway is configured', async () => {
    const client = await createFamilyClient(server);

    const response = await client.put('/push/token', { platform: 'android', token: 'abc' });

    expect(getFailure(response)).toEqual([409, 'push_not_configured']);
  });

  it('requires bundleId on iOS', async () => {
    const { family } = await createProfileWithGateway();

    const response = await family.put('/push/token', { platform: 'ios', token: 'abc' });

    expect(response.body.error.message).toBe('bundleId: is required when platform is ios');
  });

  it("is replaced by its session's next token", async () => {
    const { family } = await createProfileWithGateway();
    const oldToken = await registerPushToken(family);

    const newToken = await registerPushToken(family);

    expect([await countStoredTokens(oldToken), await countStoredTokens(newToken)]).toEqual([0, 1]);
  });

  it.each(['/push/token', '/auth/session', '/account'])('is removed by DELETE %s', async (path) => {
    const { family } = await createProfileWithGateway();
    const token = await registerPushToken(family);

    await family.delete(path);

    expect(await countStoredTokens(token)).toBe(0);
  });
});

describe('message notification', () => {
  const content = { title: 'Sideplate', message: 'You have a new message.', priority: 'high' };

  it('carries only constant text and profileId on iOS', async () => {
    const { gateway, profile, family, clinician } = await createProfileWithGateway();
    const token = await registerPushToken(family, { platform: 'ios', bundleId: 'org.example.app' });

    await sendMessage(clinician, profile);

    expect(await gateway.waitForNotifications()).toEqual([
      {
        ...content,
        platform: 1,
        tokens: [token],
        topic: 'org.example.app',
        push_type: 'alert',
        sound: 'default',
        'thread-id': profile.id,
        data: { body: { profileId: profile.id } },
      },
    ]);
  });

  it('carries only constant text and profileId on the Android messages channel', async () => {
    const { gateway, profile, family, clinician } = await createProfileWithGateway();
    const token = await registerPushToken(family, { bundleId: 'org.example.app' });

    await sendMessage(clinician, profile);

    expect(await gateway.waitForNotifications()).toEqual([
      {
        ...content,
        platform: 2,
        tokens: [token],
        android: { notification: { channel_id: 'messages', tag: profile.id } },
        data: { body: { profileId: profile.id } },
      },
    ]);
  });

  it("goes to the thread's other users, not to the sender or another family", async () => {
    const { gateway, instance, profile, family, clinician } = await createProfileWithGateway();
    await registerPushToken(family);
    await registerPushToken(await createFamilyClient(instance));
    await registerPushToken(clinician, { token: 'clinician' });
    await registerPushToken(await addMember(instance, profile), { token: 'member' });

    await sendMessage(family, profile);

    expect(await waitForTokens(gateway)).toEqual(['clinician', 'member']);
  });

  it("skips a token that the phone's next user has registered", async () => {
    const { gateway, instance, profile, family, clinician } = await createProfileWithGateway();
    const memberToken = await registerPushToken(await addMember(instance, profile));
    const token = await registerPushToken(family);
    await registerPushToken(await createFamilyClient(instance), { token });

    await sendMessage(clinician, profile);

    expect(await waitForTokens(gateway)).toEqual([memberToken]);
  });

  it('skips the token of an expired session', async () => {
    const { gateway, instance, profile, family, clinician } = await createProfileWithGateway();
    await registerPushToken(clinician);
    const memberToken = await registerPushToken(await addMember(instance, profile));
    server.clock.advanceBy({ days: 8 });

    await sendMessage(family, profile);

    expect(await waitForTokens(gateway)).toEqual([memberToken]);
  });

  it('is not sent for a repeat', async () => {
    const { gateway, profile, family, clinician } = await createProfileWithGateway();
    const { id } = await sendMessage(clinician, profile);
    await registerPushToken(family);
    const clinicianToken = await registerPushToken(clinician);

    await clinician.post('/messages', buildMessage(profile, { id }));
    await sendMessage(family, profile);

    expect(await waitForTokens(gateway)).toEqual([clinicianToken]);
  });

  it.each([
    ['never answers', { isUnresponsive: true }],
    ['answers 500', { status: 500 }],
  ])('does not block the message when the gateway %s', async (_, gatewayOptions) => {
    const { gateway, profile, family, clinician } = await createProfileWithGateway(gatewayOptions);
    await registerPushToken(family);

    const message = await sendMessage(clinician, profile);
    await gateway.waitForNotifications();

    expect(await listMessages(family, profile)).toEqual([message]);
  });

  it("logs the gateway's error status", async () => {
    const { profile, family, clinician } = await createProfileWithGateway({ status: 400 });
    await registerPushToken(family);

    await sendMessage(clinician, profile);

    await expect.poll(() => server.logLines.join('')).toContain('push gateway answered status 400');
  });
});

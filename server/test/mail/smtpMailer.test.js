import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtpMailer.js';
import { getFailure, runInParallel } from '../support/responses.js';
import { requestSignIn, verifySignIn } from '../support/signIn.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { startSecondInstance, useTestServer } from '../support/testServer.js';

const EMAIL = 'parent@example.org';

const server = useTestServer();

function startInstanceWithSmtp({ smtpUrl, timeoutMs }) {
  const mailer = createSmtpMailer({ smtpUrl, timeoutMs, mailFrom: 'no-reply@example.org' });
  return startSecondInstance(server, { mailer, publicUrl: 'https://clinic.example.org/api/' });
}

describe('sign-in mail over SMTP', () => {
  it('contains a link under publicUrl and the same code', async () => {
    const smtpServer = await startSmtpServer();
    const instance = await startInstanceWithSmtp(smtpServer);

    await requestSignIn(instance, EMAIL);

    const linkThenCode = /https:\/\/clinic\.example\.org\/api\/sign-in\?code=(\d{8})\D.*\1/s;
    expect(smtpServer.messages).toMatchObject([
      {
        from: { text: 'no-reply@example.org' },
        to: { text: 'parent@example.org' },
        text: expect.stringMatching(linkThenCode),
        html: expect.stringMatching(linkThenCode),
      },
    ]);
  });

  it('delivers a code that signs in', async () => {
    const smtpServer = await startSmtpServer();
    await requestSignIn(await startInstanceWithSmtp(smtpServer), EMAIL);
    const [code] = smtpServer.messages[0].text.match(/\d{8}/);

    const response = await verifySignIn(server, { email: EMAIL, code });

    expect(response.status).toBe(200);
  });

  it('returns 503, and not 429, for repeated requests while SMTP refuses connections', async () => {
    const smtpServer = await startSmtpServer();
    const instance = await startInstanceWithSmtp(smtpServer);
    await smtpServer.close();
    await runInParallel(10, () => requestSignIn(instance, EMAIL));

    const response = await requestSignIn(instance, EMAIL);

    expect(getFailure(response)).toEqual([503, 'mail_unavailable']);
  });

  it('returns 503 when SMTP does not answer within the timeout', async () => {
    const { smtpUrl } = await startSmtpServer({ onConnect() {} });
    const instance = await startInstanceWithSmtp({ smtpUrl, timeoutMs: 100 });

    const response = await requestSignIn(instance, EMAIL);

    expect(getFailure(response)).toEqual([503, 'mail_unavailable']);
  });

  it('has a default timeout of under 10 seconds', async () => {
    const { smtpUrl } = await startSmtpServer({ onConnect() {} });
    const mailer = createSmtpMailer({ smtpUrl, mailFrom: 'no-reply@example.org' });
    const handleRejection = vi.fn();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());

    mailer.sendMail({ to: EMAIL, text: 'Sign in' }).catch(handleRejection);
    await vi.advanceTimersByTimeAsync(9000);

    expect(handleRejection).toHaveBeenCalledOnce();
  });

  it('logs the status of a rejection without the recipient', async () => {
    const smtpServer = await startSmtpServer({
      onRcptTo: ({ address }, _, rejectRecipient) => rejectRecipient(new Error(`no ${address}`)),
    });
    const instance = await startInstanceWithSmtp(smtpServer);

    await requestSignIn(instance, EMAIL);

    expect(server.logLines.join('')).toContain('"responseCode":550');
    expect(server.logLines.join('')).not.toContain(EMAIL);
  });
});

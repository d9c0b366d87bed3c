import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Runs an SMTP server on loopback for the current test. `overrides` are SMTPServer options. */
export async function startSmtpServer(overrides) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, _, acceptMessage) {
      messages.push(await simpleParser(stream));
      acceptMessage();
    },
    ...overrides,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function close() {
    return new Promise((resolve) => smtpServer.close(resolve));
  }
  onTestFinished(close);

  return { smtpUrl: `smtp://127.0.0.1:${listener.address().port}`, messages, close };
}

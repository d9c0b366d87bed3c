import { createPushSender } from '../../src/push/pushSender.js';
import { startServer } from '../../src/server.js';

export function createMemoryMailer() {
  const messages = [];
  return { messages, sendMail: async (message) => messages.push(message) };
}

/** Starts the real server on a free loopback port. `overrides` are startServer options. */
export async function startInstance({ db, clock, logger, mailer }, overrides) {
  const { port, close } = await startServer({
    db,
    clock,
    logger,
    mailer,
    pushSender: createPushSender({ logger }),
    host: '127.0.0.1',
    port: 0,
    publicUrl: 'https://sideplate.example.org',
    ...overrides,
  });
  return { url: `http://127.0.0.1:${port}`, close };
}

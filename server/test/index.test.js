import { EventEmitter, once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { createApiClient } from './support/apiClient.js';
import { createFamilyClient } from './support/factories.js';
import { startProcess } from './support/processes.js';
import { requestSignIn } from './support/signIn.js';
import { startSmtpServer } from './support/smtpServer.js';
import { connectSocket, waitForEvent } from './support/sockets.js';
import { createEmptyDatabase, useTestServer } from './support/testServer.js';

const server = useTestServer();

function startEntryPoint({ smtpUrl }, overrides) {
  return startProcess('src/index.js', {
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'no-reply@example.org',
    PUBLIC_URL: 'https://sideplate.example.org',
    LOG_LEVEL: 'info',
    ...overrides,
  });
}

async function waitUntilListening(serverProcess) {
  const [, port] = await serverProcess.waitForOutput(/"port":(\d+),/);
  return { url: `http://127.0.0.1:${port}` };
}

describe('src/index.js', () => {
  it('answers /health', async () => {
    const instance = await waitUntilListening(startEntryPoint(await startSmtpServer()));

    const response = await createApiClient(instance).get('/health');

    expect(response.body).toEqual({ status: 'ok' });
  });

  it('finishes a request in flight before it exits on SIGTERM', async () => {
    const smtpEvents = new EventEmitter();
    const smtpServer = await startSmtpServer({
      onConnect: (_, sendGreeting) => smtpEvents.emit('connect', sendGreeting),
    });
    const serverProcess = startEntryPoint(smtpServer);
    const instance = await waitUntilListening(serverProcess);
    const socket = await connectSocket(instance, await createFamilyClient(server));
    const response = requestSignIn(instance, 'a@example.org');
    const [sendGreeting] = await once(smtpEvents, 'connect');

    serverProcess.sendSignal('SIGTERM');
    await waitForEvent(socket, 'disconnect');
    sendGreeting();

    expect((await response).status).toBe(202);
    expect((await serverProcess.waitForExit()).exitCode).toBe(0);
  });

  it('prints no bound value when an unhandled rejection ends the process', async () => {
    const serverProcess = startEntryPoint(await startSmtpServer(), {
      NODE_OPTIONS: '--import ./test/support/rejectOnSignal.js',
    });
    await waitUntilListening(serverProcess);

    serverProcess.sendSignal('SIGUSR2');
    const { exitCode, output } = await serverProcess.waitForExit();

    expect(exitCode).toBe(1);
    expect(output).toContain('select $1');
    expect(output).not.toContain('MARKER');
  });

  it('refuses to start on a database with pending migrations', async () => {
    const databaseUrl = await createEmptyDatabase(server);
    const serverProcess = startEntryPoint(await startSmtpServer(), { DATABASE_URL: databaseUrl });

    const result = await serverProcess.waitForExit();

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('npm run migrate') });
  });

  it.each([
    ['MAIL_FROM', () => ''],
    ['DATABASE_URL', () => server.databaseUrl.replace(server.databaseName, '$&_missing')],
    ['PORT', () => new URL(server.url).port],
  ])('exits with one line that names an unusable %s', async (variable, getValue) => {
    const serverProcess = startEntryPoint(await startSmtpServer(), { [variable]: getValue() });

    const { exitCode, output } = await serverProcess.waitForExit();

    expect(exitCode).toBe(1);
    expect(output.trim().split('\n')).toEqual([expect.stringContaining(variable)]);
  });
});

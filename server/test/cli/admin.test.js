import { describe, expect, it } from 'vitest';
import { requireUser } from '../../src/cli/commands/users.js';
import { resources } from '../../src/db/schema/index.js';
import { runAdminCommand } from '../support/adminCommand.js';
import {
  createActiveProfile,
  createFamilyClient,
  createSessionClient,
} from '../support/factories.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';
import { createEmptyDatabase, useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function importProviderRows(rows, options = []) {
  const csv = ['name,specialties,region,telehealth', ...rows].join('\n');
  const directory = await createTemporaryDirectory({ 'providers.csv': csv });
  return runAdminCommand(server, ['import-providers', 'providers.csv', ...options], {
    INIT_CWD: directory,
  });
}

async function listProviderNames(query) {
  const client = await createFamilyClient(server);
  const response = await client.get('/providers', query);
  return response.body.items.map((provider) => provider.name);
}

describe('admin command line', () => {
  it('prints help without a database', async () => {
    const result = await runAdminCommand(server, ['--help'], { DATABASE_URL: '' });

    expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('create-clinic') });
  });

  it('names the option that has an invalid value', async () => {
    const result = await runAdminCommand(server, ['disable-user', '--email', 'dana']);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--email') });
  });

  it('refuses to run on a database with pending migrations', async () => {
    const variables = { DATABASE_URL: await createEmptyDatabase(server) };

    const result = await runAdminCommand(server, ['import-resources'], variables);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('npm run migrate'),
    });
  });

  it('creates a clinic and its clinician, ignoring the case of names and addresses', async () => {
    await runAdminCommand(server, 'create-clinic --name Willow --region Oregon'.split(' '));

    await runAdminCommand(
      server,
      'create-clinician --email Dana@Example.org --name Dana --clinic willow'.split(' '),
    );

    const client = await createSessionClient(
      server,
      await requireUser(server.db, 'dana@example.org'),
    );
    const response = await client.get('/me');
    expect(response.body.user).toMatchObject({ role: 'clinician', clinic: { name: 'Willow' } });
  });

  it("closes a disabled user's socket on a running server", async () => {
    const client = await createFamilyClient(server);
    const disconnectReason = waitForEvent(await connectSocket(server, client), 'disconnect');

    const result = await runAdminCommand(server, ['disable-user', '--email', client.user.email]);

    expect(result).toMatchObject({ exitCode: 0, stderr: '' });
    expect(await disconnectReason).toBe('io server disconnect');
  });

  it("refuses to disable a profile's only clinician, and names the profile", async () => {
    const { profile, clinician } = await createActiveProfile(server);

    const result = await runAdminCommand(server, ['disable-user', '--email', clinician.user.email]);

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain(`must be handed over first: ${profile.id}`);
  });

  it('imports the bundled articles by default', async () => {
    const result = await runAdminCommand(server, ['import-resources']);

    expect(result.stdout).toBe('Articles imported: 8.\n');
    expect(await server.db.$count(resources)).toBe(8);
  });

  it('imports no provider when one row is invalid', async () => {
    const result = await importProviderRows([
      'Valid,Dietetics,Idaho,yes',
      'Invalid,Dietetics,Idaho,maybe',
    ]);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: 'error: Nothing was imported.\n  row 3, column telehealth: must be yes or no\n',
    });
    expect(await listProviderNames({ region: 'Idaho' })).toEqual([]);
  });

  it('deletes the providers that are not in the file with --replace', async () => {
    await importProviderRows(['Harbor,Dietetics,Maine,no']);

    await importProviderRows(['Juniper,Dietetics,Colorado,yes'], ['--replace']);

    expect(await listProviderNames()).toEqual(['Juniper']);
  });

  it('reports a missing file in one line', async () => {
    const result = await runAdminCommand(server, ['import-providers', 'absent.csv']);

    expect(result.stderr).toMatch(/^error: ENOENT: .*absent\.csv'\n$/);
  });
});

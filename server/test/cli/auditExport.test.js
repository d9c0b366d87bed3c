import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { exportAuditEvents } from '../../src/cli/commands/auditExport.js';
import { insertAuditEvents } from '../support/auditFactories.js';
import { createActiveProfile, createFamilyClient } from '../support/factories.js';
import { listMessages, sendMessage } from '../support/messageFactories.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function exportEvents(options) {
  const output = path.join(await createTemporaryDirectory({}), 'audit.csv');
  const summary = await exportAuditEvents(server, { output, ...options });
  return { summary, rows: parse(await readFile(output), { bom: true, columns: true }) };
}

describe('export-audit-events', () => {
  it("writes a profile's allowed and refused requests", async () => {
    const { profile, clinician } = await createActiveProfile(server);
    await sendMessage(clinician, profile);
    await listMessages(await createFamilyClient(server, { email: '+sam@example.org' }), profile);

    const { rows } = await exportEvents({ profile: profile.id });

    expect(rows).toMatchObject([
      {
        occurredAt: '2027-01-13T12:00:00.000Z',
        userEmail: clinician.user.email,
        userRole: 'clinician',
        action: 'createMessage',
        isWrite: 'true',
        isAllowed: 'true',
      },
      { userEmail: "'+sam@example.org", action: 'listMessages', isAllowed: 'false' },
    ]);
  });

  it('includes the whole days of --since and --until', async () => {
    const { profile, family } = await createActiveProfile(server);
    await insertAuditEvents(server, family, profile, [
      '2026-03-01T23:59Z',
      '2026-03-02T00:00Z',
      '2026-03-03T23:59Z',
      '2026-03-04T00:00Z',
    ]);

    const { rows } = await exportEvents({ since: '2026-03-02', until: '2026-03-03' });

    expect(rows.map((row) => row.occurredAt)).toEqual([
      '2026-03-02T00:00:00.000Z',
      '2026-03-03T23:59:00.000Z',
    ]);
  });

  it('writes more events than one batch holds', async () => {
    const { profile, family } = await createActiveProfile(server);
    await insertAuditEvents(server, family, profile, Array(5001).fill('2026-05-01T12:00Z'));

    const { rows, summary } = await exportEvents({ profile: profile.id });

    expect(new Set(rows.map((row) => row.id)).size).toBe(5001);
    expect(summary).toMatch(/: 5001\.$/);
  });

  it('does not overwrite an existing file', async () => {
    const output = path.join(await createTemporaryDirectory({ 'audit.csv': 'kept' }), 'audit.csv');

    await expect(exportAuditEvents(server, { output })).rejects.toThrow('EEXIST');

    expect(await readFile(output, 'utf8')).toBe('kept');
  });
});

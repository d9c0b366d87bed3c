import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { formatExportCsv } from '../../src/privacy/dataExport.js';
import { archiveProfile } from '../../src/profiles/lifecycle.js';
import { putDiaryEntry } from '../support/diaryFactories.js';
import { addMember, createActiveProfile, createFamilyClient } from '../support/factories.js';
import { sendMessage } from '../support/messageFactories.js';
import {
  createCompletion,
  createMealLog,
  createProfileWithPlan,
} from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function exportRows(client) {
  const response = await client.get('/account/export');
  const [accountRow, ...entryRows] = parse(response.body, { bom: true, columns: true });
  return { accountRow, entryRows };
}

describe('GET /account/export', () => {
  it('returns UTF-8 CSV with a byte order mark', async () => {
    const client = await createFamilyClient(server);

    const response = await client.get('/account/export');

    expect(response.headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
    expect(response.body).toMatch(/^\uFEFF"Type","Profile","Date"/);
  });

  it('exports the account of a user without a profile', async () => {
    const client = await createFamilyClient(server, { name: 'Zoë', email: 'zoe@example.org' });

    const { accountRow } = await exportRows(client);

    expect(accountRow).toMatchObject({ Type: 'Account', Title: 'Zoë', Text: 'zoe@example.org' });
  });

  it('exports each kind of entry in date order, with a row for each food', async () => {
    const { profile, family, step } = await createProfileWithPlan(server, {
      timeZone: 'America/Denver',
    });
    const foods = [
      { freeName: 'Pasta', level: 5 },
      { freeName: 'Peas', level: 0 },
    ];
    await sendMessage(family, profile, {
      body: 'Hi, "team"\nBye',
      recordedAt: '2027-01-12T22:00:00-07:00',
    });
    await createMealLog(family, profile, { date: '2027-01-11', foods });
    await createCompletion(family, profile, step, { levelReached: 3 });
    await putDiaryEntry(family, profile, { date: '2027-01-10', score: 2, tags: ['Tired', 'Calm'] });

    const { entryRows } = await exportRows(family);

    expect(entryRows).toMatchObject([
      {
        Type: 'Diary',
        Date: '2027-01-10',
        'Stress (5 is most stressed)': '2',
        Tags: 'Tired, Calm',
      },
      { Type: 'Meal', Title: 'Lunch', Food: 'Pasta', Level: '5', 'Calmness (5 is calmest)': '4' },
      { Type: 'Meal', Food: 'Peas', Level: '0', 'Level name': "Didn't interact" },
      {
        Type: 'Message',
        Date: '2027-01-12',
        Text: 'Hi, "team"\nBye',
        'Written at (UTC)': '2027-01-13T05:00:00.000Z',
      },
      { Type: 'Step', Title: 'Build a tower', Status: 'Done', Food: 'Carrot', Level: '3' },
    ]);
  });

  it('covers every profile of the account', async () => {
    const { profile, family } = await createActiveProfile(server);
    const sibling = await createActiveProfile(server, { family, displayName: 'Ada' });
    await createMealLog(family, profile);
    await createMealLog(family, sibling.profile);

    const { entryRows } = await exportRows(family);

    expect(entryRows).toMatchObject([{ Profile: 'Milo' }, { Profile: 'Ada' }]);
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])('escapes the formula %s', async (formula) => {
    const { profile, family } = await createActiveProfile(server);
    await createMealLog(family, profile, {
      note: formula,
      foods: [{ freeName: formula, level: 1 }],
    });

    const { entryRows } = await exportRows(family);

    expect(entryRows).toMatchObject([{ Food: `'${formula}`, Text: `'${formula}` }]);
  });

  it("omits another member's entries", async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    await createMealLog(family, profile);
    await createCompletion(family, profile, step);
    await putDiaryEntry(family, profile);
    await sendMessage(family, profile);

    const { entryRows } = await exportRows(await addMember(server, profile));

    expect(entryRows).toEqual([]);
  });

  it('omits deleted entries', async () => {
    const { profile, family, step } = await createProfileWithPlan(server);
    const mealLog = await createMealLog(family, profile);
    const completion = await createCompletion(family, profile, step);
    await family.delete(`/meal-logs/${mealLog.id}`);
    await family.delete(`/completions/${completion.id}`);

    const { entryRows } = await exportRows(family);

    expect(entryRows).toEqual([]);
  });

  it('omits an archived profile', async () => {
    const { profile, family } = await createActiveProfile(server);
    await createMealLog(family, profile);
    await archiveProfile(server.db, profile.id);

    const { entryRows } = await exportRows(family);

    expect(entryRows).toEqual([]);
  });

  it("gives a clinician none of the patients' records", async () => {
    const { profile, clinician } = await createActiveProfile(server);
    await sendMessage(clinician, profile);

    const { entryRows } = await exportRows(clinician);

    expect(entryRows).toEqual([]);
  });
});

describe('formatExportCsv', () => {
  it('writes one header and each row once when the rows span several batches', async () => {
    const types = Array.from({ length: 1001 }, (_, index) => `Row ${index}`);
    const rows = types.map((type) => ({ type }));

    const csv = await formatExportCsv({ name: 'Zoë' }, rows);

    expect(parse(csv, { bom: true }).map(([type]) => type)).toEqual(['Type', 'Account', ...types]);
  });
});

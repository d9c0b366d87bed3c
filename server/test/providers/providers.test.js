import { beforeEach, describe, expect, it } from 'vitest';
import { importProviders } from '../../src/providers/importProviders.js';
import { createFamilyClient } from '../support/factories.js';
import { listAllPages } from '../support/pages.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function buildProvider(overrides) {
  return {
    name: 'Willow Feeding Clinic',
    specialties: ['Feeding therapy', 'Dietetics'],
    region: 'Oregon',
    telehealth: true,
    phone: '503-555-0100',
    email: 'hello@willow.example.org',
    website: 'https://willow.example.org',
    ...overrides,
  };
}

async function searchProviders(query) {
  const client = await createFamilyClient(server);
  const response = await client.get('/providers', query);
  return response.body;
}

beforeEach(async () => {
  const providers = [
    buildProvider(),
    buildProvider({ name: 'Clínica Peña', region: 'Texas', specialties: ['Psychology'] }),
    buildProvider({ name: '100% Play', specialties: ['Feeding therapy'], telehealth: false }),
  ];
  await importProviders(server.db, providers, { isReplacement: true });
});

describe('GET /providers', () => {
  it("returns the matches, their count and the whole directory's filter values", async () => {
    const page = await searchProviders({ search: 'willow' });

    expect(page).toEqual({
      items: [{ id: expect.any(String), ...buildProvider() }],
      nextCursor: null,
      totalCount: 1,
      specialties: ['Dietetics', 'Feeding therapy', 'Psychology'],
      regions: ['Oregon', 'Texas'],
    });
  });

  it.each([
    [{ search: 'PENA' }, ['Clínica Peña']],
    [{ search: 'wíllow' }, ['Willow Feeding Clinic']],
    [{ search: ' clinic  willow ' }, ['Willow Feeding Clinic']],
    [{ search: '%' }, ['100% Play']],
    [{ search: '_' }, []],
    [{ search: '\\' }, []],
    [{ specialty: 'feeding therapy' }, ['100% Play', 'Willow Feeding Clinic']],
    [{ specialty: 'Feeding' }, []],
    [{ region: 'texas' }, ['Clínica Peña']],
    [{ telehealth: false }, ['100% Play']],
    [{ region: 'Oregon', telehealth: true, search: '', specialty: '' }, ['Willow Feeding Clinic']],
  ])('filters by %j', async (query, expectedNames) => {
    const page = await searchProviders(query);

    expect(page.items.map((provider) => provider.name)).toEqual(expectedNames);
  });

  it('counts the matches of all pages', async () => {
    const page = await searchProviders({ limit: 1 });

    expect(page.totalCount).toBe(3);
  });

  it('pages by name, through equal names', async () => {
    await importProviders(server.db, [buildProvider({ name: '100% Play', region: 'Maine' })]);

    const providers = await listAllPages(await createFamilyClient(server), '/providers', {
      limit: 1,
    });

    expect(providers.map((provider) => provider.name)).toEqual([
      '100% Play',
      '100% Play',
      'Clínica Peña',
      'Willow Feeding Clinic',
    ]);
  });

  it('returns empty lists for an empty directory', async () => {
    await importProviders(server.db, [], { isReplacement: true });

    const page = await searchProviders();

    expect(page).toEqual({
      items: [],
      nextCursor: null,
      totalCount: 0,
      specialties: [],
      regions: [],
    });
  });
});

describe('importProviders', () => {
  it('updates the provider whose name and region differ only in case and accents', async () => {
    const provider = buildProvider({
      name: 'Clinica Pena',
      region: 'TEXAS',
      phone: '512-555-0199',
    });

    await importProviders(server.db, [provider]);

    const page = await searchProviders({ search: 'pena' });
    expect(page.items).toMatchObject([
      { name: 'Clinica Pena', region: 'Texas', phone: '512-555-0199' },
    ]);
  });

  it('keeps one spelling of each specialty', async () => {
    const specialties = ['PSYCHOLOGY', 'Speech therapy', 'speech therapy'];

    await importProviders(server.db, [buildProvider({ name: 'Harbor', specialties })]);

    const page = await searchProviders({ search: 'harbor' });
    expect(page.items[0].specialties).toEqual(['Psychology', 'Speech therapy']);
  });

  it('rolls back a replacement when one insert fails', async () => {
    const providers = [buildProvider(), buildProvider({ name: 'Harbor', telehealth: null })];

    await expect(importProviders(server.db, providers, { isReplacement: true })).rejects.toThrow();

    expect(await searchProviders()).toMatchObject({ totalCount: 3 });
  });
});

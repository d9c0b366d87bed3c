import { serializeCache } from '../../../src/services/cache/serializeCache';

function buildQuery(queryKey, { text = '', dataUpdatedAt = 1, ...state } = {}) {
  return { queryKey, state: { data: { date: queryKey[3], text }, dataUpdatedAt, ...state } };
}

function listPersistedQueries(queries) {
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;
}

function listPersistedKeys(queries) {
  return listPersistedQueries(queries).map(({ queryKey }) => queryKey.join('/'));
}

it('evicts /me, the latest Today of each profile and articles last', () => {
  const text = 'x'.repeat(180_000);
  const queries = [
    buildQuery(['profiles', 'first', 'history'], { text, dataUpdatedAt: 9 }),
    buildQuery(['profiles', 'first', 'today', '2026-03-01'], { text, dataUpdatedAt: 8 }),
    buildQuery(['resources'], { text }),
    buildQuery(['profiles', 'first', 'today', '2026-03-04'], { text }),
    buildQuery(['profiles', 'second', 'today', '2026-02-01'], { text }),
    buildQuery(['me'], { text }),
  ];

  expect(listPersistedKeys(queries)).toEqual([
    'me',
    'profiles/first/today/2026-03-04',
    'profiles/second/today/2026-02-01',
    'resources',
  ]);
});

it('evicts the least recently fetched of the other queries first', () => {
  const text = 'x'.repeat(400_000);
  const queries = [
    buildQuery(['older'], { text, dataUpdatedAt: 1 }),
    buildQuery(['newer'], { text, dataUpdatedAt: 2 }),
  ];

  expect(listPersistedKeys(queries)).toEqual(['newer']);
});

it('skips a query whose UTF-8 size exceeds the limit, and keeps the smaller ones', () => {
  const queries = [buildQuery(['large'], { text: '梨'.repeat(300_000) }), buildQuery(['small'])];

  expect(listPersistedKeys(queries)).toEqual(['small']);
});

it('keeps the data of a failed refetch without its error', () => {
  const error = { config: { headers: { Authorization: 'Bearer secret' } } };
  const state = { text: 'cached', status: 'error', error, fetchFailureReason: error };

  const [query] = listPersistedQueries([buildQuery(['me'], state)]);

  expect(query.state).toMatchObject({ status: 'success', data: { text: 'cached' } });
  expect(JSON.stringify(query)).not.toContain('secret');
});

it('keeps the first three pages of an infinite query', () => {
  const data = { pages: [1, 2, 3, 4], pageParams: [null, 'second', 'third', 'fourth'] };

  const [query] = listPersistedQueries([
    { queryKey: ['list'], queryType: 'infinite', state: { data } },
  ]);

  expect(query.state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, 'second', 'third'] });
});

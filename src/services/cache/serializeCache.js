import { limitPages } from './pageLimit';
import {
  findLatestTodayQuery,
  getQueryProfileId,
  ME_QUERY_KEY,
  RESOURCES_QUERY_KEY,
} from './queryKeys';

// Android cannot read a value over about 2 MB, and base64 adds a third to this size.
const MAX_CACHE_BYTES = 750_000;

/** Keeps the data of a failed refetch, and drops its error, which holds the session token. */
function toPersistedQuery(query) {
  const state = {
    ...query.state,
    status: 'success',
    error: null,
    fetchFailureCount: 0,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  if (query.queryType === 'infinite') {
    state.data = limitPages(state.data);
  }
  return { ...query, state };
}

/** Orders /me first, then each profile's latest Today, articles, and the rest by recency. */
function sortByPriority(queries) {
  const recentQueries = [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const profileIds = new Set(recentQueries.map(({ queryKey }) => getQueryProfileId(queryKey)));
  const priorityQueries = [
    ...recentQueries.filter(({ queryKey }) => queryKey[0] === ME_QUERY_KEY[0]),
    ...[...profileIds].flatMap((profileId) => findLatestTodayQuery(queries, profileId) ?? []),
    ...recentQueries.filter(({ queryKey }) => queryKey[0] === RESOURCES_QUERY_KEY[0]),
  ];
  return [...new Set([...priorityQueries, ...recentQueries])];
}

/** Serializes TanStack Query's `persistedClient` with the queries that fit in MAX_CACHE_BYTES. */
export function serializeCache(persistedClient) {
  const encoder = new TextEncoder();
  const queries = [];
  let remainingBytes = MAX_CACHE_BYTES;

  for (const query of sortByPriority(persistedClient.clientState.queries).map(toPersistedQuery)) {
    const sizeBytes = encoder.encode(JSON.stringify(query)).length;
    if (sizeBytes <= remainingBytes) {
      queries.push(query);
      remainingBytes -= sizeBytes;
    }
  }

  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

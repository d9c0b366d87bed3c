import {
  CASELOAD_QUERY_KEY,
  getProfileQueryKey,
  ME_QUERY_KEY,
  MESSAGE_THREADS_QUERY_KEY,
} from './queryKeys';

/**
 * Refetches a profile's queries. Responses in flight predate the change, so they are discarded;
 * `invalidateQueries` alone would keep that of a first load.
 */
export function invalidateProfileQueries(queryClient, profileId) {
  const filters = { queryKey: getProfileQueryKey(profileId) };
  queryClient.cancelQueries(filters);
  return queryClient.invalidateQueries(filters);
}

/** Refetches the queries that list several profiles. */
export function invalidateProfileLists(queryClient) {
  const queryKeys = [ME_QUERY_KEY, CASELOAD_QUERY_KEY, MESSAGE_THREADS_QUERY_KEY];
  return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

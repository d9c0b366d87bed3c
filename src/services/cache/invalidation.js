import {
  CASELOAD_QUERY_KEY,
  getMessagesQueryKey,
  getProfileDetailQueryKey,
  getProfileQueryKey,
  ME_QUERY_KEY,
  MESSAGE_THREADS_QUERY_KEY,
} from './queryKeys';

/**
 * Responses in flight predate the change, so they are discarded; `invalidateQueries` alone would
 * keep that of a first load.
 */
function restartQueries(queryClient, queryKey) {
  queryClient.cancelQueries({ queryKey });
  return queryClient.invalidateQueries({ queryKey });
}

export function invalidateProfileQueries(queryClient, profileId) {
  return restartQueries(queryClient, getProfileQueryKey(profileId));
}

/** Refetches a profile's messages and the queries that hold its unread count. */
export function invalidateThreadQueries(queryClient, profileId) {
  const queryKeys = [
    getMessagesQueryKey(profileId),
    getProfileDetailQueryKey(profileId),
    MESSAGE_THREADS_QUERY_KEY,
    CASELOAD_QUERY_KEY,
  ];
  return Promise.all(queryKeys.map((queryKey) => restartQueries(queryClient, queryKey)));
}

/** Refetches the queries that list several profiles. */
export function invalidateProfileLists(queryClient) {
  const queryKeys = [ME_QUERY_KEY, CASELOAD_QUERY_KEY, MESSAGE_THREADS_QUERY_KEY];
  return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export const ME_QUERY_KEY = ['me'];
export const CASELOAD_QUERY_KEY = ['caseload'];
export const MESSAGE_THREADS_QUERY_KEY = ['messageThreads'];
export const RESOURCES_QUERY_KEY = ['resources'];
export const PROFILES_QUERY_KEY = ['profiles'];

/** Every query of a profile's data uses this key, so that it is invalidated and removed with it. */
export function getProfileQueryKey(profileId, ...segments) {
  return [...PROFILES_QUERY_KEY, profileId, ...segments];
}

/** Returns undefined for a key that holds no profile's data. */
export function getQueryProfileId(queryKey) {
  return queryKey[0] === PROFILES_QUERY_KEY[0] ? queryKey[1] : undefined;
}

export function getMessagesQueryKey(profileId) {
  return getProfileQueryKey(profileId, 'messages');
}

export function getProfileDetailQueryKey(profileId) {
  return getProfileQueryKey(profileId, 'detail');
}

export function getTodayQueryKey(profileId, date) {
  return getProfileQueryKey(profileId, 'today', date);
}

/** Returns the query in `queries` with the data of `profileId`'s latest day, if there is one. */
export function findLatestTodayQuery(queries, profileId) {
  return queries
    .filter(({ queryKey }) => getQueryProfileId(queryKey) === profileId && queryKey[2] === 'today')
    .filter(({ state }) => state.data !== undefined)
    .sort((first, second) => Date.parse(first.state.data.date) - Date.parse(second.state.data.date))
    .at(-1);
}

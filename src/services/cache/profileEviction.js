import { matchQuery } from '@tanstack/react-query';

import { getErrorStatus } from '../../api/errors';
import { listBackupProfileIds, removeDraftBackup } from '../planDraft/draftBackup';
import { invalidateProfileLists } from './invalidation';
import { listProfilesByStatus } from './meQuery';
import { getProfileQueryKey, getQueryProfileId, ME_QUERY_KEY } from './queryKeys';

function listAccessibleProfileIds(me) {
  if (me.user.role === 'clinician') {
    return me.careTeamProfileIds;
  }
  return listProfilesByStatus(me, 'active').map((profile) => profile.id);
}

/**
 * Removes the cached data of a profile that answers 403 or that /me no longer lists as accessible.
 * Returns the unsubscribe function.
 */
export function subscribeToProfileEviction({ queryClient, acknowledgedWrites, preferences }) {
  const queryCache = queryClient.getQueryCache();

  function evictForbiddenProfile(profileId, error) {
    const queryKey = getProfileQueryKey(profileId);
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    // Removing a query that is on screen would make it refetch, and fail, in a loop.
    for (const query of queryCache.findAll({ queryKey })) {
      query.setState({ data: undefined, dataUpdatedAt: 0, status: 'error', error });
    }
    acknowledgedWrites.removeProfileWrites(profileId);
    invalidateProfileLists(queryClient);
  }

  function evictUnlistedProfiles(me) {
    const accessibleIds = listAccessibleProfileIds(me);
    // A clinician's open screen stays mounted, and needs its query to receive the 403.
    const type = me.user.role === 'clinician' ? 'inactive' : 'all';
    const cachedIds = new Set([
      ...queryCache.getAll().map(({ queryKey }) => getQueryProfileId(queryKey)),
      ...acknowledgedWrites.getWrites().map(({ record }) => record.profileId),
      ...listBackupProfileIds(preferences),
    ]);
    for (const profileId of cachedIds) {
      if (profileId && !accessibleIds.includes(profileId)) {
        queryClient.removeQueries({
          queryKey: getProfileQueryKey(profileId),
          type,
          predicate: (query) => query.state.data !== undefined,
        });
        acknowledgedWrites.removeProfileWrites(profileId);
        removeDraftBackup(preferences, profileId);
      }
    }
  }

  return queryCache.subscribe(({ query, action }) => {
    const profileId = getQueryProfileId(query.queryKey);
    if (action?.type === 'error' && profileId && getErrorStatus(action.error) === 403) {
      evictForbiddenProfile(profileId, action.error);
    }
    const isMeQuery = matchQuery({ queryKey: ME_QUERY_KEY, exact: true }, query);
    if (action?.type === 'success' && isMeQuery) {
      evictUnlistedProfiles(action.data);
    }
  });
}

import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getToday } from '../../api/today';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useApiClient } from '../../context/SessionContext';
import { findLatestTodayQuery, getTodayQueryKey } from '../../services/cache/queryKeys';
import { buildEmptyToday, deriveToday, mergeToday } from '../../utils/entries/todayData';
import { useLocalWrites } from '../outbox/useOutbox';
import { useCurrentDate } from '../useCurrentDate';

export function getTodayQueryOptions(client, profileId, date) {
  return {
    queryKey: getTodayQueryKey(profileId, date),
    queryFn: () => getToday(client, { profileId, date }),
  };
}

/**
 * The query of GET /today, with this phone's writes merged into `data`. Until `date` has loaded,
 * also after an error, `data` is derived from the latest cached day and `isPlaceholderData` is true.
 * `entries` has the day's `mealLogs` and `diaryEntry`; without `data`, only those of this phone.
 */
export function useToday(profileId, date) {
  const client = useApiClient();
  const queryCache = useQueryClient().getQueryCache();
  const query = useQuery(getTodayQueryOptions(client, profileId, date));
  const localWrites = useLocalWrites(profileId, query.dataUpdatedAt);

  const cachedToday =
    query.data ?? findLatestTodayQuery(queryCache.getAll(), profileId)?.state.data;
  const data = useMemo(() => {
    if (!cachedToday) {
      return undefined;
    }
    const today = cachedToday.date === date ? cachedToday : deriveToday(cachedToday, date);
    return mergeToday(today, localWrites);
  }, [cachedToday, date, localWrites]);

  const entries = data ?? mergeToday(buildEmptyToday(date), localWrites);

  if (data && !query.data) {
    return { ...query, data, entries, isPlaceholderData: true, isPending: false, isLoading: false };
  }
  return { ...query, data, entries };
}

/** Keeps the current day of every profile loaded, so a sibling's latest plan opens offline. */
export function useTodayPrefetch() {
  const client = useApiClient();
  const { profiles } = useActiveProfile();
  const date = useCurrentDate();

  useQueries({
    queries: profiles.map(({ id }) => ({
      ...getTodayQueryOptions(client, id, date),
      notifyOnChangeProps: [],
    })),
  });
}

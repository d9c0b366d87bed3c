import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { listProviders } from '../../api/providers';
import { useApiClient } from '../../context/SessionContext';
import {
  EMPTY_FILTERS,
  hasActiveFilter,
  toProviderParams,
} from '../../utils/explore/providerFilters';

function mergePages({ pages }) {
  const [{ totalCount, specialties, regions }] = pages;
  return { providers: pages.flatMap((page) => page.items), totalCount, specialties, regions };
}

/** The infinite query of GET /providers: `{ providers, totalCount, specialties, regions }`. */
export function useProviders(filters = EMPTY_FILTERS) {
  const client = useApiClient();
  const params = toProviderParams(filters);

  return useInfiniteQuery({
    queryKey: ['providers', params],
    queryFn: ({ pageParam }) => listProviders(client, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
    // Past searches would otherwise displace a profile's records from the bounded persisted cache.
    gcTime: hasActiveFilter(filters) ? 0 : Infinity,
  });
}

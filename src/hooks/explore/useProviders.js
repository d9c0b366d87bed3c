import { keepPreviousData } from '@tanstack/react-query';

import { listProviders } from '../../api/providers';
import { useApiClient } from '../../context/SessionContext';
import {
  EMPTY_FILTERS,
  hasActiveFilter,
  toProviderParams,
} from '../../utils/explore/providerFilters';
import { selectItems, usePagedQuery } from '../usePagedQuery';

function selectDirectory(data) {
  const [{ totalCount, specialties, regions }] = data.pages;
  return { providers: selectItems(data), totalCount, specialties, regions };
}

/** The infinite query of GET /providers: `{ providers, totalCount, specialties, regions }`. */
export function useProviders(filters = EMPTY_FILTERS) {
  const client = useApiClient();
  const params = toProviderParams(filters);

  return usePagedQuery({
    queryKey: ['providers', params],
    fetchPage: (cursor) => listProviders(client, { ...params, cursor }),
    select: selectDirectory,
    placeholderData: keepPreviousData,
    // Past searches would otherwise displace a profile's records from the bounded persisted cache.
    gcTime: hasActiveFilter(filters) ? 0 : Infinity,
  });
}

import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listCaseload } from '../api/caseload';
import { useApiClient } from '../context/SessionContext';
import { CASELOAD_QUERY_KEY } from '../services/cache/queryKeys';
import { buildCaseloadRows } from '../utils/caseload';
import { useDebouncedValue } from './useDebouncedValue';

function useCaseloadPages(params, queryOptions) {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: [...CASELOAD_QUERY_KEY, params],
    queryFn: ({ pageParam }) => listCaseload(client, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...queryOptions,
  });
}

/**
 * Returns the `rows` that match `status` and `search`, their `query`, and the `totalCount` of
 * `status`. A fully loaded list is searched on the phone, which is immediate and works offline.
 */
export function useCaseload({ status, search }) {
  const debouncedSearch = useDebouncedValue(search.trim());
  const listQuery = useCaseloadPages({ status });
  const isServerSearch = listQuery.hasNextPage && debouncedSearch !== '';
  const searchQuery = useCaseloadPages(
    { status, search: debouncedSearch },
    { enabled: isServerSearch, gcTime: 0 },
  );

  const query = isServerSearch ? searchQuery : listQuery;
  const pages = query.data?.pages;
  const rows = useMemo(() => buildCaseloadRows(pages ?? [], search), [pages, search]);

  return { query, rows, totalCount: listQuery.data?.pages[0].totalCount };
}

import { useMemo } from 'react';

import { listCaseload } from '../../api/caseload';
import { useApiClient } from '../../context/SessionContext';
import { CASELOAD_QUERY_KEY } from '../../services/cache/queryKeys';
import { buildCaseloadRows } from '../../utils/patient/caseload';
import { useDebouncedValue } from '../useDebouncedValue';
import { selectPages, usePagedQuery } from '../usePagedQuery';

function useCaseloadPages(params, queryOptions) {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: [...CASELOAD_QUERY_KEY, params],
    fetchPage: (cursor) => listCaseload(client, { ...params, cursor }),
    select: selectPages,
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
  const pages = query.data;
  const rows = useMemo(() => buildCaseloadRows(pages ?? [], search), [pages, search]);

  return { query, rows, totalCount: listQuery.data?.[0].totalCount };
}

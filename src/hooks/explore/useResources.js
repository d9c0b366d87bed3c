import { useQuery } from '@tanstack/react-query';

import { listResources } from '../../api/resources';
import { useApiClient } from '../../context/SessionContext';
import { RESOURCES_QUERY_KEY } from '../../services/cache/queryKeys';

/** The query of every article, with its body. */
export function useResources() {
  const client = useApiClient();
  return useQuery({ queryKey: RESOURCES_QUERY_KEY, queryFn: () => listResources(client) });
}

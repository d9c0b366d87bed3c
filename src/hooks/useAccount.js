import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '../context/SessionContext';
import { getMeQueryOptions } from '../services/cache/meQuery';

/** The query of GET /me: `{ user, profiles }`. It is disabled unless signed in. */
export function useMe() {
  const client = useApiClient();
  return useQuery({ ...getMeQueryOptions(client), enabled: Boolean(client) });
}

import { getMe } from '../../api/account';
import { ME_QUERY_KEY } from './queryKeys';

export function getMeQueryOptions(client) {
  return { queryKey: ME_QUERY_KEY, queryFn: () => getMe(client) };
}

/** Returns the profiles with `status` in a GET /me response, which may not have loaded yet. */
export function listProfilesByStatus(me, status) {
  return me?.profiles.filter((profile) => profile.status === status) ?? [];
}

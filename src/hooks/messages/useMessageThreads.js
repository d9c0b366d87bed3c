import { listMessageThreads } from '../../api/messages';
import { useApiClient } from '../../context/SessionContext';
import { MESSAGE_THREADS_QUERY_KEY } from '../../services/cache/queryKeys';
import { selectPages, usePagedQuery } from '../usePagedQuery';

/** The user's `threads`, latest message first, and their infinite `query`. */
export function useMessageThreads() {
  const client = useApiClient();
  const query = usePagedQuery({
    queryKey: MESSAGE_THREADS_QUERY_KEY,
    fetchPage: (cursor) => listMessageThreads(client, { cursor }),
    select: selectPages,
  });
  const pages = query.data ?? [];

  return {
    query,
    threads: pages.flatMap((page) => page.items),
    totalUnreadCount: pages[0]?.totalUnreadCount ?? 0,
  };
}

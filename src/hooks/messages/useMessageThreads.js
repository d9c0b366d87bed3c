import { useInfiniteQuery } from '@tanstack/react-query';

import { listMessageThreads } from '../../api/messages';
import { useApiClient } from '../../context/SessionContext';
import { MESSAGE_THREADS_QUERY_KEY } from '../../services/cache/queryKeys';

/** The user's `threads`, latest message first, and their infinite `query`. */
export function useMessageThreads() {
  const client = useApiClient();
  const query = useInfiniteQuery({
    queryKey: MESSAGE_THREADS_QUERY_KEY,
    queryFn: ({ pageParam: cursor }) => listMessageThreads(client, { cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages ?? [];

  return {
    query,
    threads: pages.flatMap((page) => page.items),
    totalUnreadCount: pages[0]?.totalUnreadCount ?? 0,
  };
}

import { useMemo } from 'react';

import { listMessages } from '../../api/messages';
import { useApiClient } from '../../context/SessionContext';
import { getMessagesQueryKey } from '../../services/cache/queryKeys';
import { mergeMessages } from '../../utils/messages/thread';
import { useLocalWrites } from '../outbox/useOutbox';
import { selectPages, usePagedQuery } from '../usePagedQuery';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

/**
 * A thread's `messages`, oldest first and including this phone's unsent ones. A refetch reloads
 * the pages from the newest one, each with the previous page's new cursor, so it leaves no gap.
 */
export function useMessages(profileId) {
  const client = useApiClient();
  const query = usePagedQuery({
    queryKey: getMessagesQueryKey(profileId),
    fetchPage: (cursor) => listMessages(client, { profileId, cursor }),
    select: selectPages,
  });
  useRefetchOnFocus(query);

  // `mergeMessages` selects the acknowledged writes by sequence, so it takes all of them.
  const localWrites = useLocalWrites(profileId, 0);
  const pages = query.data;
  const messages = useMemo(() => mergeMessages(pages ?? [], localWrites), [pages, localWrites]);

  // By default, `fetchNextPage` cancels a refetch, which would drop the newest messages.
  async function fetchNextPage() {
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { query: { ...query, fetchNextPage }, messages };
}

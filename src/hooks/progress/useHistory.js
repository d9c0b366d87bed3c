import { useMemo } from 'react';

import { listHistory } from '../../api/history';
import { useApiClient } from '../../context/SessionContext';
import { getProfileQueryKey } from '../../services/cache/queryKeys';
import { mergeHistory } from '../../utils/progress/history';
import { useLocalWrites } from '../outbox/useOutbox';
import { selectPages, usePagedQuery } from '../usePagedQuery';

/** Returns the infinite `query` of GET /history, and its `days` with this phone's writes merged. */
export function useHistory(profileId) {
  const client = useApiClient();
  const query = usePagedQuery({
    queryKey: getProfileQueryKey(profileId, 'history'),
    async fetchPage(cursor) {
      const requestedAt = Date.now();
      return { ...(await listHistory(client, { profileId, cursor })), requestedAt };
    },
    select: selectPages,
  });
  const pages = query.data;
  // Not `dataUpdatedAt`: fetchNextPage advances it without refreshing the earlier pages.
  const localWrites = useLocalWrites(profileId, pages?.[0].requestedAt ?? 0);
  const days = useMemo(() => (pages ? mergeHistory(pages, localWrites) : []), [pages, localWrites]);

  return { query, days };
}

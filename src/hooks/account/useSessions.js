import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorStatus } from '../../api/errors';
import { listSessions, revokeSession } from '../../api/sessions';
import { useApiClient } from '../../context/SessionContext';
import { selectItems, usePagedQuery } from '../usePagedQuery';

const SESSIONS_QUERY_KEY = ['sessions'];

function selectSessions(data) {
  return selectItems(data).sort(
    (first, second) => Number(second.isCurrent) - Number(first.isCurrent),
  );
}

/** The infinite query whose `data` lists the user's sessions, the current one first. */
export function useSessions() {
  const client = useApiClient();

  return usePagedQuery({
    queryKey: SESSIONS_QUERY_KEY,
    fetchPage: (cursor) => listSessions(client, { cursor }),
    select: selectSessions,
    // No socket event reports a sign-in on another device.
    staleTime: 0,
  });
}

/** The mutation that takes a session id. A session that has already ended counts as revoked. */
export function useRevokeSession() {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(sessionId) {
      try {
        await revokeSession(client, { sessionId });
      } catch (error) {
        if (getErrorStatus(error) !== 404) {
          throw error;
        }
      }
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY }),
  });
}

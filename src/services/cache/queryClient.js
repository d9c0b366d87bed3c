import { onlineManager, QueryClient } from '@tanstack/react-query';

import { classifyFailure } from '../../api/errors';

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 500;
const MAX_RETRY_COUNT = 1;

function canRetryQuery(retryCount, error) {
  const isTransient = classifyFailure(error) === 'transient';
  return isTransient && retryCount < MAX_RETRY_COUNT && onlineManager.isOnline();
}

/**
 * The connectivity state is only a hint, so requests are always attempted: offline they fail with
 * an error instead of pausing.
 */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        // The persisted cache is bounded by size, not by age.
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: canRetryQuery,
        retryDelay: RETRY_DELAY_MS,
      },
      // A mutation's variables can hold a password, so they are not retained.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

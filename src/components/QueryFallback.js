import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** What a screen shows while `query` has no data: its error with a retry, else a skeleton. */
export function QueryFallback({ query, errorTitle, skeleton }) {
  if (query.isError) {
    return <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />;
  }
  return <Skeleton>{skeleton}</Skeleton>;
}

import { FlatList } from 'react-native';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { NextPageStatus } from './NextPageStatus';
import { QueryFallback } from './QueryFallback';
import { screenContentStyle } from './ScreenScrollView';

/** The mounted part of a list, in screen heights. FlatList's default of 21 delays taps. */
export const LIST_WINDOW_SIZE = 7;

/**
 * A Screen's virtualized body for the rows (`data`) of a plain or infinite `query`, with its
 * loading, error and empty states, pull to refresh, and paging. Other props reach FlatList.
 */
export function ScreenList({ query, errorTitle, emptyState, ...listProps }) {
  const refreshControl = useRefreshControl(query.refetch);

  // fetchNextPage cancels a running refetch, which would leave the loaded pages outdated.
  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={screenContentStyle}
      refreshControl={refreshControl}
      ListEmptyComponent={
        query.data ? emptyState : <QueryFallback query={query} errorTitle={errorTitle} />
      }
      ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
      onEndReached={handleEndReached}
      {...listProps}
    />
  );
}

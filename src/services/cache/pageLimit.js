const MAX_PAGE_COUNT = 3;

/** Returns the newest pages of an infinite query's `data`. */
export function limitPages(data) {
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/**
 * Drops the older pages of a list when its last screen closes, because a refetch requests every
 * cached page in sequence. Returns the unsubscribe function.
 */
export function subscribeToPageLimit(queryClient) {
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    const isUnobserved = type === 'observerRemoved' && query.getObserversCount() === 0;
    if (isUnobserved && query.state.data?.pages?.length > MAX_PAGE_COUNT) {
      query.setState({ data: limitPages(query.state.data) });
    }
  });
}

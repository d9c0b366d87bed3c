import { useInfiniteQuery } from '@tanstack/react-query';

function selectItems(data) {
  return data.pages.flatMap((page) => page.items);
}

/** An infinite query of an `{ items, nextCursor }` route. `data` is the array of loaded items. */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...queryOptions,
  });
}

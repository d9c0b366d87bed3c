import { useInfiniteQuery } from '@tanstack/react-query';

import { groupByDate } from '../utils/calendarDates';

export function selectItems({ pages }) {
  return pages.flatMap((page) => page.items);
}

export function selectDateGroups(data) {
  return groupByDate(selectItems(data));
}

export function selectPages({ pages }) {
  return pages;
}

/**
 * An infinite query of an `{ items, nextCursor }` route. `data` is the array of loaded items, unless
 * `queryOptions` has another `select`.
 */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...queryOptions,
  });
}

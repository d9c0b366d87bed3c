import { InfiniteQueryObserver } from '@tanstack/react-query';

import { subscribeToPageLimit } from '../../../src/services/cache/pageLimit';
import { createQueryClient } from '../../../src/services/cache/queryClient';

const QUERY_OPTIONS = {
  queryKey: ['list'],
  queryFn: ({ pageParam }) => pageParam,
  initialPageParam: 1,
  getNextPageParam: (page) => page + 1,
};

async function createClientWithPages(pageCount) {
  const queryClient = createQueryClient();
  subscribeToPageLimit(queryClient);
  await queryClient.fetchInfiniteQuery({ ...QUERY_OPTIONS, pages: pageCount });
  return queryClient;
}

function observeQuery(queryClient) {
  return new InfiniteQueryObserver(queryClient, QUERY_OPTIONS).subscribe(() => {});
}

it('keeps the newest three pages when the last observer unsubscribes', async () => {
  const queryClient = await createClientWithPages(5);
  const unsubscribe = observeQuery(queryClient);

  unsubscribe();

  expect(queryClient.getQueryData(['list'])).toEqual({ pages: [1, 2, 3], pageParams: [1, 2, 3] });
});

it('keeps every page while another observer is subscribed', async () => {
  const queryClient = await createClientWithPages(5);
  const unsubscribeFirst = observeQuery(queryClient);
  const unsubscribeSecond = observeQuery(queryClient);

  unsubscribeFirst();

  expect(queryClient.getQueryData(['list']).pages).toEqual([1, 2, 3, 4, 5]);
  unsubscribeSecond();
});

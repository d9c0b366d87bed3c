import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { exportAccountData, listProfileViews } from '../api/privacy';
import { useServices } from '../context/ServicesContext';
import { useApiClient } from '../context/SessionContext';
import { getProfileQueryKey } from '../services/cache/queryKeys';
import { getDeviceDate } from '../utils/deviceTime';
import { groupViewsByDate } from '../utils/profileViews';

function selectViewGroups({ pages }) {
  return groupViewsByDate(pages.flatMap((page) => page.items));
}

/** The infinite query whose `data` lists `{ date, views }`, newest first. */
export function useProfileViews(profileId) {
  const client = useApiClient();

  return useInfiniteQuery({
    queryKey: getProfileQueryKey(profileId, 'views'),
    queryFn: ({ pageParam }) => listProfileViews(client, { profileId, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectViewGroups,
    // No socket event reports a view.
    staleTime: 0,
  });
}

/** The mutation that downloads the user's own data and opens the share sheet with it. */
export function useExportData() {
  const client = useApiClient();
  const { sharing } = useServices();

  return useMutation({
    async mutationFn() {
      await sharing.shareTextFile({
        text: await exportAccountData(client),
        fileName: `sideplate-export-${getDeviceDate()}.csv`,
        mimeType: 'text/csv',
      });
    },
  });
}

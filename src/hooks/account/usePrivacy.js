import { useMutation } from '@tanstack/react-query';

import { exportAccountData, listProfileViews } from '../../api/privacy';
import { useServices } from '../../context/ServicesContext';
import { useApiClient } from '../../context/SessionContext';
import { getProfileQueryKey } from '../../services/cache/queryKeys';
import { getDeviceDate } from '../../utils/deviceTime';
import { selectDateGroups, usePagedQuery } from '../usePagedQuery';

/** The infinite query whose `data` lists `{ date, items }`, newest first. */
export function useProfileViews(profileId) {
  const client = useApiClient();

  return usePagedQuery({
    queryKey: getProfileQueryKey(profileId, 'views'),
    fetchPage: (cursor) => listProfileViews(client, { profileId, cursor }),
    select: selectDateGroups,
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

import { useQuery } from '@tanstack/react-query';

import { getVisitReport } from '../../api/reports';
import { useApiClient } from '../../context/SessionContext';
import { getProfileQueryKey } from '../../services/cache/queryKeys';

/** `range` is `{ startDate, endDate }`, or null for the days since the last publish. */
export function useVisitReport(profileId, range) {
  const client = useApiClient();
  return useQuery({
    queryKey: getProfileQueryKey(profileId, 'visitReport', range),
    queryFn: () => getVisitReport(client, { profileId, ...range }),
  });
}

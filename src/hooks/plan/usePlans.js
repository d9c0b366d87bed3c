import { useQuery } from '@tanstack/react-query';

import { getPlan, getPlanDraft, listPlanVersions } from '../../api/plans';
import { useApiClient } from '../../context/SessionContext';
import { getProfileQueryKey } from '../../services/cache/queryKeys';
import { usePagedQuery } from '../usePagedQuery';

export function getDraftQueryKey(profileId) {
  return getProfileQueryKey(profileId, 'planDraft');
}

/** The query of GET /plans/draft. */
export function useServerDraft(profileId) {
  const client = useApiClient();
  return useQuery({
    queryKey: getDraftQueryKey(profileId),
    queryFn: () => getPlanDraft(client, { profileId }),
    refetchOnMount: 'always',
  });
}

export function usePlanVersions(profileId) {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: getProfileQueryKey(profileId, 'plans'),
    fetchPage: (cursor) => listPlanVersions(client, { profileId, cursor }),
  });
}

export function usePublishedPlan(profileId, id) {
  const client = useApiClient();
  return useQuery({
    queryKey: getProfileQueryKey(profileId, 'plans', id),
    queryFn: () => getPlan(client, { id }),
  });
}

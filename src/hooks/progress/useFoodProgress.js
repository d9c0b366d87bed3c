import { useQuery } from '@tanstack/react-query';

import { getFoodProgress, listFoodProgress } from '../../api/foodProgress';
import { useApiClient } from '../../context/SessionContext';
import { getProfileQueryKey } from '../../services/cache/queryKeys';

/** The query whose `data` is an array of every food that is in the active plan or was offered. */
export function useFoodProgressList(profileId) {
  const client = useApiClient();
  return useQuery({
    queryKey: getProfileQueryKey(profileId, 'foodProgress'),
    queryFn: () => listFoodProgress(client, { profileId }),
  });
}

/** The query of one food with its daily levels, its chain and its recent offers. */
export function useFoodProgress(profileId, foodId) {
  const client = useApiClient();
  return useQuery({
    queryKey: getProfileQueryKey(profileId, 'foodProgress', foodId),
    queryFn: () => getFoodProgress(client, { profileId, foodId }),
  });
}

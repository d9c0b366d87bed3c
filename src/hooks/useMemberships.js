import { useInfiniteQuery } from '@tanstack/react-query';

import { addClinician, listClinicians, removeClinician, removeMember } from '../api/memberships';
import { useApiClient } from '../context/SessionContext';
import { useProfileMutation } from './useProfiles';

/** The paged query of the clinicians of the user's clinic. `data` is a flat list. */
export function useClinicians() {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: ['clinicians'],
    queryFn: ({ pageParam }) => listClinicians(client, { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

// Each mutation takes `{ userId }`.

export function useAddClinician(profileId) {
  return useProfileMutation(profileId, addClinician);
}

export function useRemoveClinician(profileId) {
  return useProfileMutation(profileId, removeClinician);
}

export function useRemoveMember(profileId) {
  return useProfileMutation(profileId, removeMember);
}

import { useInfiniteQuery } from '@tanstack/react-query';

import { createInvite, listInvites, revokeInvite } from '../api/invites';
import { useApiClient } from '../context/SessionContext';
import { getProfileQueryKey } from '../services/cache/queryKeys';
import { useProfileMutation } from './useProfiles';

/** The paged query of the profile's invites. `data` is a flat list, newest first. */
export function useProfileInvites(profileId) {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: getProfileQueryKey(profileId, 'invites'),
    queryFn: ({ pageParam }) => listInvites(client, { profileId, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useCreateInvite(profileId) {
  return useProfileMutation(profileId, createInvite);
}

/** The mutation takes `{ inviteId }`. */
export function useRevokeInvite(profileId) {
  return useProfileMutation(profileId, revokeInvite);
}

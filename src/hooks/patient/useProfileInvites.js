import { createInvite, listInvites, revokeInvite } from '../../api/invites';
import { useApiClient } from '../../context/SessionContext';
import { getProfileQueryKey } from '../../services/cache/queryKeys';
import { usePagedQuery } from '../usePagedQuery';
import { useProfileMutation } from './useProfiles';

/** The paged query of the profile's invites. `data` is a flat list, newest first. */
export function useProfileInvites(profileId) {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: getProfileQueryKey(profileId, 'invites'),
    fetchPage: (cursor) => listInvites(client, { profileId, cursor }),
  });
}

export function useCreateInvite(profileId) {
  return useProfileMutation(profileId, createInvite);
}

/** The mutation takes `{ inviteId }`. */
export function useRevokeInvite(profileId) {
  return useProfileMutation(profileId, revokeInvite);
}

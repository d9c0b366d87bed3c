import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  archiveProfile,
  createProfile,
  getProfile,
  restoreProfile,
  updateProfile,
} from '../../api/profiles';
import { useApiClient } from '../../context/SessionContext';
import {
  invalidateProfileLists,
  invalidateProfileQueries,
} from '../../services/cache/invalidation';
import { getProfileDetailQueryKey } from '../../services/cache/queryKeys';
import { getDeviceTimeZone } from '../../utils/deviceTime';

/** The query of GET /profiles/{id}. */
export function useProfile(profileId) {
  const client = useApiClient();
  return useQuery({
    queryKey: getProfileDetailQueryKey(profileId),
    queryFn: () => getProfile(client, { profileId }),
  });
}

/**
 * A mutation that calls `sendRequest(client, { profileId, ...variables })`. After a success it
 * stays pending until the profile's queries are refetched.
 */
export function useProfileMutation(profileId, sendRequest) {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables) => sendRequest(client, { profileId, ...variables }),
    onSuccess() {
      invalidateProfileLists(queryClient);
      return invalidateProfileQueries(queryClient, profileId);
    },
  });
}

async function saveNewProfile(client, { profileId, ...fields }) {
  const timeZone = getDeviceTimeZone();
  const { isCreated } = await createProfile(client, { id: profileId, timeZone, ...fields });
  // An earlier attempt lost its response, and `fields` may have been edited since.
  if (!isCreated) {
    await updateProfile(client, { profileId, ...fields });
  }
}

/** The caller keeps one `profileId` across retries, so that they create one profile. */
export function useCreateProfile(profileId) {
  return useProfileMutation(profileId, saveNewProfile);
}

export function useUpdateProfile(profileId) {
  return useProfileMutation(profileId, updateProfile);
}

export function useArchiveProfile(profileId) {
  return useProfileMutation(profileId, archiveProfile);
}

export function useRestoreProfile(profileId) {
  return useProfileMutation(profileId, restoreProfile);
}

import { addClinician, listClinicians, removeClinician, removeMember } from '../../api/memberships';
import { useApiClient } from '../../context/SessionContext';
import { usePagedQuery } from '../usePagedQuery';
import { useProfileMutation } from './useProfiles';

/** The paged query of the clinicians of the user's clinic. `data` is a flat list. */
export function useClinicians() {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: ['clinicians'],
    fetchPage: (cursor) => listClinicians(client, { cursor }),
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

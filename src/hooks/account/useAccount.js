import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { setPassword, updateMe } from '../../api/account';
import { updateClinic } from '../../api/clinic';
import { useApiClient } from '../../context/SessionContext';
import { getMeQueryOptions } from '../../services/cache/meQuery';
import { ME_QUERY_KEY, PROFILES_QUERY_KEY } from '../../services/cache/queryKeys';

/** The query of GET /me: `{ user, profiles }`. It is disabled unless signed in. */
export function useMe() {
  const client = useApiClient();
  return useQuery({ ...getMeQueryOptions(client), enabled: Boolean(client) });
}

function updateCachedUser(queryClient, changes) {
  queryClient.setQueryData(ME_QUERY_KEY, (me) => me && { ...me, user: { ...me.user, ...changes } });
  // Discards a response in flight, which predates the change.
  queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
}

/** The mutation that takes `{ name, title? }`. */
export function useUpdateAccount() {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (changes) => updateMe(client, changes),
    onSuccess({ user }) {
      updateCachedUser(queryClient, user);
      // Entries, messages and care teams include the user's name.
      queryClient.invalidateQueries({ queryKey: PROFILES_QUERY_KEY });
    },
  });
}

/** The mutation that takes `{ replyHours }`. */
export function useUpdateClinic() {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (changes) => updateClinic(client, changes),
    onSuccess(clinic) {
      updateCachedUser(queryClient, { clinic });
      // Each profile includes its clinic's reply hours.
      queryClient.invalidateQueries({ queryKey: PROFILES_QUERY_KEY });
    },
  });
}

/** The mutation that takes `{ password, currentPassword?, code? }`. */
export function useSetPassword() {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (passwordUpdate) => setPassword(client, passwordUpdate),
    onSuccess: () => updateCachedUser(queryClient, { hasPassword: true }),
  });
}

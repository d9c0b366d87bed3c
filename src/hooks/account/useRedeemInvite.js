import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getMe } from '../../api/account';
import { classifyFailure } from '../../api/errors';
import { redeemInvite } from '../../api/invites';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useApiClient } from '../../context/SessionContext';
import { listProfilesByStatus } from '../../services/cache/meQuery';
import { ME_QUERY_KEY } from '../../services/cache/queryKeys';
import { getDeviceTimeZone } from '../../utils/deviceTime';

async function findNewProfile(client, knownProfiles) {
  const me = await getMe(client).catch(() => undefined);
  const knownIds = knownProfiles.map((profile) => profile.id);
  return listProfilesByStatus(me, 'active').find((profile) => !knownIds.includes(profile.id));
}

function addProfile(me, profile) {
  return { ...me, profiles: [...me.profiles.filter(({ id }) => id !== profile.id), profile] };
}

/**
 * The mutation that takes `{ code, subjectType, isSubjectTypeConfirmed? }`, resolves with the
 * linked profile and makes it the active one.
 */
export function useRedeemInvite() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { profiles, selectProfile } = useActiveProfile();

  return useMutation({
    async mutationFn(redemption) {
      try {
        return await redeemInvite(client, { ...redemption, timeZone: getDeviceTimeZone() });
      } catch (error) {
        // The code is single use, and the server may have consumed it before the response was lost.
        const isTransient = classifyFailure(error) === 'transient';
        const linkedProfile = isTransient && (await findNewProfile(client, profiles));
        if (!linkedProfile) {
          throw error;
        }
        return linkedProfile;
      }
    },
    onSuccess(profile) {
      selectProfile(profile.id);
      queryClient.setQueryData(ME_QUERY_KEY, (me) => me && addProfile(me, profile));
      queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
    },
  });
}

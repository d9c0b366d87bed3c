import { useEffect, useRef } from 'react';

import { updateProfile } from '../api/profiles';
import { useApiClient } from '../context/SessionContext';
import { listProfilesByStatus } from '../services/cache/meQuery';
import { getDeviceTimeZone } from '../utils/deviceTime';
import { useMe } from './account/useAccount';

/**
 * Sends the device's time zone to each active profile that has another, checked after every /me
 * response. A zone is synced once a launch: otherwise two caregivers in different zones would
 * overwrite each other on every `profile:changed`, without end.
 */
export function useTimeZoneSync() {
  const client = useApiClient();
  const { data: me, dataUpdatedAt, isStale } = useMe();
  const syncedZonesByProfileId = useRef(new Map());

  useEffect(() => {
    if (!client || isStale) {
      return;
    }
    const timeZone = getDeviceTimeZone();
    const syncedZones = syncedZonesByProfileId.current;
    for (const { id: profileId, timeZone: storedZone } of listProfilesByStatus(me, 'active')) {
      const isSynced = storedZone === timeZone || syncedZones.get(profileId) === timeZone;
      syncedZones.set(profileId, timeZone);
      if (!isSynced) {
        updateProfile(client, { profileId, timeZone }).catch(() => syncedZones.delete(profileId));
      }
    }
  }, [client, me, dataUpdatedAt, isStale]);
}

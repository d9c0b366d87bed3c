import { createContext, useContext, useMemo } from 'react';

import { SELECTED_PROFILE_PREFERENCE } from '../constants/preferenceNames';
import { useMe } from '../hooks/account/useAccount';
import { usePreference } from '../hooks/usePreference';
import { useTimeZoneSync } from '../hooks/useTimeZoneSync';
import { listProfilesByStatus } from '../services/cache/meQuery';

const ActiveProfileContext = createContext(null);

export function ActiveProfileProvider({ children }) {
  const { data: me } = useMe();
  const [selectedProfileId, setSelectedProfileId] = usePreference(SELECTED_PROFILE_PREFERENCE);
  useTimeZoneSync();

  const value = useMemo(() => {
    const profiles = listProfilesByStatus(me, 'active');
    return {
      profile: profiles.find(({ id }) => id === selectedProfileId) ?? profiles[0] ?? null,
      profiles,
      hasSiblings: profiles.length > 1,
      archivedProfiles: listProfilesByStatus(me, 'archived'),
      selectProfile(profileId) {
        // After a failed disk write, the selection still holds until the next launch.
        setSelectedProfileId(profileId).catch(() => {});
      },
    };
  }, [me, selectedProfileId, setSelectedProfileId]);

  return <ActiveProfileContext value={value}>{children}</ActiveProfileContext>;
}

/**
 * Returns `{ profile, profiles, hasSiblings, archivedProfiles, selectProfile }`. `profile` is the
 * one that the family's screens show, or null when the account has no active profile.
 */
export function useActiveProfile() {
  return useContext(ActiveProfileContext);
}

/** Selects between wordings: 'self' only when the user reads about their own profile. */
export function useSubjectType() {
  return useActiveProfile().profile?.subjectType ?? 'dependent';
}

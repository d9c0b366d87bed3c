import { findFocusedRoute, useNavigation, useNavigationState } from '@react-navigation/native';

import { useMessageNotifications } from './useMessageNotifications';

function selectThreadProfileId(navigationState) {
  const { name, params } = findFocusedRoute(navigationState);
  return name === 'Thread' ? params.profileId : null;
}

/** Runs a clinician's notifications. Call it in the component of the `Tabs` route. */
export function useClinicianNotifications() {
  const navigation = useNavigation();
  const focusedProfileId = useNavigationState(selectThreadProfileId);

  useMessageNotifications({
    focusedProfileId,
    onOpen({ profileId }) {
      if (profileId && profileId !== focusedProfileId) {
        navigation.push('Thread', { profileId });
      }
    },
  });
}

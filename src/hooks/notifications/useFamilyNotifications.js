import {
  findFocusedRoute,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useActiveProfile } from '../../context/ActiveProfileContext';
import { getDeviceDate } from '../../utils/deviceTime';
import { useMessageNotifications } from './useMessageNotifications';
import { useReminderSchedule } from './useReminderSchedule';

/** Runs a family's notifications and reminders. Call it in the component of the `Tabs` route. */
export function useFamilyNotifications() {
  const navigation = useNavigation();
  const openedNotification = useRoute().params?.openedNotification;
  const { profile, profiles, selectProfile } = useActiveProfile();
  const isThreadFocused = useNavigationState(
    (state) => findFocusedRoute(state).name === 'Messages',
  );

  useReminderSchedule();
  useMessageNotifications({
    focusedProfileId: isThreadFocused ? profile.id : null,
    // A changed form can block this action. The profile switches only once the action has applied,
    // so that such a form never saves to a sibling.
    onOpen: (data) => navigation.popTo('Tabs', { openedNotification: data }),
  });

  const openDestination = useEffectEvent(({ profileId, reminder }) => {
    if (profiles.some(({ id }) => id === profileId)) {
      selectProfile(profileId);
      navigation.navigate('Tabs', { screen: 'Messages' });
      return;
    }
    navigation.navigate('Tabs', { screen: 'Today' });
    if (reminder === 'diary') {
      navigation.navigate('Diary', { date: getDeviceDate() });
    }
  });

  useEffect(() => {
    if (openedNotification) {
      openDestination(openedNotification);
    }
  }, [openedNotification]);
}

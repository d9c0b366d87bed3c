import { useEffect, useEffectEvent, useMemo } from 'react';

import { useAppLock } from '../../context/AppLockContext';
import { useServices } from '../../context/ServicesContext';
import { useSession, useUserScope } from '../../context/SessionContext';
import { createPushRegistration } from '../../services/notifications/pushRegistration';
import { useIsAppActive } from '../useIsAppActive';
import { useSocketEvent } from '../useSocketEvent';
import { useNotificationSettings } from './useNotificationSettings';

function usePushRegistration(isEnabled) {
  const { push } = useServices();
  const { client, preferences } = useUserScope();
  const registration = useMemo(
    () => createPushRegistration({ client, preferences, push }),
    [client, preferences, push],
  );

  useEffect(() => {
    registration.syncToken();
  }, [registration, isEnabled]);
  // A reconnect follows an outage, and a server restart that adds or removes the gateway.
  useSocketEvent('connect', registration.syncToken);

  return registration;
}

/**
 * Notifies once of each new message: through the gateway while the server has this device's token,
 * and otherwise locally. `focusedProfileId` is that of the focused thread screen, or null. `onOpen`
 * receives the data of each tapped notification.
 */
export function useMessageNotifications({ focusedProfileId, onOpen }) {
  const { push } = useServices();
  const { user } = useSession();
  const { isEnabled } = useNotificationSettings().settings.messages;
  const registration = usePushRegistration(isEnabled);
  const { isLocked } = useAppLock();
  const visibleProfileId = useIsAppActive() && !isLocked ? focusedProfileId : null;
  const handleOpen = useEffectEvent(onOpen);

  useSocketEvent('message:new', ({ profileId, senderId }) => {
    const isUnseen = senderId !== user.id && profileId !== visibleProfileId;
    if (isEnabled && isUnseen && !registration.hasToken()) {
      push.presentMessageNotification(profileId);
    }
  });

  useEffect(() => {
    if (visibleProfileId) {
      push.dismissMessageNotifications(visibleProfileId);
    }
    return push.onReceive(({ profileId }) => profileId !== visibleProfileId);
  }, [push, visibleProfileId]);

  useEffect(() => push.onOpen((data) => handleOpen(data)), [push]);
}

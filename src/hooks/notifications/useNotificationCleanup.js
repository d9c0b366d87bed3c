import { useEffect } from 'react';

import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useMe } from '../account/useAccount';

/**
 * Ends notifications with the session, whether by sign-out, account deletion or expiry, and
 * reminders also with the account's last active profile.
 */
export function useNotificationCleanup() {
  const { push, reminderScheduler } = useServices();
  const isSignedOut = useSession().status === 'signedOut';
  const { data: me } = useMe();
  const { profile } = useActiveProfile();
  const hasNoProfile = isSignedOut || (me !== undefined && !profile);

  useEffect(() => {
    if (hasNoProfile) {
      reminderScheduler.replaceReminders([]);
    }
  }, [reminderScheduler, hasNoProfile]);

  useEffect(() => {
    if (isSignedOut) {
      // After an offline sign-out the server still has the token. On Android the call rejects when
      // offline or without a Firebase configuration; it is repeated on each signed-out launch.
      push.unregister().catch(() => {});
    }
  }, [push, isSignedOut]);
}

import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { APP_LOCK_PREFERENCE } from '../constants/preferenceNames';
import { useLocalAuthentication } from '../hooks/account/useLocalAuthentication';
import { usePreference } from '../hooks/usePreference';
import { getNextLockState, LOCKED_STATE, UNLOCKED_STATE } from '../utils/account/appLockState';
import { useSession } from './SessionContext';

const AppLockContext = createContext(null);

export function AppLockProvider({ children }) {
  const { status: sessionStatus, user } = useSession();
  const { hasPasscode, authenticateUser } = useLocalAuthentication();
  const [preference, setPreference] = usePreference(APP_LOCK_PREFERENCE);
  const [{ status }, setLockState] = useState(LOCKED_STATE);
  const isEnabled = hasPasscode && (preference ?? user?.role === 'clinician');

  // Only a restored session starts locked. Signing in or enabling the lock is itself a proof.
  const isSessionKnown = sessionStatus === 'signedIn' || sessionStatus === 'signedOut';
  if (isSessionKnown && !isEnabled && status !== 'unlocked') {
    setLockState(UNLOCKED_STATE);
  }

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      const event = { appState, timeMs: Date.now() };
      setLockState((state) => getNextLockState(state, event));
    });
    return () => subscription.remove();
  }, [isEnabled]);

  const value = useMemo(
    () => ({
      hasPasscode,
      isEnabled,
      isLocked: isEnabled && status !== 'unlocked',
      isSuspended: status === 'suspended',
      async unlockApp() {
        if (await authenticateUser()) {
          setLockState(UNLOCKED_STATE);
        }
      },
      async setIsEnabled(isNextEnabled) {
        if (await authenticateUser()) {
          await setPreference(isNextEnabled);
        }
      },
    }),
    [hasPasscode, isEnabled, status, authenticateUser, setPreference],
  );

  return <AppLockContext value={value}>{children}</AppLockContext>;
}

/**
 * - `isLocked`: the screens are mounted but covered, so the user sees none of them.
 * - `isSuspended`: they are covered only because the app is in the background.
 * - `isEnabled`: always false unless the phone `hasPasscode`.
 * - `unlockApp()` and `setIsEnabled(isEnabled)` show the system's authentication prompt, and
 *   change nothing unless it succeeds.
 */
export function useAppLock() {
  return useContext(AppLockContext);
}

import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';

/** Hides the app's content in the app switcher while the calling component is mounted. */
export function useAppSwitcherProtection() {
  const { appSwitcherProtection } = useServices();

  // Android can mount the app in a new activity of the same process. The library then sets the
  // flag on the new window only if the protection was disabled in between. That call rejects when
  // the previous activity is already destroyed.
  useEffect(() => {
    appSwitcherProtection.enableProtection();
    return () => {
      appSwitcherProtection.disableProtection().catch(() => {});
    };
  }, [appSwitcherProtection]);
}

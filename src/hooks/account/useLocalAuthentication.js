import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useIsAppActive } from '../useIsAppActive';

/**
 * Returns `hasPasscode`, read again on each return to the foreground, and `authenticateUser()`,
 * which resolves to true on success. Both fail closed: a native error never unlocks the app.
 */
export function useLocalAuthentication() {
  const { t } = useTranslation();
  const { localAuthentication } = useServices();
  const isAppActive = useIsAppActive();
  const [hasPasscode, setHasPasscode] = useState(true);

  useEffect(() => {
    if (isAppActive) {
      localAuthentication.hasPasscode().then(setHasPasscode, () => setHasPasscode(true));
    }
  }, [isAppActive, localAuthentication]);

  const authenticateUser = useCallback(() => {
    const labels = { promptMessage: t('settings.appLock.prompt'), cancelLabel: t('common.cancel') };
    return localAuthentication.authenticateUser(labels).catch(() => false);
  }, [localAuthentication, t]);

  return { hasPasscode, authenticateUser };
}

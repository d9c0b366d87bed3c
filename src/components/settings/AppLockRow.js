import { useTranslation } from 'react-i18next';

import { useAppLock } from '../../context/AppLockContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { SwitchRow } from '../SwitchRow';

export function AppLockRow() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { hasPasscode, isEnabled, setIsEnabled } = useAppLock();

  function handleChange(isOn) {
    setIsEnabled(isOn).catch(() => showSnackbar(t('outbox.storageError'), 'error-outline'));
  }

  return (
    <SwitchRow
      icon="fingerprint"
      title={t('settings.appLock.title')}
      subtitle={hasPasscode ? t('settings.appLock.description') : t('settings.appLock.noPasscode')}
      isOn={isEnabled}
      isDisabled={!hasPasscode}
      onChange={handleChange}
    />
  );
}

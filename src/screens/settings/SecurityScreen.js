import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { AppLockRow } from '../../components/settings/AppLockRow';
import { ExportDataRow } from '../../components/settings/ExportDataRow';
import { SettingsCard } from '../../components/settings/SettingsCard';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useSession } from '../../context/SessionContext';

export function SecurityScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasPassword } = useSession().user;
  const { profile } = useActiveProfile();

  return (
    <Screen header={<ScreenHeader title={t('settings.security.title')} />}>
      <ScreenScrollView>
        <SettingsCard title={t('settings.security.accountSection')}>
          <AppLockRow />
          <ListRow
            icon="password"
            title={hasPassword ? t('settings.password.change') : t('settings.password.set')}
            subtitle={!hasPassword && t('settings.password.optional')}
            onPress={() => navigation.navigate('Password')}
          />
          <ListRow
            icon="devices"
            title={t('settings.devices.title')}
            onPress={() => navigation.navigate('Devices')}
          />
        </SettingsCard>
        <SettingsCard title={t('settings.security.dataSection')}>
          {profile && (
            <ListRow
              icon="visibility"
              tone="success"
              title={t('settings.views.title')}
              subtitle={profile.displayName}
              onPress={() => navigation.navigate('ProfileViews')}
            />
          )}
          <ExportDataRow />
          <ListRow
            icon="privacy-tip"
            tone="success"
            title={t('settings.privacy.title')}
            subtitle={t('settings.privacy.subtitle')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </SettingsCard>
      </ScreenScrollView>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { ConnectCard } from '../../components/explore/ConnectCard';
import { ResourceLibrary } from '../../components/explore/ResourceLibrary';
import { IconButton } from '../../components/IconButton';
import { RejectedItemsBanner } from '../../components/outbox/RejectedItemsBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ArchivedProfilesNotice } from '../../components/settings/ArchivedProfilesNotice';

export function ResourcesScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen
      header={
        <ScreenHeader
          variant="root"
          title={t('tabs.resources')}
          subtitle={t('explore.resources.subtitle')}
          trailing={
            <IconButton
              icon="settings"
              label={t('explore.settings')}
              onPress={() => navigation.navigate('Profile')}
            />
          }
        />
      }
    >
      <ResourceLibrary>
        <ArchivedProfilesNotice />
        <RejectedItemsBanner />
        <ConnectCard onPress={() => navigation.navigate('Connect')} />
      </ResourceLibrary>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { ProviderDirectory } from '../../components/explore/ProviderDirectory';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useProviders } from '../../hooks/explore/useProviders';

export function DirectoryScreen({ navigation }) {
  const { t } = useTranslation();
  const providerCount = useProviders().data?.totalCount;
  const subtitle = providerCount
    ? t('explore.directory.providerCount', { count: providerCount })
    : t('explore.directory.subtitle');

  return (
    <Screen
      header={
        <ScreenHeader
          variant="root"
          title={t('explore.directory.title')}
          subtitle={subtitle}
          trailing={
            <IconButton
              icon="vpn-key"
              label={t('explore.connect.action')}
              onPress={() => navigation.navigate('Connect')}
            />
          }
        />
      }
    >
      <ProviderDirectory />
    </Screen>
  );
}

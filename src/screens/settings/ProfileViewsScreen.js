import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { ProfileViewsCard } from '../../components/settings/ProfileViewsCard';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useProfileViews } from '../../hooks/account/usePrivacy';

export function ProfileViewsScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile } = useActiveProfile();
  const viewsQuery = useProfileViews(profile.id);

  return (
    <Screen
      header={<ScreenHeader title={t('settings.views.title')} subtitle={profile.displayName} />}
    >
      <ScreenList
        query={viewsQuery}
        data={viewsQuery.data}
        errorTitle={t('settings.views.loadError')}
        keyExtractor={({ date }) => date}
        renderItem={({ item: day }) => <ProfileViewsCard date={day.date} views={day.items} />}
        ListHeaderComponent={
          <Banner
            tone="primary"
            message={t('settings.views.explanation')}
            onPress={() => navigation.navigate('Privacy')}
          />
        }
      />
    </Screen>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { RejectedPhotosSheet } from '../components/photos/RejectedPhotosSheet';
import { useTodayPrefetch } from '../hooks/entries/useToday';
import { useMessageThreads } from '../hooks/messages/useMessageThreads';
import { useFamilyNotifications } from '../hooks/notifications/useFamilyNotifications';
import { usePhotoRecovery } from '../hooks/photos/usePhotoRecovery';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { MessagesScreen } from '../screens/family/MessagesScreen';
import { TodayScreen } from '../screens/family/TodayScreen';
import { WeekScreen } from '../screens/family/WeekScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { TAB_OPTIONS } from './options';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function FamilyTabs() {
  const { t } = useTranslation();
  const { totalUnreadCount } = useMessageThreads();
  useFamilyNotifications();
  usePhotoRecovery();
  useTodayPrefetch();

  return (
    <>
      <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen
          name="Today"
          component={TodayScreen}
          options={{ title: t('tabs.today'), tabBarIconName: 'today' }}
        />
        <Tab.Screen
          name="Week"
          component={WeekScreen}
          options={{ title: t('tabs.week'), tabBarIconName: 'insights' }}
        />
        <Tab.Screen
          name="Messages"
          component={MessagesScreen}
          options={{
            title: t('tabs.messages'),
            tabBarIconName: 'chat-bubble',
            tabBarBadge: totalUnreadCount,
          }}
        />
        <Tab.Screen
          name="Explore"
          component={ExploreScreen}
          options={{ title: t('tabs.explore'), tabBarIconName: 'explore' }}
        />
        <Tab.Screen
          name="Profile"
          component={ProfileScreen}
          options={{ title: t('tabs.profile'), tabBarIconName: 'person' }}
        />
      </Tab.Navigator>
      <RejectedPhotosSheet />
    </>
  );
}

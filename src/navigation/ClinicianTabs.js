import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { RejectedPhotosSheet } from '../components/photos/RejectedPhotosSheet';
import { useMessageThreads } from '../hooks/messages/useMessageThreads';
import { useClinicianNotifications } from '../hooks/notifications/useClinicianNotifications';
import { usePhotoRecovery } from '../hooks/photos/usePhotoRecovery';
import { CaseloadScreen } from '../screens/clinician/CaseloadScreen';
import { InboxScreen } from '../screens/clinician/InboxScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { TAB_OPTIONS } from './options';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function ClinicianTabs() {
  const { t } = useTranslation();
  const { totalUnreadCount } = useMessageThreads();
  useClinicianNotifications();
  usePhotoRecovery();

  return (
    <>
      <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen
          name="Caseload"
          component={CaseloadScreen}
          options={{ title: t('tabs.caseload'), tabBarIconName: 'groups' }}
        />
        <Tab.Screen
          name="Inbox"
          component={InboxScreen}
          options={{
            title: t('tabs.messages'),
            tabBarIconName: 'chat-bubble',
            tabBarBadge: totalUnreadCount,
          }}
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

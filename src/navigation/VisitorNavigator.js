import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '../context/ActiveProfileContext';
import { useSession } from '../context/SessionContext';
import { ConnectScreen } from '../screens/auth/ConnectScreen';
import { ArticleScreen } from '../screens/explore/ArticleScreen';
import { DirectoryScreen } from '../screens/explore/DirectoryScreen';
import { ResourcesScreen } from '../screens/explore/ResourcesScreen';
import { OutboxScreen } from '../screens/settings/OutboxScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { STACK_OPTIONS, TAB_OPTIONS } from './options';
import { SettingsNavigator } from './SettingsNavigator';
import { TabBar } from './TabBar';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

/** The screens of a family account that has no active profile. */
export function VisitorNavigator() {
  const { isNewSignIn } = useSession();
  const { archivedProfiles } = useActiveProfile();
  const initialRouteName = isNewSignIn && archivedProfiles.length === 0 ? 'Connect' : 'Tabs';

  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={VisitorTabs} />
      <Stack.Screen name="Connect" component={ConnectScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Settings" component={SettingsNavigator} />
      <Stack.Screen name="Outbox" component={OutboxScreen} />
    </Stack.Navigator>
  );
}

function VisitorTabs() {
  const { t } = useTranslation();

  return (
    <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="Resources"
        component={ResourcesScreen}
        options={{ title: t('tabs.resources'), tabBarIconName: 'menu-book' }}
      />
      <Tab.Screen
        name="Directory"
        component={DirectoryScreen}
        options={{ title: t('tabs.directory'), tabBarIconName: 'place' }}
      />
    </Tab.Navigator>
  );
}

import { createStackNavigator } from '@react-navigation/stack';

import { AboutScreen } from '../screens/settings/AboutScreen';
import { AccountNameScreen } from '../screens/settings/AccountNameScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { NotificationsScreen } from '../screens/settings/NotificationsScreen';
import { PasswordScreen } from '../screens/settings/PasswordScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ProfileViewsScreen } from '../screens/settings/ProfileViewsScreen';
import { ReplyHoursScreen } from '../screens/settings/ReplyHoursScreen';
import { SecurityScreen } from '../screens/settings/SecurityScreen';
import { STACK_OPTIONS } from './options';

const Stack = createStackNavigator();

/** Nested in each role's navigator. Open a screen with `navigate('Settings', { screen })`. */
export function SettingsNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Security" component={SecurityScreen} />
      <Stack.Screen name="AccountName" component={AccountNameScreen} />
      <Stack.Screen name="ReplyHours" component={ReplyHoursScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="ProfileViews" component={ProfileViewsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}

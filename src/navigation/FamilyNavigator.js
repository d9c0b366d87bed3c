import { createStackNavigator } from '@react-navigation/stack';

import { ConnectScreen } from '../screens/auth/ConnectScreen';
import { ArticleScreen } from '../screens/explore/ArticleScreen';
import { DiaryScreen } from '../screens/family/DiaryScreen';
import { EarlierDayScreen } from '../screens/family/EarlierDayScreen';
import { FoodScreen } from '../screens/family/FoodScreen';
import { FoodsScreen } from '../screens/family/FoodsScreen';
import { HistoryScreen } from '../screens/family/HistoryScreen';
import { MealDetailScreen } from '../screens/family/MealDetailScreen';
import { MealFormScreen } from '../screens/family/MealFormScreen';
import { PracticeScreen } from '../screens/family/PracticeScreen';
import { OutboxScreen } from '../screens/settings/OutboxScreen';
import { FamilyTabs } from './FamilyTabs';
import { FORM_OPTIONS, STACK_OPTIONS } from './options';
import { SettingsNavigator } from './SettingsNavigator';

const Stack = createStackNavigator();

/** The screens of a family account that has an active profile. */
export function FamilyNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={FamilyTabs} />
      <Stack.Screen name="MealForm" component={MealFormScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="MealDetail" component={MealDetailScreen} />
      <Stack.Screen name="Practice" component={PracticeScreen} />
      <Stack.Screen name="Diary" component={DiaryScreen} />
      <Stack.Screen name="EarlierDay" component={EarlierDayScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Foods" component={FoodsScreen} />
      <Stack.Screen name="Food" component={FoodScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Connect" component={ConnectScreen} />
      <Stack.Screen name="Settings" component={SettingsNavigator} />
      <Stack.Screen name="Outbox" component={OutboxScreen} />
    </Stack.Navigator>
  );
}

import { createStackNavigator } from '@react-navigation/stack';

import { InviteScreen } from '../screens/clinician/InviteScreen';
import { PatientAccessScreen } from '../screens/clinician/PatientAccessScreen';
import { PatientFormScreen } from '../screens/clinician/PatientFormScreen';
import { PatientScreen } from '../screens/clinician/PatientScreen';
import { ThreadScreen } from '../screens/clinician/ThreadScreen';
import { VisitReportScreen } from '../screens/clinician/VisitReportScreen';
import { FoodScreen } from '../screens/family/FoodScreen';
import { MealDetailScreen } from '../screens/family/MealDetailScreen';
import { OutboxScreen } from '../screens/settings/OutboxScreen';
import { ClinicianTabs } from './ClinicianTabs';
import { FORM_OPTIONS, STACK_OPTIONS } from './options';
import { PlanNavigator } from './PlanNavigator';
import { SettingsNavigator } from './SettingsNavigator';

const Stack = createStackNavigator();

export function ClinicianNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={ClinicianTabs} />
      <Stack.Screen name="Patient" component={PatientScreen} />
      <Stack.Screen name="PatientForm" component={PatientFormScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="PatientAccess" component={PatientAccessScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Plan" component={PlanNavigator} />
      <Stack.Screen name="MealDetail" component={MealDetailScreen} />
      <Stack.Screen name="Food" component={FoodScreen} />
      <Stack.Screen name="VisitReport" component={VisitReportScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="Settings" component={SettingsNavigator} />
      <Stack.Screen name="Outbox" component={OutboxScreen} />
    </Stack.Navigator>
  );
}

import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';

import { PatientLoader } from '../components/patient/PatientLoader';
import { PlanDraftLoader } from '../components/plan/PlanDraftLoader';
import { ArchivedPlanScreen } from '../screens/plan/ArchivedPlanScreen';
import { PlanConflictScreen } from '../screens/plan/PlanConflictScreen';
import { PlanEditorScreen } from '../screens/plan/PlanEditorScreen';
import { PlanFoodFormScreen } from '../screens/plan/PlanFoodFormScreen';
import { PlanPreviewScreen } from '../screens/plan/PlanPreviewScreen';
import { PlanReviewScreen } from '../screens/plan/PlanReviewScreen';
import { PlanStepFormScreen } from '../screens/plan/PlanStepFormScreen';
import { PlanTemplateFormScreen } from '../screens/plan/PlanTemplateFormScreen';
import { PlanTemplateScreen } from '../screens/plan/PlanTemplateScreen';
import { PlanTemplatesScreen } from '../screens/plan/PlanTemplatesScreen';
import { PlanVersionScreen } from '../screens/plan/PlanVersionScreen';
import { PlanVersionsScreen } from '../screens/plan/PlanVersionsScreen';
import { FORM_OPTIONS, STACK_OPTIONS } from './options';

const Stack = createStackNavigator();

export function PlanNavigator({ route }) {
  const { t } = useTranslation();

  return (
    <PatientLoader profileId={route.params.profileId} title={t('plan.fallbackTitle')}>
      {(profile) => (
        <PlanDraftLoader profile={profile}>
          <PlanStack isReadOnly={profile.status === 'archived'} />
        </PlanDraftLoader>
      )}
    </PatientLoader>
  );
}

function PlanStack({ isReadOnly }) {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {isReadOnly ? (
        <Stack.Screen name="ArchivedPlan" component={ArchivedPlanScreen} />
      ) : (
        <>
          <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
          <Stack.Screen name="PlanPreview" component={PlanPreviewScreen} />
          <Stack.Screen name="PlanReview" component={PlanReviewScreen} />
          <Stack.Screen name="PlanConflict" component={PlanConflictScreen} />
          <Stack.Screen name="PlanTemplates" component={PlanTemplatesScreen} />
          <Stack.Screen name="PlanTemplate" component={PlanTemplateScreen} />
          <Stack.Group screenOptions={FORM_OPTIONS}>
            <Stack.Screen name="PlanFoodForm" component={PlanFoodFormScreen} />
            <Stack.Screen name="PlanStepForm" component={PlanStepFormScreen} />
            <Stack.Screen name="PlanTemplateForm" component={PlanTemplateFormScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Screen name="PlanVersions" component={PlanVersionsScreen} />
      <Stack.Screen name="PlanVersion" component={PlanVersionScreen} />
    </Stack.Navigator>
  );
}
